import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import sharp from 'sharp';
import type {RunningServer} from '../runner/RunningServer';
import {createStubApi} from './createStubApi';

const artworkDirectory = path.resolve(
  __dirname,
  '../../server/dev/sample-data/photos/artwork',
);
const brochurePath = path.join(__dirname, 'fixtures/brochure.pdf');
/** `<vehicle>_<backdrop>.webp`, as `getPhotoUrl` names a photo. */
const PHOTO_PATH_PATTERN = /^\/media\/editorial\/([a-z-]+)_([a-z-]+)\.webp$/;

/** Serves the stub API and its media on loopback. */
export async function startStubServer(
  port: number,
): Promise<RunningServer & {exited: Promise<unknown>}> {
  const app = createStubApi();
  app.get('/media/brochures/:fileName', async (_request, response) => {
    response.type('pdf').send(await readFile(brochurePath));
  });
  const photosByPath = new Map<string, Promise<Buffer>>();
  app.get(PHOTO_PATH_PATTERN, async ({path: photoPath, params}, response) => {
    const photo =
      photosByPath.get(photoPath) ?? composePhoto(params[0]!, params[1]!);
    photosByPath.set(photoPath, photo);
    response.type('webp').send(await photo);
  });

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  const exited = once(server, 'close');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    exited,
    async stop() {
      server.close().closeAllConnections();
      await exited;
    },
  };
}

function composePhoto(vehicle: string, backdrop: string): Promise<Buffer> {
  return sharp(`${artworkDirectory}/backdrops/${backdrop}.webp`)
    .composite([{input: `${artworkDirectory}/vehicles/${vehicle}.webp`}])
    .webp({effort: 0})
    .toBuffer();
}
