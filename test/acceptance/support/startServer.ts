import {createSession} from '../../../dev/automation/createSession';
import {testPhoneNumbers} from '../../../dev/automation/testPhoneNumbers';
import {startApiServer} from '../../../dev/runner/startApiServer';

/** Jest's global setup: one server with an empty database for all checks. */
export default async function startServer() {
  globalThis.apiServer = await startApiServer({isScratch: true, isEmpty: true});
  process.env.API_URL = globalThis.apiServer.url;
  process.env.DATABASE_NAME = globalThis.apiServer.databaseName;
  const editor = await createSession(
    process.env.API_URL,
    testPhoneNumbers.editor,
  );
  process.env.EDITOR_ACCESS_TOKEN = editor.accessToken;
}
