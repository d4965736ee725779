import {exec} from 'node:child_process';
import {promisify} from 'node:util';
import type {RequestHandler} from 'express';

/**
 * Builds the console on its first request, so that the dev server serves it as
 * production does, and a run that never opens it starts no slower.
 */
export function createConsoleBuilder(): RequestHandler {
  let build: Promise<unknown> | undefined;
  return async (_request, _response, next) => {
    build ??= promisify(exec)('npm run build:console', {
      cwd: new URL('..', import.meta.url),
      env: {...process.env, NODE_ENV: 'production'},
    }).catch((error: unknown) => {
      build = undefined;
      throw error;
    });
    await build;
    next();
  };
}
