// Copies Poppins as web fonts, because a web view cannot use the app's registered fonts.
import {cpSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import unicodeRanges from '@fontsource/poppins/unicode.json';

const ASSET_DIRECTORY = path.join(__dirname, '../bundled-assets');
const FONT_DIRECTORY_NAME = 'article-fonts';
const INDEX_PATH = path.join(
  __dirname,
  '../src/assets/generated/articleFonts.json',
);

/** Of two subsets with the rupee sign, a browser takes the later, which is smaller. */
const SUBSETS = ['devanagari', 'latin-ext', 'latin'] as const;
const WEIGHTS = [400, 600];

const fontFaces = SUBSETS.flatMap(subset =>
  WEIGHTS.map(weight => ({
    assetPath: `${FONT_DIRECTORY_NAME}/poppins-${subset}-${weight}-normal.woff2`,
    weight,
    unicodeRange: unicodeRanges[subset],
  })),
);

rmSync(path.join(ASSET_DIRECTORY, FONT_DIRECTORY_NAME), {
  recursive: true,
  force: true,
});
for (const {assetPath} of fontFaces) {
  cpSync(
    require.resolve(`@fontsource/poppins/files/${path.basename(assetPath)}`),
    path.join(ASSET_DIRECTORY, assetPath),
  );
}
writeFileSync(INDEX_PATH, `${JSON.stringify(fontFaces, null, 2)}\n`);
