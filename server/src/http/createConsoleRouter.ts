import path from 'node:path';
import {fileURLToPath} from 'node:url';
import compression from 'compression';
import express, {Router} from 'express';
import {contentSecurityPolicy} from 'helmet';

const buildDirectory = fileURLToPath(
  new URL('../../console/dist', import.meta.url),
);

/** Serves the built console. It routes by URL fragment, so it needs no fallback page. */
export function createConsoleRouter(): Router {
  return Router()
    .use(
      compression(),
      contentSecurityPolicy({
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          // Material UI writes its style sheets at run time.
          styleSrc: ["'self'", "'unsafe-inline'"],
          imgSrc: ["'self'", 'data:'],
          objectSrc: ["'none'"],
          baseUri: ["'none'"],
          formAction: ["'self'"],
          frameAncestors: ["'none'"],
        },
      }),
    )
    .use(
      '/assets',
      // Each file name holds a hash of its content.
      express.static(path.join(buildDirectory, 'assets'), {
        immutable: true,
        maxAge: '1y',
      }),
    )
    .use(express.static(buildDirectory));
}
