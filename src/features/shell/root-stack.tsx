import {
  DarkTheme,
  DefaultTheme,
  LocaleProvider,
  Redirect,
  Stack,
  ThemeProvider,
} from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useDirection } from '../../ui/use-direction';
import { useTheme } from '../../ui/use-theme';
import { useSettings } from '../data/use-settings';

export function RootStack(): ReactNode {
  const { colors, isDark } = useTheme();
  const direction = useDirection();
  const animation = useReducedMotion() ? 'none' : 'default';
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <LocaleProvider direction={direction}>
        <Stack
          screenOptions={{ animation, headerShown: false }}
          screenLayout={({ route, children }) =>
            route.name === 'onboarding' ? children : <OnboardingGuard>{children}</OnboardingGuard>
          }
        />
      </LocaleProvider>
    </ThemeProvider>
  );
}

function OnboardingGuard({ children }: { children: ReactNode }): ReactNode {
  return useSettings().isOnboardingComplete ? children : <Redirect href="/onboarding" />;
}
