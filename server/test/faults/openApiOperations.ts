import {readFileSync} from 'node:fs';

export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  allOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  additionalProperties?: JsonSchema | boolean;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
}

export interface Operation {
  method: string;
  path: string;
  security: Array<{bearer?: string[]}>;
  parameters?: Array<{
    name: string;
    in: string;
    required?: boolean;
    schema: JsonSchema;
  }>;
  requestBody?: {content: Record<string, {schema: JsonSchema}>};
}

const document: {
  paths: Record<string, Record<string, Operation>>;
  components: {schemas: Record<string, JsonSchema>};
} = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

export const openApiOperations: Operation[] = Object.entries(
  document.paths,
).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    ...operation,
    method: method.toUpperCase(),
    path,
  })),
);

/** Follows `$ref`, and takes the first alternative of a nullable or composed schema. */
export function resolveSchema(schema: JsonSchema): JsonSchema {
  const target = schema.$ref
    ? document.components.schemas[schema.$ref.replace(/.*\//, '')]
    : (schema.anyOf ?? schema.allOf)?.[0];
  return target ? resolveSchema(target) : schema;
}
