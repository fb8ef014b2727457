import copyIcon from '@iconify-icons/material-symbols/content-copy-outline-rounded';
import deleteIcon from '@iconify-icons/material-symbols/delete-outline-rounded';
import forwardIcon from '@iconify-icons/material-symbols/forward-rounded';
import infoIcon from '@iconify-icons/material-symbols/info-outline-rounded';
import selectIcon from '@iconify-icons/material-symbols/match-word-rounded';
import starIcon from '@iconify-icons/material-symbols/star-outline-rounded';
import unstarIcon from '@iconify-icons/material-symbols/star-rounded';
import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toFlag } from '../../database/flag';
import { updateMessages } from '../../database/messages/update-messages';
import { isSpam } from '../../domain/messages/message-sorting';
import type { Thread } from '../../domain/threads/thread';
import { formatDateTime } from '../../i18n/format-date';
import { ActionRow } from '../../ui/action-row';
import { BottomSheet } from '../../ui/bottom-sheet';
import { Button } from '../../ui/button';
import { CATEGORY_ICONS } from '../../ui/category-icons';
import { Dialog } from '../../ui/dialog';
import { getDirectionStyle } from '../../ui/get-direction-style';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { deleteMessages } from '../../use-cases/threads/delete-messages';
import { ExportRows } from '../attachments/export-rows';
import { pendingComposeAtom } from '../composer/pending-compose';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { DeleteDialog } from '../thread-actions/delete-dialog';
import { ContentPreview } from './content-preview';
import { MessageDetailsSheet } from './message-details-sheet';
import type { ThreadMessage } from './use-thread-messages';

type Props = { thread: Thread; message: ThreadMessage; onDismiss: () => void };

type Step = 'actions' | 'selectText' | 'details' | 'delete';

export function MessageSheet(props: Props): ReactNode {
  const { message, onDismiss } = props;
  const { t } = useTranslation();
  const services = useServices();
  const [step, setStep] = useState<Step>('actions');

  switch (step) {
    case 'actions':
      return <ActionsSheet {...props} onSelectStep={setStep} />;
    case 'details':
      return <MessageDetailsSheet {...props} />;
    case 'selectText':
      return (
        <Dialog
          title={t('thread.sheet.selectText')}
          message={t('thread.sheet.selectTextHint')}
          actions={<Button variant="text" label={t('common.done')} onPress={onDismiss} />}
          onDismiss={onDismiss}
        >
          <Text selectable style={getDirectionStyle(message.body)}>
            {message.body}
          </Text>
        </Dialog>
      );
    case 'delete':
      return (
        <DeleteDialog
          title={t('thread.sheet.deleteTitle')}
          message={t('thread.sheet.deleteMessage')}
          hasTransactions={message.entry !== null}
          onDelete={() => deleteMessages(services, [message.id])}
          onDismiss={onDismiss}
        />
      );
  }
}

function ActionsSheet({
  thread,
  message,
  onDismiss,
  onSelectStep,
}: Props & { onSelectStep: (step: Step) => void }): ReactNode {
  const { t } = useTranslation();
  const { clipboard, database } = useServices();
  const showToast = useToast();
  const setPendingCompose = useSetAtom(pendingComposeAtom);
  const { id, body, attachments, entry, isStarred } = message;
  const canBeTransaction =
    message.senderKey !== null &&
    message.senderContact === null &&
    /\d/.test(body) &&
    !isSpam(thread, message);

  const copyAction = useAction(async () => {
    onDismiss();
    await clipboard.copyText(body);
    showToast(t('common.copied'));
  });
  const starAction = useAction(() => {
    onDismiss();
    return updateMessages(database, [id], { isStarred: toFlag(!isStarred) });
  });

  function forwardMessage(): void {
    onDismiss();
    setPendingCompose({ body, attachments });
    router.push('/new');
  }

  function openTransaction(): void {
    onDismiss();
    router.push(`/spending/transaction/${id}`);
  }

  return (
    <BottomSheet accessibilityLabel={t('thread.sheet.title')} onDismiss={onDismiss}>
      <ContentPreview content={message} caption={formatDateTime(message.dateMs)} />
      {body !== '' && (
        <>
          <ActionRow icon={copyIcon} label={t('common.copy')} onPress={copyAction.mutate} />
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
        onPress={starAction.mutate}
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
