import noSimIcon from '@iconify-icons/material-symbols/no-sim-outline-rounded';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SimSelection } from '../../domain/sims/select-sim';
import { SimBadge } from '../../ui/badges';
import { Icon } from '../../ui/icon';
import { RADIUS, SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { SimDialog } from './sim-dialog';
import { useSimSlotIndex } from './use-sim-slot-index';

type Props = { selection: SimSelection; onSelect: (subId: number | null) => void };

/** Renders nothing on a phone with one SIM, unless the selected SIM has been removed. */
export function SimPicker({ selection, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const slotIndex = useSimSlotIndex(selection.subId);
  if (slotIndex === null && !selection.isMissing) {
    return null;
  }
  const label =
    slotIndex === null
      ? t('composer.sim.choose')
      : t('composer.sim.current', { number: slotIndex + 1 });
  return (
    <>
      <Touchable aria-label={label} onPress={() => setIsOpen(true)} style={styles.button}>
        {slotIndex === null ? (
          <Icon source={noSimIcon} color="error" />
        ) : (
          <SimBadge slotIndex={slotIndex} isProminent />
        )}
      </Touchable>
      {isOpen && (
        <SimDialog selection={selection} onSelect={onSelect} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.full,
    height: SIZE.touchTarget,
    justifyContent: 'center',
    width: SIZE.touchTarget,
  },
});
