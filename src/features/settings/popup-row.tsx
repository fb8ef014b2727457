import popupIcon from '@iconify-icons/material-symbols/picture-in-picture-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updateSettings } from '../../database/settings';
import { SwitchRow } from '../../ui/settings-rows';
import { useToast } from '../../ui/toast';
import { useServices } from '../data/services-context';
import { useAccessRequests } from '../data/use-access-requests';
import { useAction } from '../data/use-action';
import { useDeviceAccess } from '../data/use-device-access';
import { useSettings } from '../data/use-settings';

/** Shows as off without the overlay permission, which can be revoked or missing after a restore. */
export function PopupRow(): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const showToast = useToast();
  const { isPopupEnabled } = useSettings();
  const { permissions } = useDeviceAccess();
  const { requestPermission } = useAccessRequests();

  const popupMutation = useAction(async (shouldEnable: boolean) => {
    if (shouldEnable && (await requestPermission('overlay')) !== 'granted') {
      return showToast(t('settings.popup.refused'));
    }
    await updateSettings(database, { isPopupEnabled: shouldEnable });
  });

  return (
    <SwitchRow
      icon={popupIcon}
      label={t('settings.popup.title')}
      description={t('settings.popup.description')}
      isOn={isPopupEnabled && permissions.overlay === 'granted'}
      onChange={popupMutation.mutate}
    />
  );
}
