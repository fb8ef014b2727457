import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpamReport } from '../../domain/blocking/spam-report';
import { isSilentCategory } from '../../domain/threads/inbox-tabs';
import type { Thread } from '../../domain/threads/thread';
import { getThreadTitle } from '../../i18n/thread-title';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { blockThread } from '../../use-cases/blocking/block-thread';
import type { RuleExtent } from '../../use-cases/threads/apply-sender-rule';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { useDeviceAccess } from '../data/use-device-access';
import { ExtentChoice } from './extent-choice';
import { ReportChoice } from './report-choice';

export type BlockProposal = { thread: Thread; offersExtent: boolean; report: SpamReport | null };

type Props = {
  proposal: BlockProposal;
  onBlocked?: (threadId: number) => void;
  /** Also called before `onBlocked`. */
  onDismiss: () => void;
};

export function BlockDialog({ proposal, onBlocked, onDismiss }: Props): ReactNode {
  const { thread, offersExtent } = proposal;
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const { isDefaultSmsApp } = useDeviceAccess();
  const [extent, setExtent] = useState<RuleExtent>(
    offersExtent ? 'similarMessages' : 'allMessages',
  );
  const [report, setReport] = useState(isDefaultSmsApp ? proposal.report : null);
  const [isReporting, setIsReporting] = useState(
    report !== null && isSilentCategory(thread.category),
  );
  const name = getThreadTitle(thread);

  const blockMutation = useAction(async () => {
    const options = { extent, report: isReporting ? report : null };
    const threadId = await blockThread(services, thread.id, options);
    showToast(t(isReporting ? 'blocking.blockedAndReported' : 'blocking.blocked', { name }));
    onDismiss();
    onBlocked?.(threadId);
  });

  return (
    <ConfirmDialog
      title={t('blocking.dialog.title', { name })}
      message={t('blocking.dialog.message')}
      confirmLabel={t(isReporting ? 'blocking.dialog.blockAndReport' : 'blocking.dialog.block')}
      isDanger
      isBusy={blockMutation.isPending}
      isConfirmDisabled={isReporting && report?.body.trim() === ''}
      onConfirm={blockMutation.mutate}
      onDismiss={onDismiss}
    >
      {offersExtent && <ExtentChoice thread={thread} extent={extent} onChange={setExtent} />}
      {report === null ? (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t(isDefaultSmsApp ? 'blocking.report.unavailable' : 'blocking.report.needsRole')}
        </Text>
      ) : (
        <ReportChoice
          report={report}
          isChecked={isReporting}
          onToggle={() => setIsReporting(!isReporting)}
          onChangeBody={(body) => setReport({ ...report, body })}
        />
      )}
    </ConfirmDialog>
  );
}
