import type { NewSystemMessage, SystemMessage } from '../domain/messages/system-message';

/** The rows of one table (SMS or MMS) whose ids share `floor(id / rangeSize)`. */
export type MessageRange = {
  /** `<sms|mms>:<first row id>:<last row id>` */
  rangeKey: string;
  messageCount: number;
  newestDateMs: number;
  /** Changes when a row is added or removed, or its date, box, read flag or status changes. */
  checksum: string;
};

export type SendState = Pick<SystemMessage, 'box' | 'deliveryStatus' | 'mmsMessageId'>;

/**
 * Android's message store. Reads reject without the SMS permission, and writes reject without the
 * SMS role. A write ignores a `systemId` that matches no row.
 */
export type MessageStore = {
  /** Lists the non-empty ranges, in no particular order, without reading any body. */
  listRanges(smsRangeSize: number, mmsRangeSize: number): Promise<MessageRange[]>;
  listMessages(rangeKey: string): Promise<SystemMessage[]>;
  /** Lists the SMS with exactly `dateMs` and the MMS of the same second. */
  listMessagesAt(dateMs: number): Promise<SystemMessage[]>;
  /**
   * Copies the attachments into the store and resolves to the stored rows, in the same order. An
   * MMS whose insert was interrupted is never listed.
   */
  insertMessages(messages: NewSystemMessage[]): Promise<SystemMessage[]>;
  setSendState(systemId: string, state: SendState): Promise<void>;
  setRead(systemIds: string[], isRead: boolean): Promise<void>;
  deleteMessages(systemIds: string[]): Promise<void>;
};
