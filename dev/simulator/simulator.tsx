import { useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '../../src/ui/theme';
import { ThemeContext } from '../../src/ui/use-theme';
import { BiometricPrompt } from './biometric-prompt';
import type { PhoneProps } from './controls';
import { HomeScreen } from './home-screen';
import { PhoneStatusBar, STATUS_BAR_HEIGHT } from './phone-status-bar';
import { PopupWindow } from './popup-window';
import { SimulatorPanel } from './simulator-panel';

type Props = PhoneProps & { children: ReactNode };

const MIN_WIDE_WINDOW_WIDTH = 860;
const BEZEL_WIDTH = 8;

/** Shows the app at phone size beside the panel. In a narrow window the status bar opens the panel. */
export function Simulator({ phone, children }: Props): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <ThemeContext value={theme}>
      <View style={[styles.window, isWide && styles.wideWindow]}>
        {isWide && <View style={styles.fill} />}
        <View style={isWide ? styles.framedPhone : styles.fill}>
          <PhoneStatusBar
            phone={phone}
            isPanelOpen={isPanelOpen}
            onTogglePanel={isWide ? null : () => setIsPanelOpen(!isPanelOpen)}
          />
          <View style={styles.fill}>
            {children}
            <BiometricPrompt phone={phone} />
            <HomeScreen phone={phone} />
            <PopupWindow phone={phone} />
          </View>
        </View>
        <View
          style={isWide ? styles.sidePanel : [styles.coveringPanel, !isPanelOpen && styles.hidden]}
        >
          <SimulatorPanel phone={phone} />
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  wideWindow: { alignItems: 'center', gap: 12, padding: 12 },
  hidden: { display: 'none' },
  fill: { flex: 1 },
  framedPhone: {
    borderColor: DARK_THEME.colors.outlineVariant,
    borderRadius: 36,
    borderWidth: BEZEL_WIDTH,
    height: '100%',
    maxHeight: 892 + 2 * BEZEL_WIDTH,
    overflow: 'hidden',
    width: 412 + 2 * BEZEL_WIDTH,
  },
  sidePanel: { flex: 1, height: '100%', maxHeight: 892 + 2 * BEZEL_WIDTH, minWidth: 380 },
  coveringPanel: { ...StyleSheet.absoluteFill, top: STATUS_BAR_HEIGHT },
});
