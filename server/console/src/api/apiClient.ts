import createClient from 'openapi-fetch';
import type {paths} from '../generated/schema';
import {sendRequest} from './sendRequest';

export const apiClient = createClient<paths>({fetch: sendRequest});

/** `sendRequest` rejects on every failure, so a resolved call has its data. */
export async function readData<Data>(
  call: Promise<{data?: Data}>,
): Promise<Data> {
  return (await call).data!;
}
