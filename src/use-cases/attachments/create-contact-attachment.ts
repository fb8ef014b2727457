import { formatVcard, VCARD_CONTENT_TYPE } from '../../domain/attachments/vcard';
import type { Attachment } from '../../domain/messages/attachment';
import type { Participant } from '../../domain/threads/thread';
import type { Services } from '../../services/services';
import { createAttachmentUri } from './attachment-files';

/** The card holds the name and the selected number only. */
export async function createContactAttachment(
  services: Pick<Services, 'clock' | 'files'>,
  { contact, senderKey }: Participant,
): Promise<Attachment> {
  const name = contact?.name ?? senderKey;
  const bytes = new TextEncoder().encode(formatVcard(name, senderKey));
  const uri = createAttachmentUri(services, VCARD_CONTENT_TYPE);
  await services.files.writeBytes(uri, bytes);
  return { uri, contentType: VCARD_CONTENT_TYPE, fileName: `${name}.vcf`, sizeBytes: bytes.length };
}
