import sendIcon from '@iconify-icons/material-symbols/send-rounded';
import { useState, type ReactNode } from 'react';

import type { NotificationLabels } from '../../src/services/notifier';
import { IconButton } from '../../src/ui/icon-button';
import { TextField } from '../../src/ui/text-field';

type Props = { labels: NotificationLabels; onSend: (body: string) => void };

export function ReplyField({ labels, onSend }: Props): ReactNode {
  const [body, setBody] = useState('');

  function sendReply(): void {
    onSend(body);
    setBody('');
  }

  return (
    <TextField
      label={labels.reply}
      value={body}
      onChangeText={setBody}
      trailing={
        <IconButton
          icon={sendIcon}
          color="primary"
          label={labels.send}
          isDisabled={body.trim() === ''}
          onPress={sendReply}
        />
      }
    />
  );
}
