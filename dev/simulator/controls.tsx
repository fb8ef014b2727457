import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '../../src/ui/action';
import { Chip } from '../../src/ui/chip';
import { RADIUS } from '../../src/ui/theme';
import { createThemedStyles } from '../../src/ui/use-theme';
import type { FakePhone } from '../fakes/create-fake-phone';

export type PhoneProps = { phone: FakePhone };

/** A padded row of a section's SettingsGroup, for fields and buttons. */
export function ControlBlock({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().block}>{children}</View>;
}

export function ActionChips({ actions }: { actions: Action[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.chips}>
      {actions.map((action) => (
        <Chip key={action.label} {...action} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.groupedCorner,
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  chips: { columnGap: 8, flexDirection: 'row', flexWrap: 'wrap' },
}));
