// Writes Poppins as data URIs, because a web view cannot use the app's registered fonts.
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import unicodeRanges from '@fontsource/poppins/unicode.json';

const OUTPUT_PATH = path.join(
  __dirname,
  '../src/assets/generated/articleFonts.json',
);

/** `latin-ext` has the rupee sign. Devanagari falls back to the system font. */
const SUBSETS = ['latin', 'latin-ext'] as const;
const WEIGHTS = [400, 600];

const fontFaceRules = SUBSETS.flatMap(subset =>
  WEIGHTS.map(weight => {
    const base64 = readFileSync(
      require.resolve(
        `@fontsource/poppins/files/poppins-${subset}-${weight}-normal.woff2`,
      ),
      'base64',
    );
    return `@font-face{font-family:Poppins;font-weight:${weight};unicode-range:${unicodeRanges[subset]};src:url(data:font/woff2;base64,${base64})}`;
  }),
);

writeFileSync(OUTPUT_PATH, `${JSON.stringify(fontFaceRules, null, 2)}\n`);
