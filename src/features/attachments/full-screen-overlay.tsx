import closeIcon from '@iconify-icons/material-symbols/close-rounded';
import { StatusBar } from 'expo-status-bar';
import { Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../ui/icon-button';
import { Overlay } from '../../ui/overlay';
import { Screen } from '../../ui/screen';
import { DARK_THEME } from '../../ui/theme';
import { ThemeContext } from '../../ui/use-theme';

type Props = {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  children: ReactNode;
  /** Uses the dark theme whatever the setting, as a backdrop for pictures. */
  isDark?: boolean;
  onDismiss: () => void;
};

export function FullScreenOverlay({
  children,
  isDark = false,
  onDismiss,
  ...appBarProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const content = (
    <View role="dialog" aria-label={appBarProps.title} style={styles.dialog}>
      <Screen
        {...appBarProps}
        navigation={<IconButton icon={closeIcon} label={t('common.close')} onPress={onDismiss} />}
      >
        <Suspense>{children}</Suspense>
      </Screen>
    </View>
  );
  return (
    <Overlay hasScrim={false} onDismiss={onDismiss} style={{ marginTop: -insets.top }}>
      {isDark ? <ThemeContext value={DARK_THEME}>{content}</ThemeContext> : content}
      {isDark && <StatusBar style="light" />}
    </Overlay>
  );
}

const styles = StyleSheet.create({ dialog: { flex: 1 } });
