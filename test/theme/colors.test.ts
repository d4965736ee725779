import {colors} from '../../src/theme/colors';
import {mapColors} from '../../src/theme/mapColors';

const MIN_TEXT_CONTRAST = 4.5;

const palette = {...colors, ...mapColors};
const darkTextColors = [
  'textPrimary',
  'textSecondary',
  'accent',
  'success',
  'warning',
  'danger',
];

const textColorsByBackground = {
  background: darkTextColors,
  surface: darkTextColors,
  surfaceRaised: darkTextColors,
  surfaceSheet: darkTextColors,
  gallery: ['textPrimary', 'textSecondary'],
  surfaceLight: [
    'textOnLight',
    'textSecondaryOnLight',
    'background',
    'successOnLight',
    'dangerOnLight',
  ],
  accent: ['textOnLight', 'background', 'surfaceRaised'],
  success: ['textOnLight'],
  warning: ['textOnLight'],
  danger: ['textOnLight'],
  textSecondary: ['textOnLight'],
  dangerOnLight: ['textPrimary'],
  land: ['textSecondary', 'cityLabel'],
  urbanArea: ['textSecondary', 'cityLabel'],
};

/** WCAG 2's relative luminance of a `#RRGGBB` colour. */
function getLuminance(hex: string) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [first, second].map(hex => getLuminance(hex) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(
  Object.entries(textColorsByBackground).flatMap(([background, textColors]) =>
    textColors.map(textColor => [textColor, background]),
  ),
)('%s on %s has a contrast of at least 4.5', (textColor, background) => {
  expect(
    getContrast(palette[textColor], palette[background]),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
