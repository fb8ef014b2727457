import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Settings } from '../../domain/settings/settings';
import { getDirection, type Language } from '../../i18n/languages';
import { DARK_THEME, LIGHT_THEME } from '../../ui/theme';
import { UiProvider } from '../../ui/ui-provider';

type Props = { themeSetting: Settings['theme']; language: Language; children: ReactNode };

/** Applies the theme to `children` and to Android's window, and hides the splash screen. */
export function AppWindow({ themeSetting, language, children }: Props): ReactNode {
  const phoneColorScheme = useColorScheme();
  const colorScheme = themeSetting === 'system' ? phoneColorScheme : themeSetting;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);
  useEffect(() => void hideSplashScreen(), []);

  return (
    <UiProvider theme={theme} direction={getDirection(language)}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </UiProvider>
  );
}
