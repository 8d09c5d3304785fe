export const colors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  black: '#000000',
  page: '#F7F8FA',
  field: '#F4F6F8',
  divider: '#ECEFF3',
  border: '#CBD5E1',
  icon: '#94A3B8',
  star: '#F59E0B',
  ink: { DEFAULT: '#0F172A', secondary: '#475569', muted: '#617088' },
  brand: { DEFAULT: '#2563EB', dark: '#1D4ED8', deep: '#1E40AF', tint: '#EFF6FF' },
  success: { DEFAULT: '#15803D', tint: '#DCFCE7' },
  warning: { DEFAULT: '#B45309', tint: '#FEF3C7' },
  danger: { DEFAULT: '#B91C1C', tint: '#FEE2E2' },
  map: { land: '#E6ECF0', route: '#3B82F6', casing: '#1E3A8A' },
} as const;

export type Tone = 'brand' | 'success' | 'warning' | 'danger';

export const fonts = {
  regular: 'GoogleSans_400Regular',
  semibold: 'GoogleSans_600SemiBold',
  bold: 'GoogleSans_700Bold',
} as const;

export const typography = {
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  section: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24 },
  header: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 26 },
  status: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  figure: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 40 },
} as const;

export const shadows = {
  card: { boxShadow: '0 2px 12px rgba(15, 23, 42, 0.04)' },
  floating: { boxShadow: '0 6px 16px rgba(15, 23, 42, 0.1)' },
  bottomBar: { boxShadow: '0 -10px 24px rgba(15, 23, 42, 0.06)' },
  button: { boxShadow: '0 6px 16px rgba(29, 78, 216, 0.14)' },
} as const;

export const MAX_CONTROL_FONT_SCALE = 1.3;
export const MAX_FIGURE_FONT_SCALE = 1.2;
