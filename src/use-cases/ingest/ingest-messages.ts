import { memoize } from 'es-toolkit';

import type { MessageSource } from '../../database/messages/insert-messages';
import { reconcileMessages } from '../../database/messages/reconcile-messages';
import { parseAddress } from '../../domain/addresses/parse-address';
import { correctDateUnit } from '../../domain/messages/correct-date-unit';
import { isGroupEcho, resolveParticipants } from '../../domain/threads/resolve-participants';
import type { Services } from '../../services/services';
import { mapInSteps } from '../concurrency/map-in-steps';
import { runInTransaction } from '../concurrency/run-in-transaction';
import { inferOwnNumbers } from '../groups/infer-own-numbers';
import { deleteReplacedPlaceholders } from '../mms/delete-replaced-placeholders';
import { skipDueReminders } from '../spending/bill-reminder-job';
import type { AddressedMessage } from './addressed-message';
import { insertNewMessages } from './insert-new-messages';
import { learnOwnSenderKeys } from './learn-own-sender-keys';
import { linkKnownMessages } from './link-known-messages';

/**
 * The write path of import, catch-up, live receive and restore. It is idempotent on `systemId`, and
 * never notifies or sends. Resolves to the ids of the messages that were new.
 */
export function ingestMessages(services: Services, sources: MessageSource[]): Promise<number[]> {
  return runInTransaction(services, async (transactionServices) => {
    const { database } = transactionServices;
    const nonDraftSources = sources.filter(({ box }) => box !== 'draft');
    const newSources = await reconcileMessages(database, nonDraftSources);
    if (newSources.length === 0) {
      return [];
    }
    const messages = await resolveAddresses(transactionServices, newSources.map(sanitizeSource));
    const newMessages = await linkKnownMessages(database, messages);
    await deleteReplacedPlaceholders(transactionServices, newMessages);
    const messageIds = await insertNewMessages(transactionServices, newMessages);
    await inferOwnNumbers(transactionServices, newMessages);
    await skipDueReminders(transactionServices, messageIds);
    return messageIds;
  });
}

function sanitizeSource(source: MessageSource): MessageSource {
  // On Android, expo-sqlite reads text only up to its first U+0000.
  const body = source.body.replaceAll('\0', '');
  const subject = source.subject?.replaceAll('\0', '') ?? null;
  const dateMs = correctDateUnit(source.dateMs);
  const isUnchanged =
    body === source.body && subject === source.subject && dateMs === source.dateMs;
  return isUnchanged ? source : { ...source, body, subject, dateMs };
}

async function resolveAddresses(
  services: Services,
  sources: MessageSource[],
): Promise<AddressedMessage[]> {
  const ownSenderKeys = await learnOwnSenderKeys(services, sources);
  const getCountryCode = memoize((subId: number | null) =>
    services.telephony.getCountryCode(subId),
  );
  const messages = await mapInSteps(services.eventLoop, sources, (source) => {
    const countryCode = getCountryCode(source.subId);
    const sender = source.box === 'inbox' ? parseAddress(source.sender ?? '', countryCode) : null;
    if (isGroupEcho(sender, source.recipients, countryCode, ownSenderKeys)) {
      return null;
    }
    const participants = resolveParticipants(sender, source.recipients, countryCode, ownSenderKeys);
    return { source, countryCode, sender, participants };
  });
  return messages.filter((message) => message !== null);
}
