import {createEditor} from '../factories/users.js';
import type {TestServer} from '../support/setUpTestServer.js';

/** Posts `lines` as a new editor, whose `client` is returned with the response. */
export async function postCsv(
  server: TestServer,
  path: string,
  lines: string[],
) {
  const {client} = await createEditor(server);
  const {status, body} = await client
    .post(`/staff/imports/${path}`)
    .type('text/csv')
    .send(lines.join('\n'));
  return {client, status, body};
}
