/**
 * A family is one weight, named as its file in assets/fonts: that is how both phones find it.
 *
 * Our copies of Plus Jakarta Sans have their contextual alternates (`calt`) emptied. Those draw 3x
 * as 3× and lengthen the hyphens of a sort code, and a phone ignores `fontVariant: no-contextual`.
 */
export const FONTS = {
  serif: 'Fraunces-Bold',
  regular: 'PlusJakartaSans-Regular',
  strong: 'PlusJakartaSans-SemiBold',
  heavy: 'PlusJakartaSans-Bold',
} as const;

/** Size and line height, in points. */
export const TYPE_SCALE = {
  clock: [64, 76],
  display: [40, 48],
  title: [30, 37],
  headline: [27, 33],
  figure: [24, 30],
  subhead: [22, 28],
  section: [19, 24],
  lead: [17, 23],
  body: [15, 20],
  label: [14, 19],
  secondary: [13, 17],
  chip: [12, 15],
  caption: [11, 14],
} as const;
