import {copyFile, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import type {RunningServer} from './RunningServer';

const SERVICE_WORKER_NAME = 'fileServiceWorker.js';

/**
 * Serves the preview on a free port for automation. It is bundled first, because a
 * page then loads several times faster than from the development server.
 */
export async function startScratchPreview(
  apiUrl: string,
  mode: 'development' | 'production' = 'development',
): Promise<RunningServer> {
  const {build, preview} = await import('vite');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'pahiya-preview-'));
  const config = {
    configFile: path.resolve(__dirname, '../vite.config.mts'),
    mode,
    define: {'import.meta.env.VITE_API_URL': JSON.stringify(apiUrl)},
    logLevel: 'error',
    build: {
      outDir: outputDirectory,
      minify: false,
      reportCompressedSize: false,
    },
    preview: {port: 0},
  } as const;
  // Development keeps React's warnings, which fail a journey; production is faster.
  process.env.NODE_ENV = mode;
  await build(config);
  await copyFile(
    path.resolve(__dirname, '..', SERVICE_WORKER_NAME),
    path.join(outputDirectory, SERVICE_WORKER_NAME),
  );

  const server = await preview(config);
  return {
    url: new URL(server.resolvedUrls!.local[0]!).origin,
    async stop() {
      await server.close();
      await rm(outputDirectory, {recursive: true});
    },
  };
}
