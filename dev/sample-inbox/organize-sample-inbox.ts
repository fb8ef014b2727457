import { once } from 'es-toolkit';

import { saveDraft } from '../../src/database/drafts';
import { setGroupName } from '../../src/database/groups/group-threads';
import { countMessages } from '../../src/database/messages/count-messages';
import type { Services } from '../../src/services/services';
import { syncStatusAtom } from '../../src/use-cases/sync/sync-status';
import { openThread } from '../../src/use-cases/threads/open-thread';
import { updateThreads } from '../../src/use-cases/threads/update-threads';
import { GROUP_ADDRESSES, SAMPLE_CONTACTS } from './sample-contacts';
import { resolveSampleTime } from './sample-time';

/** Adds what the system store cannot hold (pins, a draft, a group name) once the import is done. */
export async function organizeSampleInbox(services: Services): Promise<void> {
  const { database, store } = services;
  const organizeOnce = once(organizeThreads);

  async function organizeIfImported(): Promise<void> {
    if (store.get(syncStatusAtom).state === 'idle' && (await countMessages(database)) > 0) {
      unsubscribe();
      await organizeOnce(services);
    }
  }

  const unsubscribe = store.sub(syncStatusAtom, organizeIfImported);
  await organizeIfImported();
}

async function organizeThreads(services: Services): Promise<void> {
  const { clock, database } = services;
  const mumThreadId = await openThread(services, [SAMPLE_CONTACTS.mum.address]);
  const ananyaThreadId = await openThread(services, [SAMPLE_CONTACTS.ananya.address]);
  const danielThreadId = await openThread(services, [SAMPLE_CONTACTS.daniel.address]);
  const groupThreadId = await openThread(services, GROUP_ADDRESSES);

  await updateThreads(services, [mumThreadId], { isPinned: true });
  await updateThreads(services, [ananyaThreadId], { isStarred: true });
  await updateThreads(services, [groupThreadId], { isPinned: true, isMuted: true });
  await setGroupName(database, groupThreadId, 'Weekend trek');
  await saveDraft(database, danielThreadId, {
    body: 'Sounds good, I’ll bring the',
    attachments: [],
    chosenSubId: null,
    updatedAtMs: resolveSampleTime([1, '19:40'], clock.getTimeMs()),
  });
}
