import copyIcon from '@iconify-icons/material-symbols/content-copy-outline-rounded';
import deleteIcon from '@iconify-icons/material-symbols/delete-outline-rounded';
import forwardIcon from '@iconify-icons/material-symbols/forward-rounded';
import infoIcon from '@iconify-icons/material-symbols/info-outline-rounded';
import selectIcon from '@iconify-icons/material-symbols/match-word-rounded';
import starIcon from '@iconify-icons/material-symbols/star-outline-rounded';
import unstarIcon from '@iconify-icons/material-symbols/star-rounded';
import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toFlag } from '../../database/flag';
import { updateMessages } from '../../database/messages/update-messages';
import { isSpam } from '../../domain/messages/message-sorting';
import type { Thread } from '../../domain/threads/thread';
import { formatDateTime } from '../../i18n/format-date';
import { ActionRow } from '../../ui/action-row';
import { BottomSheet } from '../../ui/bottom-sheet';
import { CATEGORY_ICONS } from '../../ui/category-icons';
import { ExportRows } from '../attachments/export-rows';
import { pendingComposeAtom } from '../composer/pending-compose';
import { useServices } from '../data/services-context';
import { useActionRunner } from '../data/use-action-runner';
import { useCopyText } from '../data/use-copy-text';
import { openTransactionEditor } from '../spending/spending-routes';
import { ContentPreview } from './content-preview';
import type { ThreadMessage } from './use-thread-messages';

export type MessageSheetStep = 'actions' | 'selectText' | 'details' | 'delete';

type Props = {
  thread: Thread;
  message: ThreadMessage;
  onSelectStep: (step: MessageSheetStep) => void;
  onDismiss: () => void;
};

export function MessageActionsSheet({
  thread,
  message,
  onDismiss,
  onSelectStep,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const copyText = useCopyText();
  const runAction = useActionRunner();
  const setPendingCompose = useSetAtom(pendingComposeAtom);
  const { id, body, attachments, entry, isStarred } = message;
  const canBeTransaction =
    message.senderKey !== null &&
    message.senderContact === null &&
    /\d/.test(body) &&
    !isSpam(thread, message);

  function copyBody(): void {
    onDismiss();
    copyText(body);
  }

  function toggleStar(): void {
    onDismiss();
    runAction(() => updateMessages(database, [id], { isStarred: toFlag(!isStarred) }));
  }

  function forwardMessage(): void {
    onDismiss();
    setPendingCompose({ body, attachments });
    router.push('/new');
  }

  function openTransaction(): void {
    onDismiss();
    openTransactionEditor(id);
  }

  return (
    <BottomSheet accessibilityLabel={t('thread.sheet.title')} onDismiss={onDismiss}>
      <ContentPreview content={message} caption={formatDateTime(message.dateMs)} />
      {body !== '' && (
        <>
          <ActionRow icon={copyIcon} label={t('common.copy')} onPress={copyBody} />
          <ActionRow
            icon={selectIcon}
            label={t('thread.sheet.selectText')}
            onPress={() => onSelectStep('selectText')}
          />
        </>
      )}
      <ActionRow
        icon={isStarred ? unstarIcon : starIcon}
        label={isStarred ? t('thread.sheet.unstar') : t('thread.sheet.star')}
        onPress={toggleStar}
      />
      {message.download === null && (
        <ActionRow icon={forwardIcon} label={t('thread.sheet.forward')} onPress={forwardMessage} />
      )}
      {!isSpam(thread, message) && <ExportRows attachments={attachments} onDismiss={onDismiss} />}
      {(entry !== null || canBeTransaction) && (
        <ActionRow
          icon={CATEGORY_ICONS.transactions.outlined}
          label={entry ? t('thread.sheet.editTransaction') : t('thread.sheet.addTransaction')}
          onPress={openTransaction}
        />
      )}
      <ActionRow
        icon={infoIcon}
        label={t('thread.sheet.details')}
        onPress={() => onSelectStep('details')}
      />
      <ActionRow
        icon={deleteIcon}
        label={t('common.delete')}
        isDanger
        onPress={() => onSelectStep('delete')}
      />
    </BottomSheet>
  );
}
