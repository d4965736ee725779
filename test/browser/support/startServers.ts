import {startApiServer} from '../../../dev/runner/startApiServer';
import {startScratchPreview} from '../../../dev/runner/startScratchPreview';

/** Playwright's global setup. Returns the teardown. */
export default async function startServers() {
  const apiServer = await startApiServer({isScratch: true});
  const preview = await startScratchPreview(apiServer.url).catch(
    async error => {
      await apiServer.stop();
      throw error;
    },
  );
  process.env.API_URL = apiServer.url;
  process.env.PREVIEW_URL = preview.url;

  return async () => {
    await preview.stop();
    await apiServer.stop();
  };
}
