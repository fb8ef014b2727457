import { sortBy } from 'es-toolkit';

import type { FakePhone } from '../fakes/create-fake-phone';
import { listBankAlerts } from './bank-alerts';
import { listBusinessMessages } from './business-messages';
import { listConversationMessages } from './conversations';
import { SAMPLE_CONTACTS } from './sample-contacts';

/** Writes to the phone's contacts and system store only, so the app has to import and sort it. */
export async function addSampleInbox({ clock, contacts, messageStore }: FakePhone): Promise<void> {
  const nowMs = clock.getTimeMs();
  const messages = [
    ...listConversationMessages(nowMs),
    ...listBankAlerts(nowMs),
    ...listBusinessMessages(nowMs),
  ];
  Object.values(SAMPLE_CONTACTS).forEach(contacts.addContact);
  sortBy(messages, ['dateMs']).forEach(messageStore.addMessage);
}
