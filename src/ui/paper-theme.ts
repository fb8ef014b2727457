import { mapValues } from 'es-toolkit';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { FONT_FAMILIES, TYPOGRAPHY, type Theme } from './theme';

export function createPaperTheme({ colors, isDark }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const fonts = mapValues(baseTheme.fonts, (font) => ({
    ...font,
    fontFamily: font.fontWeight === '500' ? FONT_FAMILIES.medium : FONT_FAMILIES.regular,
    fontWeight: 'normal',
    letterSpacing: 0,
  })) as MD3Theme['fonts'];

  return {
    ...baseTheme,
    // The calendar draws its days in `bodySmall`.
    fonts: { ...fonts, bodySmall: { ...fonts.bodySmall, ...TYPOGRAPHY.bodySmall } },
    colors: {
      ...baseTheme.colors,
      ...colors,
      backdrop: colors.scrim,
      inverseOnSurface: colors.onInverseSurface,
      onBackground: colors.onSurface,
      onSecondary: colors.onPrimary,
      onSecondaryContainer: colors.onPrimaryContainer,
      onTertiaryContainer: colors.onPrimaryContainer,
      outline: colors.onSurfaceVariant,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      surfaceVariant: isDark ? colors.surfaceContainer : colors.surfaceContainerHigh,
      tertiaryContainer: colors.primaryContainer,
      elevation: {
        ...mapValues(baseTheme.colors.elevation, () => colors.surfaceElevated),
        level0: 'transparent',
      },
    },
  };
}
