import { difference } from 'es-toolkit';

import type { RestoreResult } from '../../src/use-cases/restore/restore-backup';
import { BANK_ADDRESS, PERSON_ADDRESS } from '../messaging-steps';

export const PEOPLE_ADDRESSES = [PERSON_ADDRESS, '+919800000002'];
export const ADDRESSES = [...PEOPLE_ADDRESSES, BANK_ADDRESS];

type Expectation = 'required' | 'optional' | 'absent';

export type ModelMessage = {
  address: string;
  /** Occurs in no other body. */
  marker: string;
  body: string;
  /** Identifies the placeholder of an incoming MMS. */
  contentLocation?: string;
  amountMinor: number;
  /** 'optional' after an interrupted send or restore, whose outcome the user was not told. */
  presence: Expectation;
  isDeleteAttempted?: boolean;
  isDeleted?: boolean;
  /** A restore may bring it back after a delete. */
  isInBackup?: boolean;
  /** A restore of it has completed since the last attempt to delete it. */
  isRestored?: boolean;
  /** 'optional' once the user has read the message. */
  notification: Expectation;
  maxSendCount: number;
  /** The SIM that an outgoing message must use. */
  subId?: number;
};

/** What the user may expect of the inbox, whatever faults occurred. */
export class InboxModel {
  readonly messages: ModelMessage[] = [];
  /** The messages in the backups of the user's previous phones. */
  readonly previousMessages: Record<'xml' | 'zip', ModelMessage[]> = { xml: [], zip: [] };
  private readonly deleteAttempts: ModelMessage[] = [];

  addMessage(address: string, fields: Partial<ModelMessage> = {}) {
    const number = 100 + this.messages.length;
    const isBankAlert = address === BANK_ADDRESS;
    const marker = isBankAlert ? `${number}.00` : `note${number}`;
    const message: ModelMessage = {
      address,
      marker,
      body: isBankAlert
        ? `Your A/c debited INR ${marker} at FreshMart`
        : `See you later, ${marker}`,
      amountMinor: isBankAlert ? number * 100 : 0,
      presence: 'required',
      notification: 'absent',
      maxSendCount: 0,
      ...fields,
    };
    this.messages.push(message);
    return message;
  }

  recordDeleteAttempt(message: ModelMessage) {
    message.isDeleteAttempted = true;
    message.isRestored = false;
    this.deleteAttempts.push(message);
  }

  /** Runs `restore`, after whose success `messages` must exist unless they were deleted meanwhile. */
  async recordRestore(messages: ModelMessage[], restore: () => Promise<RestoreResult>) {
    const earlierAttemptCount = this.deleteAttempts.length;
    messages.forEach((message) => (message.isInBackup = true));
    const { failure } = await restore();
    if (failure !== null) {
      throw new Error(`The restore failed: failure=${failure}`);
    }
    for (const message of difference(messages, this.deleteAttempts.slice(earlierAttemptCount))) {
      message.isRestored = true;
    }
  }

  findMessage(body: string) {
    return this.messages.find((message) => message.body === body);
  }

  recordRead(address: string) {
    for (const message of this.messages) {
      if (message.address === address && message.notification === 'required') {
        message.notification = 'optional';
      }
    }
  }
}
