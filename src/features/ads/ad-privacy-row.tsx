import adIcon from '@iconify-icons/material-symbols/ads-click-rounded';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../ui/settings-rows';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { createAdConsentQuery } from './ad-consent-query';

/** Renders only in regions that require it. */
export function AdPrivacyRow(): ReactNode {
  const { t } = useTranslation();
  const { ads } = useServices();
  const queryClient = useQueryClient();
  const consentQuery = createAdConsentQuery(ads);
  // Reads the ad slot's result, so that no consent form opens over Settings.
  const { data: consent } = useQuery({ ...consentQuery, enabled: false });
  const optionsMutation = useAction(async () =>
    queryClient.setQueryData(consentQuery.queryKey, await ads.showPrivacyOptions()),
  );

  if (!consent?.hasPrivacyOptions) {
    return null;
  }
  return (
    <SettingsRow
      icon={adIcon}
      label={t('settings.ads.title')}
      description={t('settings.ads.description')}
      onPress={optionsMutation.mutate}
    />
  );
}
