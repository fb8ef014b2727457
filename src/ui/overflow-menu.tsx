import moreIcon from '@iconify-icons/material-symbols/more-vert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Action } from './action';
import { ActionRow } from './action-row';
import type { IconSource } from './icon';
import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { RADIUS, SIZE } from './theme';
import { createThemedStyles } from './use-theme';

export type MenuItem = Action & { icon?: IconSource; isDanger?: boolean };

type Props = { items: MenuItem[] };

/** The last action of an app bar. Its menu opens below that corner of the screen. */
export function OverflowMenu({ items }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function selectItem(item: MenuItem): void {
    setIsOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconButton icon={moreIcon} label={t('common.moreOptions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Overlay hasScrim={false} onDismiss={() => setIsOpen(false)} style={styles.overlay}>
          <ScrollView
            role="menu"
            keyboardShouldPersistTaps="handled"
            style={styles.menu}
            contentContainerStyle={styles.items}
          >
            {items.map((item) => (
              <ActionRow
                key={item.label}
                {...item}
                role="menuitem"
                onPress={() => selectItem(item)}
              />
            ))}
          </ScrollView>
        </Overlay>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { alignItems: 'flex-end', padding: 8, paddingTop: SIZE.appBar - 8 },
  menu: {
    backgroundColor: colors.surfaceElevated,
    borderRadius: RADIUS.bubble,
    boxShadow: `0 4px 24px ${colors.shadow}, 0 1px 4px ${colors.shadow}`,
    flexGrow: 0,
    maxWidth: 320,
    minWidth: 220,
  },
  items: { paddingVertical: 8 },
}));
