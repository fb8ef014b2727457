import serverIcon from '@iconify-icons/material-symbols/dns-outline';
import directoryIcon from '@iconify-icons/material-symbols/folder-outline-rounded';
import removeIcon from '@iconify-icons/material-symbols/link-off-rounded';
import scheduleIcon from '@iconify-icons/material-symbols/schedule-outline-rounded';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocationName, type BackupState } from '../../domain/backup/backup-state';
import { formatDateTime } from '../../i18n/format-date';
import { ActionRow } from '../../ui/action-row';
import { BottomSheet } from '../../ui/bottom-sheet';
import { SettingsGroup } from '../../ui/settings-group';
import { SettingsRow, SwitchRow } from '../../ui/settings-rows';
import { chooseDirectoryLocation } from '../../use-cases/backup/backup-location';
import {
  disableDailyBackup,
  removeBackupLocation,
} from '../../use-cases/backup/configure-daily-backup';
import { KEPT_BACKUP_COUNT } from '../../use-cases/backup/daily-backup-job';
import { useServices } from '../data/services-context';
import { useActionRunner } from '../data/use-action-runner';

export function AutomaticBackupGroup({ state }: { state: BackupState }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const runAction = useActionRunner();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { location, nextDailyAtMs } = state;

  function setDailyBackup(isOn: boolean): void {
    if (location === null) {
      setIsSheetOpen(true);
    } else if (isOn) {
      router.push('/backup/daily');
    } else {
      runAction(() => disableDailyBackup(services));
    }
  }

  function changeLocation(change: typeof removeBackupLocation): void {
    setIsSheetOpen(false);
    runAction(() => change(services));
  }

  function openWebDavForm(): void {
    setIsSheetOpen(false);
    router.push('/backup/webdav');
  }

  return (
    <SettingsGroup title={t('backup.location.group')}>
      <SettingsRow
        icon={location?.type === 'webDav' ? serverIcon : directoryIcon}
        label={t('backup.location.title')}
        description={location ? getLocationName(location) : t('backup.location.none')}
        onPress={() => setIsSheetOpen(true)}
      />
      <SwitchRow
        icon={scheduleIcon}
        label={t('backup.daily.title')}
        description={
          nextDailyAtMs === null
            ? t('backup.daily.description', { count: KEPT_BACKUP_COUNT })
            : t('backup.daily.next', { time: formatDateTime(nextDailyAtMs) })
        }
        isOn={nextDailyAtMs !== null}
        onChange={setDailyBackup}
      />
      {isSheetOpen && (
        <BottomSheet title={t('backup.location.title')} onDismiss={() => setIsSheetOpen(false)}>
          <ActionRow
            icon={directoryIcon}
            label={t('backup.location.directory')}
            description={t('backup.location.directoryHint')}
            onPress={() => changeLocation(chooseDirectoryLocation)}
          />
          <ActionRow
            icon={serverIcon}
            label={t('backup.location.webDav')}
            description={t('backup.location.webDavHint')}
            onPress={openWebDavForm}
          />
          {location && (
            <ActionRow
              icon={removeIcon}
              label={t('backup.location.remove')}
              description={t('backup.location.removeHint')}
              isDanger
              onPress={() => changeLocation(removeBackupLocation)}
            />
          )}
        </BottomSheet>
      )}
    </SettingsGroup>
  );
}
