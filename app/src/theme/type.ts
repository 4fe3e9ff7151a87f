import type { TextStyle } from 'react-native';

/** Each weight is a font file of its own. Android falls back to Roboto if such a file is also given a weight. */
export const FONTS = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semibold: 'Onest_600SemiBold',
  bold: 'Onest_700Bold',
} as const;

export const TEXT_STYLES = {
  small: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 42 },
} satisfies Record<string, TextStyle>;

/** A long name shrinks and is never cut, since its end is often what tells two units or stores apart. */
export function titleVariantFor(name: string, isTablet: boolean): keyof typeof TEXT_STYLES {
  if (isTablet) return name.length > 32 ? 'heading' : 'title';
  return name.length > 20 ? 'label' : 'heading';
}
