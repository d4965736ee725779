import path from 'node:path';
import type {RunningServer} from './RunningServer';

/** Serves the preview on a free port, without file watching, for automation. */
export async function startScratchPreview(
  apiUrl: string,
): Promise<RunningServer> {
  const {createServer} = await import('vite');
  const server = await createServer({
    configFile: path.resolve(__dirname, '../vite.config.mts'),
    define: {'import.meta.env.VITE_API_URL': JSON.stringify(apiUrl)},
    logLevel: 'warn',
    server: {port: 0, watch: null},
  });
  await server.listen();
  return {
    url: new URL(server.resolvedUrls!.local[0]!).origin,
    stop: () => server.close(),
  };
}
