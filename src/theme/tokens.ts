import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radius = { badge: 8, control: 12, card: 16, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 50, narrowScreen: 359 } as const;

export const shadows = {
  floating: '0 2px 10px rgba(11, 19, 32, 0.16)',
  marker: '0 1px 3px rgba(11, 19, 32, 0.35)',
  sheet: '0 -3px 14px rgba(11, 19, 32, 0.14)',
} as const;

/** PostScript names. Each weight is its own family, so styles never set `fontWeight`. */
export const fonts = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extraBold: 'Figtree-ExtraBold',
} as const;

export const typography = {
  tabTitle: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 32 },
  sheetTitle: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26 },
  header: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type FontWeight = keyof typeof fonts;
export type TextVariant = keyof typeof typography;
