/** One family per weight, because Android ignores `fontWeight` on custom fonts. */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

export const typography = {
  result: {fontFamily: fonts.bold, fontSize: 30, lineHeight: 40},
  title: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 30},
  section: {fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26},
  cardTitle: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22},
  input: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  label: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 17},
} as const;

export type FontWeight = keyof typeof fonts;
export type TextVariant = keyof typeof typography;
