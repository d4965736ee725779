import type {components, operations} from '../../src/api/generated/schema';

export type Schemas = components['schemas'];

type JsonOf<Message> = Message extends {
  content: {'application/json': infer Json};
}
  ? Json
  : void;

type SuccessBody<Responses> = JsonOf<
  Responses[keyof Responses & (200 | 201 | 204)]
>;

export interface StubRequest<Body> {
  /** The path's `{id}`. */
  id?: string;
  query: Partial<Record<string, string>>;
  body: Body;
}

/** Each handler returns the success body that the OpenAPI file gives its operation. */
export type OperationHandlers = {
  [Id in keyof operations]?: (
    request: StubRequest<JsonOf<operations[Id]['requestBody']>>,
  ) => SuccessBody<operations[Id]['responses']>;
};
