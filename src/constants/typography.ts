import { Platform, type TextStyle } from 'react-native';

/** One family per weight, by PostScript name. `fontWeight` would make Android ignore the family. */
export const FONT_FAMILIES = {
  regular: 'Literata-Regular',
  medium: 'Literata-Medium',
  semiBold: 'Literata-SemiBold',
  bold: 'Literata-Bold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

function createTextStyle(fontSize: number, lineHeight: number, fontFamily: string): TextStyle {
  return { fontSize, lineHeight, fontFamily, fontVariant: ['tabular-nums'] };
}

export const TEXT_STYLES = {
  figure: createTextStyle(36, 42, FONT_FAMILIES.bold),
  title: createTextStyle(28, 34, FONT_FAMILIES.bold),
  heading: createTextStyle(22, 28, FONT_FAMILIES.bold),
  subheading: createTextStyle(18, 24, FONT_FAMILIES.bold),
  button: createTextStyle(16, 22, FONT_FAMILIES.bold),
  label: createTextStyle(15, 21, FONT_FAMILIES.semiBold),
  body: createTextStyle(15, 21, FONT_FAMILIES.regular),
  smallLabel: createTextStyle(13, 18, FONT_FAMILIES.semiBold),
  small: createTextStyle(13, 18, FONT_FAMILIES.regular),
  caption: createTextStyle(12, 16, FONT_FAMILIES.medium),
  code: createTextStyle(12, 18, FONT_FAMILIES.monospace),
};
export type TextVariant = keyof typeof TEXT_STYLES;

/** Large text scales less than body text, as in the platforms' own type scales. */
export const MAXIMUM_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.3,
  title: 1.4,
  heading: 1.6,
};

export const BAR_FONT_SCALE_LIMIT = 1.3;
