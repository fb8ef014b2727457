import type { SenderRule } from '../domain/threads/sender-rule';
import { toParticipants, toSenderKeys, type Participant } from '../domain/threads/thread';
import { getContacts } from './contacts';
import type { Database } from './schema';
import { listSenderRules } from './sender-rules';

export type BlockedSender = {
  senderKey: string;
  /** More than one for a blocked group. */
  participants: Participant[];
  /** One for each blocked scope. */
  rules: SenderRule[];
};

/** Reads the rules, not the threads, because a block outlives its deleted thread. */
export async function listBlockedSenders(database: Database): Promise<BlockedSender[]> {
  const blockRules = (await listSenderRules(database)).filter(({ isBlocked }) => isBlocked);
  const senderKeys = blockRules.flatMap(({ senderKey }) => toSenderKeys(senderKey));
  const contacts = await getContacts(database, senderKeys);
  const rulesBySender = Map.groupBy(blockRules, ({ senderKey }) => senderKey);
  return Array.from(rulesBySender, ([senderKey, rules]) => ({
    senderKey,
    participants: toParticipants(senderKey, contacts),
    rules,
  }));
}
