import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getLanguage, i18n } from '../../i18n/i18n';
import { ErrorState } from '../../ui/error-state';
import { Screen } from '../../ui/screen';
import { AppWindow } from './app-window';

/** The routes' error boundary. It reads no setting, because the database may have failed. */
export function FailureScreen({ retry }: { retry: () => void }): ReactNode {
  const { reset: resetQueryErrors } = useQueryErrorResetBoundary();

  function retryRendering(): void {
    resetQueryErrors();
    retry();
  }

  return (
    <AppWindow themeSetting="system" language={getLanguage()}>
      <Screen title={i18n.t('common.appName')} navigation={null}>
        <ErrorState message={i18n.t('common.startFailed')} onRetry={retryRendering} />
      </Screen>
    </AppWindow>
  );
}
