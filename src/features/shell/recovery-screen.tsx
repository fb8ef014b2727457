import repairIcon from '@iconify-icons/material-symbols/build-rounded';
import { useState, type ReactNode } from 'react';

import { getLanguage, i18n } from '../../i18n/i18n';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { EmptyState } from '../../ui/empty-state';
import { LoadingState } from '../../ui/loading-state';
import { OverlayHost } from '../../ui/overlay-host';
import { Screen } from '../../ui/screen';
import { AppWindow } from './app-window';

type Props = { hasRebuildFailed: boolean; onRetry: () => void; onRebuild: () => void };

/** Replaces the app when its database cannot be opened or migrated. */
export function RecoveryScreen({ hasRebuildFailed, onRetry, onRebuild }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <AppWindow themeSetting="system" language={getLanguage()}>
      <OverlayHost>
        <Screen title={i18n.t('common.appName')} navigation={null}>
          <EmptyState
            icon={repairIcon}
            tone={hasRebuildFailed ? 'error' : 'warning'}
            title={i18n.t('recovery.title')}
            message={i18n.t(hasRebuildFailed ? 'recovery.rebuildFailed' : 'recovery.message')}
            action={{ label: i18n.t('common.retry'), onPress: onRetry }}
            secondaryAction={{
              label: i18n.t('recovery.rebuild'),
              onPress: () => setIsConfirming(true),
            }}
          />
        </Screen>
        {isConfirming && (
          <ConfirmDialog
            title={i18n.t('recovery.confirm.title')}
            message={i18n.t('recovery.confirm.message')}
            confirmLabel={i18n.t('recovery.confirm.action')}
            isDanger
            onConfirm={onRebuild}
            onDismiss={() => setIsConfirming(false)}
          />
        )}
      </OverlayHost>
    </AppWindow>
  );
}

export function RecoveryProgressScreen(): ReactNode {
  return (
    <AppWindow themeSetting="system" language={getLanguage()}>
      <Screen title={i18n.t('common.appName')} navigation={null}>
        <LoadingState />
      </Screen>
    </AppWindow>
  );
}
