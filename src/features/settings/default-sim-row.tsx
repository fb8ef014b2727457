import simIcon from '@iconify-icons/material-symbols/sim-card-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../ui/settings-rows';
import { useAccessActions } from '../data/use-access-actions';
import { useDeviceAccess } from '../data/use-device-access';
import { useSettings } from '../data/use-settings';
import { useSettingsUpdate } from '../data/use-settings-update';
import { ChoiceRow } from './choice-row';

/** Renders nothing on a phone that is known to have fewer than two SIMs. */
export function DefaultSimRow(): ReactNode {
  const { t } = useTranslation();
  const { defaultSubId } = useSettings();
  const { permissions, subscriptions } = useDeviceAccess();
  const { requestPermission } = useAccessActions();
  const saveSettings = useSettingsUpdate();

  if (permissions.phone !== 'granted') {
    return (
      <SettingsRow
        icon={simIcon}
        label={t('settings.sim.title')}
        description={t('settings.sim.needsPermission')}
        onPress={() => requestPermission('phone')}
      />
    );
  }
  if (subscriptions.length < 2) {
    return null;
  }

  const simOptions = subscriptions.map(({ subId, slotIndex, carrierName }) => ({
    value: subId,
    label: t('composer.sim.option', { number: slotIndex + 1, carrier: carrierName }),
  }));
  const isInserted = subscriptions.some(({ subId }) => subId === defaultSubId);
  return (
    <ChoiceRow
      icon={simIcon}
      title={t('settings.sim.title')}
      message={t('settings.sim.message')}
      options={[{ value: null, label: t('settings.sim.system') }, ...simOptions]}
      value={isInserted ? defaultSubId : null}
      onSelect={(subId) => saveSettings({ defaultSubId: subId })}
    />
  );
}
