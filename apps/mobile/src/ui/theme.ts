import { createContext, use } from 'react';

const lightColors = {
  page: '#F7F8FC',
  card: '#FFFFFF',
  line: '#E1E4EF',
  /** The edge of a field or of an empty control, which must stand out more than a hairline. */
  outline: '#868DA8',
  /** A sunken ground: the search field, the keypad's tray, a pressed row. */
  well: '#EBEDF6',
  text: '#151B33',
  soft: '#5A627D',
  ink: '#2743D3',
  inkTint: '#E9EDFF',
  /** Text on ink, right or wrong. */
  onInk: '#FFFFFF',
  right: '#12794A',
  rightTint: '#E2F5EB',
  wrong: '#C62F3E',
  wrongTint: '#FDEDEF',
  highlighter: '#FFE88F',
  highlighterTint: '#FFF7D9',
  onHighlighter: '#151B33',
  /** The highlighter's hue, readable as text: flames and warnings. */
  amber: '#9A5200',
  purple: '#7A35C2',
  /** For strokes and fills only: too pale for text. */
  orange: '#DD7A00',
  /** Ruled paper: its lines and its red margin. */
  rule: '#DCE3F7',
  margin: '#F2A9B0',
  scrim: 'rgba(16, 20, 42, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  page: '#10142A',
  card: '#1A2040',
  line: '#2A3156',
  outline: '#6E77A0',
  well: '#232A4F',
  text: '#EEF0FA',
  soft: '#A3AAC8',
  ink: '#93A6FF',
  inkTint: '#242D5E',
  onInk: '#10142A',
  right: '#5FD39B',
  rightTint: '#15372F',
  wrong: '#FF8F99',
  wrongTint: '#3D2038',
  highlighter: '#FFD84D',
  highlighterTint: '#36322B',
  onHighlighter: '#151B33',
  amber: '#FFD84D',
  purple: '#CFA6FF',
  orange: '#FFD84D',
  rule: '#2A3156',
  margin: '#8A4A5E',
  scrim: 'rgba(3, 5, 16, 0.7)',
};

/** Each weight is a family of its own: set `fontFamily`, never `fontWeight`. */
export const fonts = {
  regular: 'Figtree_400Regular',
  italic: 'Figtree_400Regular_Italic',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const sizes = {
  /** The least that a thumb can hit. */
  target: 44,
  /** The widest that a line of reading gets. */
  column: 680,
  /** The widest that a form gets. */
  form: 480,
  /** From this window width, the tabs become a side rail. */
  wide: 900,
} as const;

/** Multiples of the default text size. */
export const fontScales = {
  /** Above this, rows of labels stack or wrap. */
  large: 1.2,
  /** The limit for text in a fixed grid: the tab bar and the keypad. */
  maxInGrid: 1.3,
  /** The limit for titles, so that long words still fit a line. */
  maxTitle: 1.5,
  /** The limit for other interface text. Course content has none. */
  max: 2,
} as const;

export const type = {
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  reading: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  tiny: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} as const;

const shared = { fonts, space, radius, sizes, type };

export type Theme = typeof shared & { scheme: 'light' | 'dark'; colors: Colors };

export const themes: Record<Theme['scheme'], Theme> = {
  light: { ...shared, scheme: 'light', colors: lightColors },
  dark: { ...shared, scheme: 'dark', colors: darkColors },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
