import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SimSelection } from '../../domain/sims/select-sim';
import { formatPhoneNumber } from '../../i18n/format-phone-number';
import { ChoiceDialog } from '../../ui/choice-dialog';
import { useDeviceAccess } from '../data/use-device-access';

type Props = {
  selection: SimSelection;
  onSelect: (subId: number | null) => void;
  onDismiss: () => void;
};

export function SimDialog({ selection, onSelect, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const { subscriptions } = useDeviceAccess();
  const { unverifiedChoice } = selection;
  const dialogProps = {
    title: t('composer.sim.title'),
    value: selection.subId,
    onSelect,
    onDismiss,
  };
  if (unverifiedChoice !== null) {
    return (
      <ChoiceDialog
        {...dialogProps}
        message={t('composer.sim.unverified')}
        options={[
          { value: unverifiedChoice.previousSubId, label: t('composer.sim.previous') },
          { value: unverifiedChoice.systemDefaultSubId, label: t('composer.sim.systemDefault') },
        ]}
      />
    );
  }
  return (
    <ChoiceDialog
      {...dialogProps}
      message={selection.isMissing ? t('composer.sim.missing') : undefined}
      options={subscriptions.map(({ subId, slotIndex, carrierName, phoneNumber }) => ({
        value: subId,
        label: t('composer.sim.option', { number: slotIndex + 1, carrier: carrierName }),
        description: phoneNumber === null ? undefined : formatPhoneNumber(phoneNumber),
      }))}
    />
  );
}
