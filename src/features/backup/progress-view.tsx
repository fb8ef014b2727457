import { useKeepAwake } from 'expo-keep-awake';
import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPercent } from '../../i18n/format-number';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import type { IconSource } from '../../ui/icon';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { StatusView } from './status-view';
import type { TaskProgress } from './use-backup-task';

type Props = { icon: IconSource; progress: TaskProgress; onCancel: () => void };

/** Back asks before it cancels the operation. */
export function ProgressView({ icon, progress, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  const [state, setState] = useState<'running' | 'confirming' | 'cancelling'>('running');
  usePreventRemove(state !== 'cancelling', () => setState('confirming'));
  // Android suspends the CPU after the screen timeout, which would stall the operation.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const title = t(`backup.steps.${progress.step}`);

  function cancelOperation(): void {
    setState('cancelling');
    onCancel();
  }

  return (
    <StatusView
      icon={icon}
      title={title}
      message={t('backup.progress.hint')}
      secondaryAction={{
        label: t('common.cancel'),
        isBusy: state === 'cancelling',
        onPress: cancelOperation,
      }}
    >
      <ProgressBar fraction={progress.fraction} accessibilityLabel={title} />
      <Text weight="medium" color="onSurfaceVariant" isCentered>
        {formatPercent(progress.fraction)}
      </Text>
      {state === 'confirming' && (
        <ConfirmDialog
          title={t('backup.progress.stopTitle')}
          confirmLabel={t('backup.progress.stop')}
          cancelLabel={t('backup.progress.keepGoing')}
          isDanger
          onConfirm={cancelOperation}
          onDismiss={() => setState('running')}
        />
      )}
    </StatusView>
  );
}
