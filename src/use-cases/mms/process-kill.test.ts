import { mapValues } from 'es-toolkit';

import { createTestPhone, startProcess } from '../../../test/create-test-phone';
import { listAllMessages } from '../../../test/messaging-steps';
import {
  listResponsePdus,
  MAYA_ADDRESS,
  OMAR_ADDRESS,
  PHOTO,
  processAllEvents,
  writeAttachment,
} from '../../../test/mms-steps';
import { DELIVERY_STATUSES } from '../../domain/mms/pdu';
import { HOUR_MS } from '../../domain/time/durations';
import { queueMessage } from '../sending/queue-message';
import { syncMessages } from '../sync/sync-messages';
import { deleteMessages } from '../threads/delete-messages';
import { openThread } from '../threads/open-thread';

/**
 * Processes the queued events in a process that stops before its SQL statement or Android call
 * number `callIndex`. Resolves to false when the work needed fewer calls.
 */
async function runUntilKilled(phone, callIndex) {
  const { promise: killed, resolve: reportKill } = Promise.withResolvers();
  let remainingCallCount = Infinity;
  const interceptCall =
    (call) =>
    (...parameters) =>
      remainingCallCount-- > 0 ? call(...parameters) : new Promise(() => reportKill(true));
  const interceptService = (service) =>
    mapValues(service, (member) => (typeof member === 'function' ? interceptCall(member) : member));

  const process = await startProcess({
    ...phone,
    databaseFile: {
      openConnection: async () => interceptCall(await phone.databaseFile.openConnection()),
    },
    eventQueue: interceptService(phone.eventQueue),
    files: interceptService(phone.files),
    messageStore: interceptService(phone.messageStore),
    mmsTransport: interceptService(phone.mmsTransport),
    notifier: interceptService(phone.notifier),
  });
  remainingCallCount = callIndex;
  return Promise.race([killed, processAllEvents(process).then(() => false)]);
}

/** Yields a restarted phone for each call at which the work that `queueWork` adds can be killed. */
async function* generateKilledPhones(queueWork) {
  for (let callIndex = 0; ; callIndex += 1) {
    const phone = await createTestPhone();
    await queueWork(phone);
    if (!(await runUntilKilled(phone, callIndex))) {
      return;
    }
    yield startProcess(phone);
  }
}

test.each([
  ['the background task', processAllEvents],
  ['catch-up', syncMessages],
])(
  'receives an MMS exactly once after a kill at any call, when %s runs first',
  async (_name, runFirst) => {
    expect.hasAssertions();
    const queueWork = (phone) =>
      phone.mmsTransport.receiveMms({
        from: MAYA_ADDRESS,
        otherRecipients: [OMAR_ADDRESS],
        body: 'Look',
        attachments: [PHOTO],
      });

    for await (const phone of generateKilledPhones(queueWork)) {
      await runFirst(phone);
      await processAllEvents(phone);
      await syncMessages(phone);

      const expected = [{ body: 'Look', attachments: [{ fileName: PHOTO.fileName }] }];
      expect(await listAllMessages(phone)).toMatchObject(expected);
      expect(phone.messageStore.listAllMessages()).toMatchObject(expected);
      expect(phone.notifier.getState().threadNotifications).toHaveLength(1);
      expect(listResponsePdus(phone).at(-1)).toMatchObject({ status: DELIVERY_STATUSES.retrieved });
    }
  },
);

test('an MMS deleted between a kill and the replay of its download stays deleted', async () => {
  expect.hasAssertions();
  const queueWork = (phone) => phone.mmsTransport.receiveMms({ from: MAYA_ADDRESS, body: 'Look' });

  for await (const phone of generateKilledPhones(queueWork)) {
    await syncMessages(phone);
    const message = (await listAllMessages(phone)).find(({ body }) => body === 'Look');
    if (message !== undefined) {
      await deleteMessages(phone, [message.id]);
      await processAllEvents(phone);

      expect(await listAllMessages(phone)).toEqual([]);
    }
  }
});

test('sends an MMS once, or reports an unknown result, after a kill at any call', async () => {
  const outcomes = new Set();
  const queueWork = async (phone) => {
    const threadId = await openThread(phone, [MAYA_ADDRESS, OMAR_ADDRESS]);
    await queueMessage(phone, {
      threadId,
      body: '',
      attachments: [await writeAttachment(phone)],
      chosenSubId: null,
    });
  };

  for await (const phone of generateKilledPhones(queueWork)) {
    phone.clock.advanceTime(HOUR_MS);
    await processAllEvents(phone);
    await syncMessages(phone);
    const results = (await listAllMessages(phone)).map(
      ({ sendFailure, status }) => sendFailure ?? status,
    );
    outcomes.add(`${results.join()}, sentCount=${phone.mmsTransport.sentMessages.length}`);
  }

  expect([...outcomes]).toEqual(['delivered, sentCount=1', 'unknownResult, sentCount=0']);
});
