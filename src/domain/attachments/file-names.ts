import { getAttachmentKind, type Attachment } from '../messages/attachment';

const OFFICE_PREFIX = 'application/vnd.openxmlformats-officedocument';

const EXTENSIONS = new Map([
  ['application/msword', '.doc'],
  ['application/pdf', '.pdf'],
  [`${OFFICE_PREFIX}.presentationml.presentation`, '.pptx'],
  [`${OFFICE_PREFIX}.spreadsheetml.sheet`, '.xlsx'],
  [`${OFFICE_PREFIX}.wordprocessingml.document`, '.docx'],
  ['application/zip', '.zip'],
  ['audio/aac', '.aac'],
  ['audio/amr', '.amr'],
  ['audio/mp4', '.m4a'],
  ['audio/mpeg', '.mp3'],
  ['audio/ogg', '.ogg'],
  ['audio/wav', '.wav'],
  ['image/gif', '.gif'],
  ['image/heic', '.heic'],
  ['image/jpeg', '.jpg'],
  ['image/jpg', '.jpg'],
  ['image/png', '.png'],
  ['image/webp', '.webp'],
  ['text/calendar', '.ics'],
  ['text/csv', '.csv'],
  ['text/plain', '.txt'],
  ['text/vcard', '.vcf'],
  ['text/x-vcard', '.vcf'],
  ['video/3gpp', '.3gp'],
  ['video/mp4', '.mp4'],
  ['video/quicktime', '.mov'],
  ['video/webm', '.webm'],
]);

const MAX_NAME_LENGTH = 80;
/** Control characters, and the direction marks that can disguise an extension. */
const HIDDEN_CHARACTERS = /[\u0000-\u001f\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Includes the dot. Empty for an unknown `contentType`. */
export function getFileExtension(contentType: string): string {
  return EXTENSIONS.get(contentType.toLowerCase()) ?? '';
}

/** Null unless the extension of `fileName` is that of an image, a video, audio or a contact card. */
export function findMediaContentType(fileName: string): string | null {
  const [contentType] =
    [...EXTENSIONS].find(([, extension]) => fileName.toLowerCase().endsWith(extension)) ?? [];
  return contentType && getAttachmentKind({ contentType }) !== 'file' ? contentType : null;
}

export function getDefaultFileName(contentType: string): string {
  return getAttachmentKind({ contentType }) + getFileExtension(contentType);
}

/** The name on a file card, which is also the suggestion in Android's "Save as" dialog. */
export function getDisplayName({
  contentType,
  fileName,
}: Pick<Attachment, 'contentType' | 'fileName'>): string {
  const baseName = fileName?.split(/[/\\]/).at(-1) ?? '';
  const name = baseName
    .replace(HIDDEN_CHARACTERS, '')
    .slice(-MAX_NAME_LENGTH)
    .replace(/^[.\s]+/, '');
  return name || getDefaultFileName(contentType);
}
