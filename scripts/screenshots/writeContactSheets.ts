import path from 'node:path';
import type {ViewportSize} from '@playwright/test';
import sharp from 'sharp';

const MAX_SHEET_WIDTH = 2100;
const ROWS_PER_SHEET = 2;
const MAX_CELL_WIDTH = 1000;
const LABEL_HEIGHT = 28;
const CELL_GAP = 12;

/** Tiles labelled images into `<pathPrefix>-1.png` and so on. Returns the paths. */
export async function writeContactSheets(
  imagePaths: string[],
  size: ViewportSize,
  pathPrefix: string,
): Promise<string[]> {
  const cellWidth = Math.min(size.width, MAX_CELL_WIDTH);
  const columnCount = Math.floor(MAX_SHEET_WIDTH / (cellWidth + CELL_GAP));
  const cellsPerSheet = columnCount * ROWS_PER_SHEET;
  const cells = await Promise.all(
    imagePaths.map(imagePath => renderCell(imagePath, cellWidth)),
  );

  const sheetPaths: string[] = [];
  for (let index = 0; index < cells.length; index += cellsPerSheet) {
    const sheetCells = cells.slice(index, index + cellsPerSheet);
    const across = Math.min(columnCount, sheetCells.length);
    // sharp joins only two or more images.
    const sheet =
      sheetCells.length === 1
        ? sharp(sheetCells[0])
        : sharp(sheetCells, {
            join: {across, shim: CELL_GAP, background: 'white'},
          });
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await sheet.toFile(sheetPath);
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}

function renderCell(imagePath: string, width: number): Promise<Buffer> {
  const label = `<svg width="${width}" height="${LABEL_HEIGHT}">
    <text x="4" y="20" font-family="sans-serif" font-size="16"><![CDATA[${path.parse(imagePath).name}]]></text>
  </svg>`;
  return sharp(imagePath)
    .resize({width})
    .extend({top: LABEL_HEIGHT, background: 'white'})
    .composite([{input: Buffer.from(label), top: 0, left: 0}])
    .toBuffer();
}
