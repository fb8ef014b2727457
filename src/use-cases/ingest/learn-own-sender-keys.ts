import { union } from 'es-toolkit';

import { getSettings, updateSettings } from '../../database/settings';
import { parseAddress } from '../../domain/addresses/parse-address';
import type { NewSystemMessage } from '../../domain/messages/system-message';
import type { Services } from '../../services/services';

/** Resolves to the user's own numbers: those known so far, and those that the SIMs report. */
export async function learnOwnSenderKeys(
  { database, telephony }: Pick<Services, 'database' | 'telephony'>,
  messages: Pick<NewSystemMessage, 'box' | 'recipients' | 'subId'>[],
): Promise<string[]> {
  const { ownSenderKeys: knownKeys } = await getSettings(database);
  if (messages.every(({ recipients }) => recipients.length <= 1)) {
    return knownKeys;
  }
  const simKeys = (await telephony.listSubscriptions()).flatMap(({ phoneNumber, subId }) =>
    phoneNumber === null
      ? []
      : parseAddress(phoneNumber, telephony.getCountryCode(subId)).senderKey,
  );
  const ownSenderKeys = union(knownKeys, simKeys);
  if (ownSenderKeys.length > knownKeys.length) {
    await updateSettings(database, { ownSenderKeys });
  }
  return ownSenderKeys;
}
