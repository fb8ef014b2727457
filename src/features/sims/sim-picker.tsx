import noSimIcon from '@iconify-icons/material-symbols/no-sim-outline-rounded';
import simIcon from '@iconify-icons/material-symbols/sim-card-outline-rounded';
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

/** Renders nothing on a phone with one SIM, unless the selected SIM may have been removed. */
export function SimPicker({ selection, onSelect }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const indicator = useSimIndicator(selection);
  if (indicator === null) {
    return null;
  }
  return (
    <>
      <Touchable aria-label={indicator.label} onPress={() => setIsOpen(true)} style={styles.button}>
        {indicator.icon}
      </Touchable>
      {isOpen && (
        <SimDialog selection={selection} onSelect={onSelect} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}

function useSimIndicator(selection: SimSelection): { label: string; icon: ReactNode } | null {
  const { t } = useTranslation();
  const slotIndex = useSimSlotIndex(selection.subId);
  if (slotIndex !== null) {
    return {
      label: t('composer.sim.current', { number: slotIndex + 1 }),
      icon: <SimBadge slotIndex={slotIndex} isProminent />,
    };
  }
  if (selection.isMissing) {
    return { label: t('composer.sim.choose'), icon: <Icon source={noSimIcon} color="error" /> };
  }
  if (selection.unverifiedChoice !== null) {
    return {
      label: t('composer.sim.change'),
      icon: <Icon source={simIcon} color="onSurfaceVariant" />,
    };
  }
  return null;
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
