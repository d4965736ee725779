import type {
  DataProvider,
  GetListParams,
  GetListResult,
  RaRecord,
} from 'react-admin';
import {sendRequest} from '../../api/sendRequest';

const MAX_PAGE_SIZE = 50;

/** Maps react-admin's calls to the routes under `/staff/<resource>`. */
export const staffDataProvider: DataProvider = {
  getList: fetchPage,
  getManyReference: (resource, {target, id, filter, ...params}) =>
    fetchPage(resource, {...params, filter: {...filter, [target]: id}}),
  getMany: (resource, {ids}) => fetchPage(resource, {filter: {ids}}),
  getOne: async (resource, {id}) => ({
    data: await fetchJson('GET', getRecordPath(resource, id)),
  }),
  create: async (resource, {data}) => ({
    data: await fetchJson('POST', resource, data),
  }),
  update: async (resource, {id, data}) => ({
    data: await fetchJson('PUT', getRecordPath(resource, id), {
      ...data,
      expectedVersion: data.version,
    }),
  }),
  async delete(resource, {id, previousData}) {
    await sendStaffRequest('DELETE', getRecordPath(resource, id));
    return {data: previousData!};
  },
  updateMany: rejectBulkWrite,
  deleteMany: rejectBulkWrite,
};

async function fetchPage<Item extends RaRecord>(
  resource: string,
  {
    pagination: {page, perPage} = {page: 1, perPage: MAX_PAGE_SIZE},
    sort,
    filter,
  }: GetListParams,
): Promise<GetListResult<Item>> {
  const parameters = Object.entries({
    ...filter,
    offset: (page - 1) * perPage,
    limit: perPage,
    sort: sort?.field,
    order: sort?.order.toLowerCase(),
  })
    .map(([name, value]) => [name, String(value ?? '')])
    .filter(([, value]) => value !== '');
  const {items, totalCount} = await fetchJson<{
    items: Item[];
    totalCount: number | null;
  }>('GET', `${resource}?${new URLSearchParams(parameters)}`);
  if (totalCount !== null) {
    return {data: items, total: totalCount};
  }
  return {
    data: items,
    pageInfo: {
      hasPreviousPage: page > 1,
      hasNextPage: items.length === perPage,
    },
  };
}

function getRecordPath(resource: string, id: string | number): string {
  return `${resource}/${encodeURIComponent(id)}`;
}

async function fetchJson<Body>(
  method: string,
  path: string,
  body?: object,
): Promise<Body> {
  return (await sendStaffRequest(method, path, body)).json();
}

function sendStaffRequest(
  method: string,
  path: string,
  body?: object,
): Promise<Response> {
  return sendRequest(
    new Request(`/staff/${path}`, {
      method,
      headers: body && {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    }),
  );
}

async function rejectBulkWrite(resource: string): Promise<never> {
  throw new Error(`The API has no bulk write for resource "${resource}"`);
}
