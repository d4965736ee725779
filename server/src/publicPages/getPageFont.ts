import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {z} from 'zod';
import {defineRoute} from '../http/defineRoute.js';

const {resolve: resolveModulePath} = createRequire(import.meta.url);

export const getPageFont = defineRoute({
  operationId: 'getPageFont',
  summary: 'One weight of Poppins, for the public pages',
  method: 'get',
  path: '/fonts/{weight}.woff2',
  access: 'public',
  params: z.object({weight: z.enum(['400', '600'])}),
  responseContentType: 'font/woff2',
  async handler({params, response}) {
    const font = await readFile(
      resolveModulePath(
        `@fontsource/poppins/files/poppins-latin-${params.weight}-normal.woff2`,
      ),
    );
    response
      .type('woff2')
      .set('Cache-Control', 'public, max-age=31536000')
      .send(font);
  },
});
