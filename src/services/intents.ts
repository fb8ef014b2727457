import type { Attachment } from '../domain/messages/attachment';
import type { Unsubscribe } from './unsubscribe';

/** An `sms:` link or a share from another app. */
export type ComposeIntent = {
  /** The unparsed `sms:`, `smsto:`, `mms:` or `mmsto:` URI. */
  uri: string | null;
  /** The `address` extra. */
  address: string | null;
  text: string | null;
  /** Copies in the app's cache directory, because a share's permission is temporary. */
  attachments: Attachment[];
  /** Shared files that were unreadable, private to this app, over 200 MB or beyond the tenth. */
  refusedFileCount: number;
};

/** Requests from and to other apps. */
export type Intents = {
  /** Resolves to the pending intent once, and to null afterwards. */
  takeComposeIntent(): Promise<ComposeIntent | null>;
  subscribe(onComposeIntent: () => void): Unsubscribe;
  /** Opens a web, `tel:`, `mailto:` or `geo:` URL in its app. */
  openUrl(url: string): Promise<void>;
};
