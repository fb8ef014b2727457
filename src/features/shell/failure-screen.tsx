import type { ReactNode } from 'react';

import { getLanguage, i18n } from '../../i18n/i18n';
import { ErrorState } from '../../ui/error-state';
import { Screen } from '../../ui/screen';
import { AppWindow } from './app-window';

/** Reads no setting, because the database may be the cause of the failure. */
export function FailureScreen({ retry }: { retry: () => void }): ReactNode {
  return (
    <AppWindow themeSetting="system" language={getLanguage()}>
      <Screen title={i18n.t('common.appName')} navigation={null}>
        <ErrorState message={i18n.t('common.startFailed')} onRetry={retry} />
      </Screen>
    </AppWindow>
  );
}
