import fontFaces from '../../assets/generated/articleFonts.json';
import type {BundledAssets} from '../../device/BundledAssets';

/**
 * Returns Poppins as CSS with data URIs. A page from the server's origin cannot load
 * the app's files, and a saved page can load only those in its own directory.
 */
export async function readFontFaceRules(
  bundledAssets: BundledAssets,
): Promise<string> {
  const rules = await Promise.all(
    fontFaces.map(async ({assetPath, weight, unicodeRange}) => {
      const base64 = await bundledAssets.readBase64(assetPath);
      return `@font-face { font-family: Poppins; font-weight: ${weight}; unicode-range: ${unicodeRange}; src: url(data:font/woff2;base64,${base64}); }`;
    }),
  );
  return rules.join('\n');
}
