import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {colors} from '../src/theme/colors';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_IMAGES = 'ios/Pahiya/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const SPOKE_COUNT = 5;

interface IconOptions {
  sizePixels: number;
  /** The wheel's diameter as a fraction of `sizePixels`. */
  wheelRatio: number;
  /** Corner radius of the navy background in percent. Omit for no background. */
  cornerRadius?: number;
}

async function generateIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    await writeIcon(`${directory}/ic_launcher.png`, {
      sizePixels: 48 * scale,
      wheelRatio: 0.72,
      cornerRadius: 20,
    });
    // An adaptive icon is 108 dp, of which launchers show the central 66 dp.
    await writeIcon(`${directory}/ic_launcher_foreground.png`, {
      sizePixels: 108 * scale,
      wheelRatio: 0.48,
    });
    // The size of the Android 12 splash screen icon.
    await writeIcon(
      `${ANDROID_RESOURCES}/drawable-${density}/splash_icon.png`,
      {
        sizePixels: 288 * scale,
        wheelRatio: 120 / 288,
      },
    );
  }
  await writeIcon(`${IOS_IMAGES}/AppIcon.appiconset/AppIcon.png`, {
    sizePixels: 1024,
    wheelRatio: 0.72,
    cornerRadius: 0,
  });
  for (const scale of [2, 3]) {
    await writeIcon(
      `${IOS_IMAGES}/SplashIcon.imageset/SplashIcon@${scale}x.png`,
      {
        sizePixels: 120 * scale,
        wheelRatio: 1,
      },
    );
  }
}

async function writeIcon(
  filePath: string,
  options: IconOptions,
): Promise<void> {
  const image = sharp(Buffer.from(createIconSvg(options)));
  // The App Store rejects an icon that has an alpha channel.
  const output = options.cornerRadius === 0 ? image.removeAlpha() : image;
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, await output.png().toBuffer());
}

function createIconSvg({
  sizePixels,
  wheelRatio,
  cornerRadius,
}: IconOptions): string {
  const background =
    cornerRadius === undefined
      ? ''
      : `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${colors.background}"/>`;
  const spokes = Array.from(
    {length: SPOKE_COUNT},
    (_, index) =>
      `<path d="M-4 -8L-6.5 -32H6.5L4 -8Z" transform="rotate(${(index * 360) / SPOKE_COUNT})"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="-50 -50 100 100">
    ${background}
    <g transform="scale(${wheelRatio})" fill="${colors.accent}">
      <g fill="none" stroke="${colors.accent}">
        <circle r="44" stroke-width="12"/>
        <circle r="32.5" stroke-width="4"/>
        <circle r="8" stroke-width="7"/>
      </g>
      ${spokes.join('')}
    </g>
  </svg>`;
}

generateIcons().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
