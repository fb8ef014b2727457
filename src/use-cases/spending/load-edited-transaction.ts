import { findMessage } from '../../database/messages/get-messages';
import { getCorrections } from '../../database/spending/corrections';
import { getMessageEntries } from '../../database/spending/ledger';
import type { LedgerEntry } from '../../domain/ledger/ledger-entry';
import type { Message } from '../../domain/messages/message';
import type { Currency } from '../../domain/spending/parsed-transaction';
import type { Services } from '../../services/services';
import { getMainCurrency } from './get-main-currency';

export type EditedTransaction = {
  message: Message;
  /** Null when no transaction was found in `message`. */
  entry: LedgerEntry | null;
  /** The user gave a name and category to this transaction alone, not to its merchant. */
  hasOwnCategory: boolean;
  defaultCurrency: Currency;
};

/** Returns null when the message has been deleted. */
export async function loadEditedTransaction(
  services: Pick<Services, 'database' | 'telephony'>,
  messageId: number,
): Promise<EditedTransaction | null> {
  const { database } = services;
  const message = await findMessage(database, messageId);
  if (message === null) {
    return null;
  }
  const entries = await getMessageEntries(database, [messageId]);
  const correction = (await getCorrections(database, [messageId])).get(messageId);
  return {
    message,
    entry: entries.get(messageId) ?? null,
    hasOwnCategory: correction !== undefined && correction.category !== null,
    defaultCurrency: await getMainCurrency(services),
  };
}
