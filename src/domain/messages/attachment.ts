export type Attachment = {
  /** A `content:` URI of the system store, or a `file:` URI until the message is stored there. */
  uri: string;
  contentType: string;
  /** For display only. It comes from the sender, so it must never become part of a path. */
  fileName: string | null;
  sizeBytes: number;
};

export type AttachmentKind = 'image' | 'video' | 'audio' | 'contact' | 'file';

export function getAttachmentKind({
  contentType,
}: Pick<Attachment, 'contentType'>): AttachmentKind {
  const [type, subtype] = contentType.toLowerCase().split('/');
  if (type === 'image' || type === 'video' || type === 'audio') {
    return type;
  }
  return subtype?.includes('vcard') ? 'contact' : 'file';
}
