import smsIcon from '@iconify-icons/material-symbols/sms-outline-rounded';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTime, formatMonthAndYear } from '../../i18n/format-date';
import { i18n } from '../../i18n/i18n';
import { Banner } from '../../ui/banner';
import type { BackupSummary } from '../../use-cases/restore/validate-backup';
import { useAccessActions } from '../data/use-access-actions';
import { useDeviceAccess } from '../data/use-device-access';
import { FactCard } from './fact-card';
import { RESTORE_ICONS, type RestoreKind } from './restore-kind';
import { StatusView } from './status-view';

type Props = {
  kind: RestoreKind;
  summary: BackupSummary;
  onConfirm: () => void;
  onChooseAnother: () => void;
};

export function BackupPreview({ kind, summary, onConfirm, onChooseAnother }: Props): ReactNode {
  const { t } = useTranslation();
  const { isDefaultSmsApp } = useDeviceAccess();
  const { requestRole } = useAccessActions();
  const chooseAnotherAction = {
    label: t('backup.restore.chooseAnother'),
    onPress: onChooseAnother,
  };
  const { createdAtMs, messageCount, threadCount } = summary;

  if (kind === 'import' && messageCount + threadCount + summary.unusableCount === 0) {
    return (
      <StatusView
        icon={RESTORE_ICONS[kind]}
        title={t('backup.import.empty')}
        message={t('backup.import.emptyHint')}
        action={chooseAnotherAction}
      />
    );
  }
  return (
    <StatusView
      icon={RESTORE_ICONS[kind]}
      title={t(`backup.${kind}.previewTitle`)}
      message={t('backup.restore.previewMessage')}
      action={
        isDefaultSmsApp
          ? { label: t(`backup.${kind}.start`), onPress: onConfirm }
          : { label: t('backup.restore.setDefault'), onPress: requestRole }
      }
      secondaryAction={chooseAnotherAction}
    >
      <FactCard
        facts={[
          {
            label: t('backup.summary.created'),
            value: createdAtMs === null ? null : formatDateTime(createdAtMs),
          },
          { label: t('backup.summary.messages'), value: messageCount },
          {
            label: t('backup.summary.period'),
            value: messageCount > 0 ? formatPeriod(summary) : null,
          },
          // Another app's file has a thread record only for each draft.
          {
            label: t(kind === 'import' ? 'backup.summary.drafts' : 'backup.summary.threads'),
            value: threadCount || null,
          },
          { label: t('backup.summary.attachments'), value: summary.attachmentCount || null },
          {
            label: t('backup.summary.missingAttachments'),
            value: summary.missingAttachmentCount || null,
          },
          { label: t('backup.summary.schedules'), value: summary.scheduleCount || null },
          { label: t('backup.summary.rules'), value: summary.ruleCount || null },
          { label: t('backup.summary.unusable'), value: summary.unusableCount || null },
        ]}
      />
      {!isDefaultSmsApp && <Banner icon={smsIcon} title={t('backup.restore.needsRole')} />}
    </StatusView>
  );
}

function formatPeriod({ oldestDateMs, newestDateMs }: BackupSummary): string {
  const first = formatMonthAndYear(oldestDateMs);
  const last = formatMonthAndYear(newestDateMs);
  return first === last ? first : i18n.t('backup.summary.periodRange', { first, last });
}
