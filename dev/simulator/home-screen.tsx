import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS } from '../../src/ui/category-icons';
import { EmptyState } from '../../src/ui/empty-state';
import { useTheme } from '../../src/ui/use-theme';
import type { PhoneProps } from './controls';

export function HomeScreen({ phone: { appActivity } }: PhoneProps): ReactNode {
  const { colors } = useTheme();
  const isAppActive = useSyncExternalStore(appActivity.subscribe, appActivity.isActive);
  if (isAppActive) {
    return null;
  }
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <EmptyState
        icon={CATEGORY_ICONS.people.filled}
        title="Home screen"
        message="The app is in the background."
        action={{ label: 'Return to the app', onPress: () => appActivity.setActive(true) }}
      />
    </View>
  );
}
