import sharp from 'sharp';

const GRID_SIZE = 8;
const SEGMENT_BIT_COUNT = 16;
const SEGMENT_COUNT = 4;

/** With fewer differing bits than segments, two hashes share at least one segment. */
const MAX_DIFFERING_BIT_COUNT = SEGMENT_COUNT - 1;

/**
 * A 64-bit difference hash, which survives resizing and recompression. Each 16-bit
 * segment carries its index in its high bits, so an array overlap finds similar hashes.
 */
export async function computePerceptualHash(image: Buffer): Promise<number[]> {
  const pixels = await sharp(image)
    .greyscale()
    .resize(GRID_SIZE + 1, GRID_SIZE, {fit: 'fill'})
    .raw()
    .toBuffer();
  return Array.from({length: SEGMENT_COUNT}, (_, segmentIndex) => {
    let segment = segmentIndex;
    for (let offset = 0; offset < SEGMENT_BIT_COUNT; offset += 1) {
      const bitIndex = segmentIndex * SEGMENT_BIT_COUNT + offset;
      const pixelIndex = bitIndex + Math.floor(bitIndex / GRID_SIZE);
      const isDarkerThanNext =
        pixels.readUInt8(pixelIndex) < pixels.readUInt8(pixelIndex + 1);
      segment = (segment << 1) | Number(isDarkerThanNext);
    }
    return segment;
  });
}

export function areHashesSimilar(first: number[], second: number[]): boolean {
  const differingBits = first
    .map((segment, index) => (segment ^ (second[index] ?? 0)).toString(2))
    .join('')
    .replaceAll('0', '');
  return differingBits.length <= MAX_DIFFERING_BIT_COUNT;
}
