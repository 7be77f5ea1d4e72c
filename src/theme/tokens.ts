const lightColors = {
  contentBackground: '#ffffff',
  groupedBackground: '#f5f5f5',
  controlFill: '#ebebeb',
  separator: 'rgba(0, 0, 0, 0.08)',
  inputBorder: 'rgba(0, 0, 0, 0.18)',
  textPrimary: '#262626',
  textSecondary: '#666666',
  /** Text and icons on a `textPrimary` or accent fill. */
  textInverse: '#ffffff',
  accentInfo: '#1d4ed8',
  accentSuccess: '#036b4e',
  accentWarning: '#92400e',
  accentDanger: '#b91c1c',
  accentAi: '#6d28d9',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

export const colorsByScheme: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: {
    contentBackground: '#141414',
    groupedBackground: '#0a0a0a',
    controlFill: '#262626',
    separator: 'rgba(255, 255, 255, 0.08)',
    inputBorder: 'rgba(255, 255, 255, 0.2)',
    textPrimary: '#f5f5f5',
    textSecondary: '#a3a3a3',
    textInverse: '#141414',
    accentInfo: '#60a5fa',
    accentSuccess: '#34d399',
    accentWarning: '#fbbf24',
    accentDanger: '#f87171',
    accentAi: '#a78bfa',
  },
};

/** Returns the six-digit hex `color` at 10% opacity. */
export function getTint(color: string): string {
  return `${color}1a`;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 6, button: 10, input: 12, card: 16, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

export const SPRING = { stiffness: 600, damping: 40, mass: 1 } as const;

export const fontFamilies = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
  mono: 'GeistMono_400Regular',
} as const;

export const textStyles = {
  largeTitle: {
    fontSize: 30,
    lineHeight: 36,
    fontFamily: fontFamilies.semibold,
    letterSpacing: -0.6,
  },
  title: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
} as const;
