import type { Attachment } from '../domain/messages/attachment';

type ExportedFile = { uri: string; contentType: string; fileName: string };

/** Android's document picker and share sheet. */
export type Documents = {
  /** Resolves to the chosen document's `content:` URI, not a copy, or to null when cancelled. */
  pickDocument(contentTypes: string[]): Promise<Attachment | null>;
  /** Copies `file` to a location that the user chooses. */
  saveDocument(file: ExportedFile): Promise<'saved' | 'cancelled'>;
  /** `uri` must be a `file:` URI. The receiving app sees its last path segment as the name. */
  shareFile(uri: string, contentType: string): Promise<void>;
};
