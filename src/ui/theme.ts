const LIGHT_COLORS = {
  background: '#ECEFF9',
  surface: '#FCFCFF',
  surfaceElevated: '#FCFCFF',
  surfaceContainer: '#F0F2FB',
  surfaceContainerHigh: '#E2E6F4',
  onSurface: '#171A24',
  onSurfaceVariant: '#545A6C',
  outlineVariant: '#D3D7E6',
  primary: '#2F4FD6',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D9E0FF',
  onPrimaryContainer: '#0F2485',
  success: '#0B6E48',
  successContainer: '#CFF2DE',
  onSuccessContainer: '#06432B',
  warning: '#855400',
  warningContainer: '#FFE5B8',
  onWarningContainer: '#523300',
  error: '#B7241F',
  errorContainer: '#FFDDD9',
  onErrorContainer: '#730D0B',
  scrim: 'rgba(0, 0, 0, 0.46)',
  ripple: 'rgba(23, 26, 36, 0.1)',
  shadow: 'rgba(23, 26, 60, 0.14)',
  inverseSurface: '#292D3A',
  onInverseSurface: '#E5E7F2',
  inversePrimary: '#B3C1FF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#1B1E28',
  surface: '#0F1118',
  surfaceElevated: '#292D3A',
  surfaceContainer: '#1E212C',
  surfaceContainerHigh: '#2B2F3D',
  onSurface: '#E5E7F2',
  onSurfaceVariant: '#A9AEC2',
  outlineVariant: '#393E4F',
  primary: '#B3C1FF',
  onPrimary: '#0C2077',
  primaryContainer: '#2A3E9C',
  onPrimaryContainer: '#DEE3FF',
  success: '#78DAA9',
  successContainer: '#124732',
  onSuccessContainer: '#BDF0D4',
  warning: '#F5BE62',
  warningContainer: '#533809',
  onWarningContainer: '#FFE2B0',
  error: '#FFB1A9',
  errorContainer: '#621B18',
  onErrorContainer: '#FFDAD5',
  scrim: 'rgba(0, 0, 0, 0.56)',
  ripple: 'rgba(229, 231, 242, 0.12)',
  shadow: 'rgba(0, 0, 0, 0.36)',
  inverseSurface: '#E5E7F2',
  onInverseSurface: '#171A24',
  inversePrimary: '#2F4FD6',
};

/** Decorative tones, for avatars, tiles and charts. */
export const HUES = ['pink', 'blue', 'purple', 'orange', 'teal', 'green'] as const;

export type Hue = (typeof HUES)[number];
export type StatusTone = 'primary' | 'success' | 'warning' | 'error';
export type Tone = StatusTone | Hue | 'neutral';

/** A background, and the colour of text and icons on it. */
export type ToneColors = { container: string; content: string };

const LIGHT_HUES: Record<Hue, ToneColors> = {
  pink: { container: '#FFD8E6', content: '#7A1742' },
  blue: { container: '#CDEBFF', content: '#06476B' },
  purple: { container: '#E8DCFF', content: '#482592' },
  orange: { container: '#FFE0C7', content: '#733405' },
  teal: { container: '#C8F1EC', content: '#054C46' },
  green: { container: '#E3EFC0', content: '#374A04' },
};

const DARK_HUES: Record<Hue, ToneColors> = {
  pink: { container: '#66213F', content: '#FFD8E6' },
  blue: { container: '#124764', content: '#CDEBFF' },
  purple: { container: '#443079', content: '#E8DCFF' },
  orange: { container: '#643714', content: '#FFE0C7' },
  teal: { container: '#104B46', content: '#C8F1EC' },
  green: { container: '#3A4713', content: '#E3EFC0' },
};

/** Mid-tones, which stay distinct side by side in both themes. */
export const CHART_COLORS: Record<Tone, string> = {
  pink: '#DB5C92',
  blue: '#2F9BD8',
  purple: '#9168E3',
  orange: '#DC7A2E',
  teal: '#1AA093',
  green: '#7C9F22',
  primary: '#5470E8',
  success: '#2BA36B',
  warning: '#C0890C',
  error: '#E0564D',
  neutral: '#868CA0',
};

/** Each weight is its own family, because Android does not select a loaded font by fontWeight. */
export const FONT_FAMILIES = {
  regular: 'GoogleSansFlex_400Regular',
  medium: 'GoogleSansFlex_500Medium',
  semibold: 'GoogleSansFlex_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILIES.semibold, fontSize: 38, lineHeight: 44 },
  headline: { fontFamily: FONT_FAMILIES.semibold, fontSize: 26, lineHeight: 32 },
  titleLarge: { fontFamily: FONT_FAMILIES.semibold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  bodySmall: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
} as const;

export const RADIUS = {
  groupedCorner: 6,
  chip: 12,
  field: 16,
  bubble: 22,
  card: 24,
  sheet: 28,
  full: 999,
} as const;

export const SIZE = {
  touchTarget: 48,
  bubbleMargin: 2,
  avatar: 52,
  threadRow: 76,
  appBar: 64,
  navigationBar: 72,
  icon: 24,
} as const;

export const DISABLED_OPACITY = 0.38;

export const DURATION_MS = { short: 150, medium: 250 } as const;

export type Theme = { isDark: boolean; colors: Colors; tones: Record<Tone, ToneColors> };

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: createTones(LIGHT_COLORS, LIGHT_HUES),
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  tones: createTones(DARK_COLORS, DARK_HUES),
};

function createTones(colors: Colors, hues: Record<Hue, ToneColors>): Theme['tones'] {
  return {
    ...hues,
    neutral: { container: colors.surfaceContainer, content: colors.onSurface },
    primary: { container: colors.primaryContainer, content: colors.onPrimaryContainer },
    success: { container: colors.successContainer, content: colors.onSuccessContainer },
    warning: { container: colors.warningContainer, content: colors.onWarningContainer },
    error: { container: colors.errorContainer, content: colors.onErrorContainer },
  };
}
