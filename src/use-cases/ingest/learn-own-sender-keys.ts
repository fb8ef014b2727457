import { difference } from 'es-toolkit';

import { listRejectedOwnNumbers } from '../../database/groups/own-number-evidence';
import { getSettings } from '../../database/settings';
import { parseAddress } from '../../domain/addresses/parse-address';
import type { NewSystemMessage } from '../../domain/messages/system-message';
import type { Services } from '../../services/services';
import { addOwnNumbers } from '../groups/add-own-numbers';

/** Resolves to the user's own numbers: those known so far, and those that the SIMs report. */
export async function learnOwnSenderKeys(
  services: Services,
  messages: Pick<NewSystemMessage, 'recipients'>[],
): Promise<string[]> {
  const { database, telephony } = services;
  const { ownSenderKeys: knownKeys } = await getSettings(database);
  if (messages.every(({ recipients }) => recipients.length === 0)) {
    return knownKeys;
  }
  const simKeys = (await telephony.listSubscriptions()).flatMap(({ phoneNumber, subId }) =>
    phoneNumber === null
      ? []
      : parseAddress(phoneNumber, telephony.getCountryCode(subId)).senderKey,
  );
  if (simKeys.every((simKey) => knownKeys.includes(simKey))) {
    return knownKeys;
  }
  const newKeys = difference(simKeys, [...knownKeys, ...(await listRejectedOwnNumbers(database))]);
  if (newKeys.length > 0) {
    await addOwnNumbers(services, newKeys);
  }
  return [...knownKeys, ...newKeys];
}
