import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {buildTiles} from './buildTiles';

const SOURCE_DIRECTORY = 'scripts/map-data';
const ASSETS_DIRECTORY = 'bundled-assets';
const MAX_TOTAL_BYTES = 3_500_000;

const tiles = buildTiles(SOURCE_DIRECTORY);
const totalBytes = [...tiles.values()].reduce(
  (sum, json) => sum + Buffer.byteLength(json),
  0,
);
if (totalBytes > MAX_TOTAL_BYTES) {
  throw new Error(
    `The tiles total ${totalBytes} bytes; MAX_TOTAL_BYTES is ${MAX_TOTAL_BYTES}.`,
  );
}

rmSync(path.join(ASSETS_DIRECTORY, 'map'), {recursive: true, force: true});
for (const [tilePath, json] of tiles) {
  const outputPath = path.join(ASSETS_DIRECTORY, tilePath);
  mkdirSync(path.dirname(outputPath), {recursive: true});
  writeFileSync(outputPath, json);
}
console.log(`Wrote ${tiles.size} tiles, ${totalBytes} bytes.`);
