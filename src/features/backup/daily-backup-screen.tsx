import nightIcon from '@iconify-icons/material-symbols/bedtime-rounded';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocationName } from '../../domain/backup/backup-state';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { enableDailyBackup } from '../../use-cases/backup/configure-daily-backup';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { FormIntro } from './form-intro';
import { PasswordForm } from './password-form';
import { useBackupState } from './use-backup-state';

export function DailyBackupScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const location = useBackupState().data?.location;
  const enableMutation = useAction(async (password: string | null) => {
    await enableDailyBackup(services, password);
    navigateBack();
  });

  if (location === null) {
    return <Redirect href="/backup" />;
  }
  return (
    <Screen title={t('backup.daily.title')} isScrollable>
      <PasswordForm
        submitLabel={t('backup.daily.turnOn')}
        isBusy={enableMutation.isPending}
        onSubmit={enableMutation.mutate}
      >
        {location && (
          <FormIntro
            icon={nightIcon}
            message={t('backup.daily.intro', { name: getLocationName(location) })}
          />
        )}
      </PasswordForm>
    </Screen>
  );
}
