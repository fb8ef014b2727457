import closeIcon from '@iconify-icons/material-symbols/close-rounded';
import notificationIcon from '@iconify-icons/material-symbols/notifications-rounded';
import tuneIcon from '@iconify-icons/material-symbols/tune-rounded';
import { useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatTime } from '../../src/i18n/format-date';
import { Icon } from '../../src/ui/icon';
import { Text } from '../../src/ui/text';
import { RADIUS } from '../../src/ui/theme';
import { Touchable } from '../../src/ui/touchable';
import { createThemedStyles } from '../../src/ui/use-theme';
import { type PhoneProps } from './controls';
import { usePolledValue } from './use-polled-value';

type Props = PhoneProps & { isPanelOpen: boolean; onTogglePanel: (() => void) | null };

export const STATUS_BAR_HEIGHT = 36;

export function PhoneStatusBar({ phone, isPanelOpen, onTogglePanel }: Props): ReactNode {
  const styles = useStyles();
  const time = usePolledValue(() => formatTime(phone.clock.getTimeMs()));
  const { alerts, threadNotifications } = useSyncExternalStore(
    phone.notifier.subscribe,
    phone.notifier.getState,
  );

  return (
    <View role="banner" style={styles.bar}>
      <View style={styles.item}>
        <Text variant="bodySmall" weight="medium">
          {time}
        </Text>
        {alerts.length + threadNotifications.length > 0 && (
          <Icon source={notificationIcon} size={16} />
        )}
      </View>
      {onTogglePanel && (
        <Touchable aria-expanded={isPanelOpen} onPress={onTogglePanel} style={styles.item}>
          <Text variant="label" color="onSurfaceVariant">
            Simulator
          </Text>
          <Icon source={isPanelOpen ? closeIcon : tuneIcon} color="onSurfaceVariant" size={16} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    height: STATUS_BAR_HEIGHT,
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    paddingTop: 6,
  },
  // The page behind the bar has the app's theme, which can differ from the simulator's.
  item: {
    alignItems: 'center',
    backgroundColor: colors.background,
    borderRadius: RADIUS.full,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 10,
  },
}));
