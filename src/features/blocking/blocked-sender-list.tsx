import blockIcon from '@iconify-icons/material-symbols/block-outline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BlockedSender } from '../../database/blocked-senders';
import { formatDate } from '../../i18n/format-date';
import { getThreadTitle } from '../../i18n/thread-title';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon-tile';
import { RowText } from '../../ui/row-text';
import { useToast } from '../../ui/toast';
import { restoreBlock, unblockSender } from '../../use-cases/blocking/unblock-sender';
import { useServices } from '../data/services-context';
import { useActionRunner } from '../data/use-action-runner';
import { BlockList } from './block-list';

export function BlockedSenderList({ senders }: { senders: BlockedSender[] }): ReactNode {
  const { t } = useTranslation();
  if (senders.length === 0) {
    return (
      <EmptyState
        icon={blockIcon}
        title={t('blocking.senders.emptyTitle')}
        message={t('blocking.senders.emptyMessage')}
      />
    );
  }
  return (
    <BlockList
      items={senders}
      note={t('blocking.senders.note')}
      getKey={({ senderKey }) => senderKey}
      renderRowContent={(sender) => <SenderRowContent sender={sender} />}
    />
  );
}

function SenderRowContent({ sender }: { sender: BlockedSender }): ReactNode {
  const { senderKey, participants, rules } = sender;
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const runAction = useActionRunner();
  const name = getThreadTitle({ name: null, participants });

  const details: string[] = rules.map(({ scope }) => t(`blocking.senders.scopes.${scope}`));
  const reportTimesMs = rules.flatMap(({ reportedAtMs }) => reportedAtMs ?? []);
  if (reportTimesMs.length > 0) {
    const date = formatDate(Math.max(...reportTimesMs), services.clock.getTimeMs());
    details.push(t('blocking.senders.reported', { date }));
  }

  async function removeBlock(): Promise<void> {
    const snapshot = await unblockSender(services, senderKey);
    showToast(t('blocking.unblocked', { name }), {
      label: t('common.undo'),
      onPress: () => runAction(() => restoreBlock(services, snapshot)),
    });
  }

  return (
    <>
      <IconTile icon={blockIcon} tone="error" shape="circle" />
      <RowText label={name} description={details.join(' · ')} weight="medium" />
      <Button
        variant="text"
        label={t('blocking.unblock')}
        accessibilityLabel={t('blocking.unblockName', { name })}
        onPress={() => runAction(removeBlock)}
      />
    </>
  );
}
