import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Thread } from '../../domain/threads/thread';
import { getThreadTitle } from '../../i18n/thread-title';
import { useToast } from '../../ui/toast';
import { prepareSpamReport } from '../../use-cases/blocking/prepare-spam-report';
import { unblockThread } from '../../use-cases/blocking/unblock-sender';
import { shouldOfferRuleExtent } from '../../use-cases/threads/should-offer-rule-extent';
import { useServices } from '../data/services-context';
import { useActionRunner } from '../data/use-action-runner';
import { BlockDialog, type BlockProposal } from './block-dialog';

export type BlockActions = {
  /** Opens the confirmation, which also offers the carrier's report. */
  blockThread(thread: Thread): void;
  unblockThread(thread: Thread): void;
};

type BlockFlow = { actions: BlockActions; dialog: ReactNode };

type Callbacks = {
  onBlocked?: (threadId: number) => void;
  onUnblocked?: (threadId: number) => void;
};

export function useBlockFlow({ onBlocked, onUnblocked }: Callbacks): BlockFlow {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const runAction = useActionRunner();
  const [proposal, setProposal] = useState<BlockProposal | null>(null);

  const actions = useMemo<BlockActions>(
    () => ({
      blockThread: (thread) =>
        runAction(async () => {
          const offersExtent = await shouldOfferRuleExtent(services, thread);
          const report = await prepareSpamReport(services, thread.id);
          setProposal({ thread, offersExtent, report });
        }),
      unblockThread: (thread) =>
        runAction(async () => {
          const threadId = await unblockThread(services, thread);
          showToast(t('blocking.unblocked', { name: getThreadTitle(thread) }));
          onUnblocked?.(threadId);
        }),
    }),
    [onUnblocked, runAction, services, showToast, t],
  );

  const dialog = proposal && (
    <BlockDialog proposal={proposal} onBlocked={onBlocked} onDismiss={() => setProposal(null)} />
  );
  return { actions, dialog };
}
