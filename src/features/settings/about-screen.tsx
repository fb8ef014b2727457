import adIcon from '@iconify-icons/material-symbols/ads-click-rounded';
import backupIcon from '@iconify-icons/material-symbols/backup-outline-rounded';
import scanIcon from '@iconify-icons/material-symbols/document-scanner-outline-rounded';
import smsIcon from '@iconify-icons/material-symbols/sms-outline-rounded';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../ui/screen';
import { SettingsGroup } from '../../ui/settings-group';
import { ExternalLinkRow, SettingsRow } from '../../ui/settings-rows';
import { Text } from '../../ui/text';
import { useServices } from '../data/services-context';
import { useActionRunner } from '../data/use-action-runner';
import { DESIGN_CREDITS, SORTING_DATA_CREDITS, type Credit } from './credits';

const OUTBOUND_DATA = [
  { name: 'messages', icon: smsIcon },
  { name: 'backups', icon: backupIcon },
  { name: 'ads', icon: adIcon },
  { name: 'scanText', icon: scanIcon },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  return (
    <Screen title={t('settings.about.title')} hasSurface={false} isScrollable>
      <View style={styles.summary}>
        <Image source={require('../../../assets/icon.png')} aria-hidden style={styles.appIcon} />
        <Text variant="headline">{t('common.appName')}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('settings.about.version', { version: deviceInfo.appVersion })}
        </Text>
        <Text isCentered style={styles.statement}>
          {t('settings.about.summary')}
        </Text>
      </View>
      <SettingsGroup title={t('settings.about.outbound.title')}>
        {OUTBOUND_DATA.map(({ name, icon }) => (
          <SettingsRow
            key={name}
            icon={icon}
            label={t(`settings.about.outbound.${name}.label`)}
            description={t(`settings.about.outbound.${name}.description`)}
          />
        ))}
      </SettingsGroup>
      <CreditGroup title={t('settings.about.sortingData')} credits={SORTING_DATA_CREDITS} />
      <CreditGroup title={t('settings.about.design')} credits={DESIGN_CREDITS} />
    </Screen>
  );
}

function CreditGroup({ title, credits }: { title: string; credits: Credit[] }): ReactNode {
  const { intents } = useServices();
  const runAction = useActionRunner();
  return (
    <SettingsGroup title={title}>
      {credits.map((credit) => (
        <ExternalLinkRow
          key={credit.url}
          label={credit.title}
          description={`${credit.author}\n${credit.license}`}
          onPress={() => runAction(() => intents.openUrl(credit.url))}
        />
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingBottom: 24, paddingHorizontal: 32, paddingTop: 8 },
  appIcon: { height: 80, marginBottom: 12, width: 80 },
  statement: { marginTop: 12 },
});
