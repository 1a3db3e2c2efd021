export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
  display: { fontSize: 22, lineHeight: 30, fontFamily: fontFamilies.bold },
  title: { fontSize: 18, lineHeight: 26, fontFamily: fontFamilies.semibold },
  amount: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.bold },
  heading: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.semibold },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.semibold },
  body: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  detail: { fontSize: 13, lineHeight: 19, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 17, fontFamily: fontFamilies.regular },
} as const;

export type TextVariant = keyof typeof textVariants;

/** Layouts hold up to this multiple of the system text size. */
export const MAX_FONT_SCALE = 2;
/** The header of a screen or sheet does not scroll, so it must leave room for the content. */
export const MAX_HEADER_FONT_SCALE = 1.4;
