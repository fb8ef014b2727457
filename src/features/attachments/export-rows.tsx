import type { ReactNode } from 'react';

import { getDisplayName } from '../../domain/attachments/file-names';
import { getAttachmentKind, type Attachment } from '../../domain/messages/attachment';
import { ActionRow } from '../../ui/action-row';
import { useExportActions } from './use-export-actions';

type Props = { attachments: Attachment[]; onDismiss: () => void };

/** Save and Share for a message's sheet. Of several attachments only audio has no view with them. */
export function ExportRows({ attachments, onDismiss }: Props): ReactNode {
  const isSingle = attachments.length === 1;
  return attachments
    .filter((attachment) => isSingle || getAttachmentKind(attachment) === 'audio')
    .map((attachment) => (
      <AttachmentRows
        key={attachment.uri}
        attachment={attachment}
        description={isSingle ? undefined : getDisplayName(attachment)}
        onDismiss={onDismiss}
      />
    ));
}

type RowsProps = { attachment: Attachment; description?: string; onDismiss: () => void };

function AttachmentRows({ attachment, description, onDismiss }: RowsProps): ReactNode {
  const actions = useExportActions(attachment, onDismiss);
  return (
    <>
      <ActionRow {...actions.save} description={description} />
      <ActionRow {...actions.share} description={description} />
    </>
  );
}
