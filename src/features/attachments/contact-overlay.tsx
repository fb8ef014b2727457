import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '../../domain/messages/attachment';
import type { Participant } from '../../domain/threads/thread';
import { createContactAttachment } from '../../use-cases/attachments/create-contact-attachment';
import { useServices } from '../data/services-context';
import { useAction } from '../data/use-action';
import { RecipientPicker } from '../new-message/recipient-picker';
import { FullScreenOverlay } from './full-screen-overlay';

type Props = { onSelect: (contactCard: Attachment) => void; onDismiss: () => void };

export function ContactOverlay({ onSelect, onDismiss }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { mutate: selectContact } = useAction(async (participant: Participant) =>
    onSelect(await createContactAttachment(services, participant)),
  );
  return (
    <FullScreenOverlay title={t('attachments.contact.title')} onDismiss={onDismiss}>
      <RecipientPicker label={t('attachments.sources.contact')} onSelect={selectContact} />
    </FullScreenOverlay>
  );
}
