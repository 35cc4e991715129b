export const palette = {
  // `accent` has 4.5:1 contrast only at 24 pt and above; smaller text and fills
  // under white text use `accentStrong`.
  accent: '#E94057',
  accentStrong: '#CF2742',
  plum: '#8A2387',
  blush: '#FFF0F3',
  blushEdge: '#FFD6DE',
  wash: '#FFF5F7',
  lilac: '#F3F0FF',
  page: '#FFFFFF',
  well: '#F7F7F7',
  bubble: '#F3F4F6',
  hairline: '#F0F0F0',
  outline: '#E8E6EA',
  outlineStrong: '#8E8E99',
  ink: '#1F1F1F',
  inkSoft: '#5B5B5B',
  inkFaint: '#6B6B76',
  onAccent: '#FFFFFF',
  skip: '#E86B32',
  danger: '#B91C1C',
  dangerSoft: '#FEF2F2',
  good: '#137333',
  goodSoft: '#E6F4EA',
  notice: '#B45309',
  noticeSoft: '#FEF3C7',
  noticeEdge: '#FDE68A',
  premium: '#F59E0B',
  premiumSoft: '#FFF8F0',
  scrimLight: 'rgba(0, 0, 0, 0.3)',
  scrim: 'rgba(0, 0, 0, 0.45)',
  scrimStrong: 'rgba(0, 0, 0, 0.6)',
  scrimDeep: 'rgba(0, 0, 0, 0.85)',
  frost: 'rgba(255, 255, 255, 0.2)',
  transparent: 'rgba(0, 0, 0, 0)',
};

export const gradients = {
  brand: [palette.accentStrong, palette.plum],
  photoFade: [palette.transparent, palette.scrimStrong, palette.scrimDeep],
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 40,
};

export const radii = {
  badge: 8,
  tile: 12,
  control: 16,
  card: 18,
  photo: 24,
  sheet: 32,
  full: 999,
};

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.05)' },
  floating: { boxShadow: '0 6px 16px rgba(0, 0, 0, 0.1)' },
  glow: { boxShadow: '0 10px 15px rgba(233, 64, 87, 0.35)' },
  tabBar: { boxShadow: '0 -2px 12px rgba(0, 0, 0, 0.08)' },
};

/** One font file per weight: Android does not resolve `fontWeight` for them. */
export const fonts = {
  regular: 'NunitoSans_400Regular',
  semibold: 'NunitoSans_600SemiBold',
  bold: 'NunitoSans_700Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 41 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

export const MIN_TOUCH_SIZE = 44;
