import { toFlag } from '../../database/flag';
import {
  addRecipientCounts,
  getNumberActivity,
  listRecipientCounts,
  listRejectedOwnNumbers,
} from '../../database/groups/own-number-evidence';
import { getSettings } from '../../database/settings';
import {
  listCandidateSets,
  selectOwnNumber,
  type RecipientCount,
} from '../../domain/groups/own-number-evidence';
import { OWN_ADDRESS_TOKEN, parseRecipients } from '../../domain/threads/resolve-participants';
import { toSenderKeys } from '../../domain/threads/thread';
import type { Services } from '../../services/services';
import type { AddressedMessage } from '../ingest/addressed-message';
import { addOwnNumbers } from './add-own-numbers';

const UNKNOWN_SUB_ID = -1;

/**
 * Learns the user's numbers from the history, after `newMessages` were inserted. All the evidence is
 * in the database, so it may arrive in any order and in separate batches.
 */
export async function inferOwnNumbers(
  services: Services,
  newMessages: AddressedMessage[],
): Promise<void> {
  const { database } = services;
  const newCounts = newMessages.flatMap(countRecipients);
  if (newCounts.length > 0) {
    await addRecipientCounts(database, newCounts);
  }
  const countsBySubId = Map.groupBy(await listRecipientCounts(database), ({ subId }) => subId);
  if (countsBySubId.size === 0) {
    return;
  }
  const affectedKeys = new Set([
    ...newCounts.map(({ senderKey }) => senderKey),
    ...newMessages.flatMap(({ participants }) => toSenderKeys(participants.participantsKey)),
  ]);
  for (const [subId, counts] of countsBySubId) {
    for (const candidateSet of listCandidateSets(counts)) {
      if (candidateSet.some(({ senderKey }) => affectedKeys.has(senderKey))) {
        await resolveCandidateSet(services, candidateSet, subId);
      }
    }
  }
}

function countRecipients({ source, sender, countryCode }: AddressedMessage): RecipientCount[] {
  if (!source.isMms || sender === null || source.recipients.includes(OWN_ADDRESS_TOKEN)) {
    return [];
  }
  const recipients = parseRecipients(source.recipients, countryCode);
  return recipients
    .filter(({ kind }) => kind === 'phoneNumber')
    .map(({ senderKey }) => ({
      subId: source.subId ?? UNKNOWN_SUB_ID,
      senderKey,
      messageCount: 1,
      isSoleRecipient: toFlag(recipients.length === 1),
      isSelfAddressed: toFlag(senderKey === sender.senderKey),
    }));
}

async function resolveCandidateSet(
  services: Services,
  candidateSet: RecipientCount[],
  subId: number,
): Promise<void> {
  const { database, telephony } = services;
  const { ownSenderKeys } = await getSettings(database);
  if (candidateSet.some(({ senderKey }) => ownSenderKeys.includes(senderKey))) {
    return;
  }
  const rejectedKeys = await listRejectedOwnNumbers(database);
  const candidates = [];
  for (const count of candidateSet.filter(({ senderKey }) => !rejectedKeys.includes(senderKey))) {
    candidates.push({ ...count, activity: await getNumberActivity(database, count.senderKey) });
  }
  const subscriptions = await telephony.listSubscriptions();
  const reportsNumber = subscriptions.some(
    (sim) => sim.subId === subId && sim.phoneNumber !== null,
  );
  const ownSenderKey = selectOwnNumber(candidates, { reportsNumber });
  if (ownSenderKey !== null) {
    await addOwnNumbers(services, [ownSenderKey]);
  }
}
