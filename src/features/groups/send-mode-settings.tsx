import simIcon from '@iconify-icons/material-symbols/sim-card-outline-rounded';
import { useQuery } from '@tanstack/react-query';
import { filterAsync } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../ui/banner';
import { RadioRow } from '../../ui/choice-rows';
import { SettingsGroup } from '../../ui/settings-group';
import { createThemedStyles } from '../../ui/use-theme';
import { DEVICE_QUERY_KEY } from '../data/refetch-on-changes';
import { useServices } from '../data/services-context';
import { useSettings } from '../data/use-settings';
import { useSettingsUpdate } from '../data/use-settings-update';

export function SendModeSettings(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mmsTransport, telephony } = useServices();
  const { isGroupMmsPreferred } = useSettings();
  const { data: simsWithoutGroupMms = [] } = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'simsWithoutGroupMms'],
    queryFn: async () =>
      filterAsync(
        await telephony.listSubscriptions(),
        async ({ subId }) => !(await mmsTransport.getCarrierConfig(subId)).isGroupMmsEnabled,
      ),
  });
  const saveSettings = useSettingsUpdate();

  return (
    <>
      <SettingsGroup title={t('groups.settings.sendAs')}>
        <View role="radiogroup" aria-label={t('groups.settings.sendAs')} style={styles.options}>
          <RadioRow
            label={t('groups.modes.group')}
            description={t('groups.modes.groupDescription')}
            isChecked={isGroupMmsPreferred}
            onPress={() => saveSettings({ isGroupMmsPreferred: true })}
          />
          <RadioRow
            label={t('groups.modes.separate')}
            description={t('groups.modes.separateDescription')}
            isChecked={!isGroupMmsPreferred}
            onPress={() => saveSettings({ isGroupMmsPreferred: false })}
          />
        </View>
      </SettingsGroup>
      {simsWithoutGroupMms.map(({ subId, carrierName }) => (
        <Banner
          key={subId}
          icon={simIcon}
          tone="warning"
          title={t('groups.settings.unsupportedTitle', { carrier: carrierName })}
          message={t('groups.settings.unsupportedMessage')}
          style={styles.banner}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { backgroundColor: colors.surface, paddingHorizontal: 16, paddingVertical: 8 },
  banner: { marginBottom: 16, marginHorizontal: 16 },
}));
