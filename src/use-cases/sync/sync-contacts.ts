import { isEqual, union } from 'es-toolkit';

import { getContacts, replaceContacts } from '../../database/contacts';
import type { Database } from '../../database/schema';
import { deleteSenderRule, listSenderRules } from '../../database/sender-rules';
import { listSenderThreadIds } from '../../database/threads/get-threads';
import { rerouteThread } from '../../database/threads/reroute-thread';
import { parseAddress } from '../../domain/addresses/parse-address';
import { toSenderKeys, type Contact } from '../../domain/threads/thread';
import type { ContactNumber } from '../../services/contacts';
import type { Services } from '../../services/services';
import { mapInSteps } from '../concurrency/map-in-steps';
import { runInTransaction } from '../concurrency/run-in-transaction';

type ContactServices = Pick<Services, 'contacts' | 'database' | 'eventLoop' | 'telephony'>;

/** Mirrors the phone's contacts, and moves the threads of added and removed ones. */
export async function syncContacts(services: ContactServices): Promise<void> {
  const contacts = await indexBySenderKey(services, await services.contacts.listContactNumbers());
  await runInTransaction(services, async (transactionServices) =>
    applyChanges(transactionServices, await getContacts(transactionServices.database), contacts),
  );
}

/** Mirrors one sender, who may have been saved since the app was last open. */
export async function syncContact(services: ContactServices, address: string): Promise<void> {
  // The message must not wait for a failing contacts provider, so the mirror then stays as it is.
  const contactNumber = await services.contacts.findContactNumber(address).catch(() => null);
  if (contactNumber !== null) {
    const contacts = await indexBySenderKey(services, [contactNumber]);
    const storedContacts = await getContacts(services.database, [...contacts.keys()]);
    await applyChanges(services, storedContacts, contacts);
  }
}

/** A number saved without a calling code gets a key for the country of each SIM. */
async function indexBySenderKey(
  { eventLoop, telephony }: ContactServices,
  contactNumbers: ContactNumber[],
): Promise<Map<string, Contact>> {
  const subIds = (await telephony.listSubscriptions()).map(({ subId }) => subId);
  const countryCodes = new Set([null, ...subIds].map((subId) => telephony.getCountryCode(subId)));
  const contacts = new Map<string, Contact>();
  for (const countryCode of countryCodes) {
    const keyedNumbers = await mapInSteps(eventLoop, contactNumbers, (contactNumber) => ({
      ...contactNumber,
      senderKey: parseAddress(contactNumber.address, countryCode).senderKey,
    }));
    for (const { senderKey, name, label, photoUri } of keyedNumbers) {
      contacts.set(senderKey, { name, label, photoUri });
    }
  }
  return contacts;
}

async function applyChanges(
  { database }: ContactServices,
  storedContacts: Map<string, Contact>,
  contacts: Map<string, Contact>,
): Promise<void> {
  const changedKeys = union([...storedContacts.keys()], [...contacts.keys()]).filter(
    (senderKey) => !isEqual(storedContacts.get(senderKey), contacts.get(senderKey)),
  );
  if (changedKeys.length > 0) {
    await replaceContacts(database, changedKeys, contacts);
    const addedKeys = changedKeys.filter((senderKey) => !storedContacts.has(senderKey));
    await deleteMovesToUnknown(database, new Set(addedKeys));
    for (const threadId of await listSenderThreadIds(database, changedKeys)) {
      await rerouteThread(database, threadId);
    }
  }
}

/** "Not spam" moves a stranger to Unknown. That rule must not keep them there once they are saved. */
async function deleteMovesToUnknown(database: Database, contactKeys: Set<string>): Promise<void> {
  for (const { senderKey, scope, category } of await listSenderRules(database)) {
    if (category === 'unknown' && toSenderKeys(senderKey).some((key) => contactKeys.has(key))) {
      await deleteSenderRule(database, senderKey, scope);
    }
  }
}
