import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Thread } from '../../domain/threads/thread';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { getDirectionStyle } from '../../ui/get-direction-style';
import { Text } from '../../ui/text';
import { deleteMessages } from '../../use-cases/threads/delete-messages';
import { useServices } from '../data/services-context';
import { DeleteDialog } from '../thread-actions/delete-dialog';
import { MessageActionsSheet, type MessageSheetStep } from './message-actions-sheet';
import { MessageDetailsSheet } from './message-details-sheet';
import type { ThreadMessage } from './use-thread-messages';

type Props = { thread: Thread; message: ThreadMessage; onDismiss: () => void };

export function MessageSheet(props: Props): ReactNode {
  const { message, onDismiss } = props;
  const { t } = useTranslation();
  const services = useServices();
  const [step, setStep] = useState<MessageSheetStep>('actions');

  switch (step) {
    case 'actions':
      return <MessageActionsSheet {...props} onSelectStep={setStep} />;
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
          <Card>
            <Text selectable style={getDirectionStyle(message.body)}>
              {message.body}
            </Text>
          </Card>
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
