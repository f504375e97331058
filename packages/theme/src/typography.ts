export const fontFamilies = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const textStyles = {
  display: { fontSize: 44, lineHeight: 50, fontFamily: fontFamilies.bold },
  title: { fontSize: 26, lineHeight: 32, fontFamily: fontFamilies.bold },
  subtitle: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.bold },
  heading: { fontSize: 17, lineHeight: 24, fontFamily: fontFamilies.bold },
  input: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.regular },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  small: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.semibold },
} as const;

export const maxFontScale = 1.5;

export type FontWeight = keyof typeof fontFamilies;
export type TextVariant = keyof typeof textStyles;
