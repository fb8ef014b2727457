import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLocationName } from '../../domain/backup/backup-state';
import { Card } from '../../ui/card';
import { RadioRow } from '../../ui/choice-rows';
import { GroupTitle } from '../../ui/group-title';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import {
  runBackup,
  type BackupDestination,
  type BackupResult,
} from '../../use-cases/backup/run-backup';
import { useServices } from '../data/services-context';
import { BackupRunView } from './backup-run-view';
import { PasswordForm } from './password-form';
import { useBackupState } from './use-backup-state';
import { useBackupTask } from './use-backup-task';

export function CreateBackupScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const location = useBackupState().data?.location;
  const runner = useBackupTask<BackupResult>();
  const [chosenDestination, setChosenDestination] = useState<BackupDestination>();
  const destination = chosenDestination ?? (location ? 'location' : 'document');

  function renderOption(value: BackupDestination, label: string, description: string): ReactNode {
    return (
      <RadioRow
        label={label}
        description={description}
        isChecked={destination === value}
        onPress={() => setChosenDestination(value)}
      />
    );
  }

  function startBackup(password: string | null): void {
    runner.startTask((task) => runBackup(services, { destination, password }, task));
  }

  return (
    <Screen title={t('backup.create.title')} isScrollable>
      {runner.isIdle ? (
        <PasswordForm submitLabel={t('backup.create.start')} onSubmit={startBackup}>
          <Card>
            <GroupTitle title={t('backup.create.destination')} />
            <View role="radiogroup" aria-label={t('backup.create.destination')}>
              {location &&
                renderOption('location', getLocationName(location), t('backup.location.title'))}
              {renderOption(
                'document',
                t('backup.create.document'),
                t('backup.create.documentHint'),
              )}
              {renderOption('share', t('backup.create.share'), t('backup.create.shareHint'))}
            </View>
          </Card>
        </PasswordForm>
      ) : (
        <BackupRunView runner={runner} onDone={navigateBack} />
      )}
    </Screen>
  );
}
