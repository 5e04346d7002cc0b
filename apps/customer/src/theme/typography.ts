import type { TextStyle } from 'react-native';

export const typography = {
  display: { fontSize: 40, lineHeight: 46, fontWeight: '800', letterSpacing: -0.8 },
  pageTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  total: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.3 },
  code: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: 3 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  price: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  // Safari on iOS zooms the page when a field's text is smaller than 16.
  input: { fontSize: 16, fontWeight: '400' },
  control: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  smallStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  overline: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
