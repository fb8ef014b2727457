import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '../i18n/i18n';
import type { Direction } from '../i18n/languages';
import type { Theme } from './theme';
import { DirectionContext } from './use-direction';
import { ThemeContext } from './use-theme';

type Props = { theme: Theme; direction: Direction; children: ReactNode };

export function UiProvider({ theme, direction, children }: Props): ReactNode {
  return (
    <GestureHandlerRootView
      style={{ backgroundColor: theme.colors.background, direction, flex: 1 }}
    >
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <DirectionContext value={direction}>
              <ThemeContext value={theme}>{children}</ThemeContext>
            </DirectionContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
