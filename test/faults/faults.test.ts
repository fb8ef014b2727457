import * as fc from 'fast-check';

import { listDownloads } from '../../src/database/mms/downloads';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/domain/time/durations';
import { runBackgroundTask } from '../../src/use-cases/events/run-background-task';
import { downloadMessage } from '../../src/use-cases/mms/download-message';
import { syncWithPhone } from '../../src/use-cases/sync/sync-with-phone';
import { createTestPhone, startProcess } from '../create-test-phone';
import { PERSON_ADDRESS } from '../messaging-steps';
import { COMMANDS, RESTARTS } from './commands';
import { InboxModel } from './inbox-model';
import { listViolations } from './invariants';
import { SimulatedProcess } from './simulated-process';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 150);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_MS = 180_000 + SEQUENCE_COUNT * 1000;

const callCountArbitrary = fc.noBias(fc.nat(90));
const stepArbitrary = fc.record({
  // The commands of one step run concurrently.
  commands: fc.array(fc.tuple(fc.noBias(fc.constantFrom(...Object.keys(COMMANDS))), fc.nat(30)), {
    maxLength: 3,
  }),
  runsBackgroundTask: fc.boolean(),
  fault: fc.oneof(
    fc.constant({ type: 'none' }),
    fc.record({
      type: fc.constant('kill'),
      callCount: callCountArbitrary,
      isAfterEffect: fc.boolean(),
    }),
    fc.record({ type: fc.constant('fullDisk'), callCount: callCountArbitrary }),
  ),
  restart: fc.oneof(
    { arbitrary: fc.constant(null), weight: 5 },
    fc.constantFrom(...Object.keys(RESTARTS)),
  ),
});

async function runSteps(phone, model, steps) {
  const pastEvents = [];
  let appProcess = await SimulatedProcess.start(phone);
  for (const { commands, runsBackgroundTask, fault, restart } of steps) {
    phone.clock.advanceTime(SECOND_MS);
    pastEvents.push(...(await phone.eventQueue.listEvents()));
    const operations = commands.map(
      ([name, choice]) =>
        (services) =>
          COMMANDS[name]({ phone, services, model, pastEvents }, choice),
    );
    await appProcess.runOperations(
      runsBackgroundTask ? [...operations, runBackgroundTask] : operations,
      fault,
    );
    await RESTARTS[restart]?.(phone);
    if (appProcess.isKilled || restart !== null) {
      appProcess = await SimulatedProcess.start(phone);
    }
  }
}

/** Ends every fault, opens the app, taps Download, and lets all schedules and timeouts elapse. */
async function recoverPhone(faultyPhone) {
  faultyPhone.grantMessagingAccess();
  faultyPhone.telephony.network.hasService = true;
  const phone = await startProcess(faultyPhone);
  await Promise.all([runBackgroundTask(phone), syncWithPhone(phone)]);
  for (const { messageId } of await listDownloads(phone.database, ['deferred'])) {
    await downloadMessage(phone, messageId);
  }
  for (const durationMs of [0, 0, DAY_MS, 0, HOUR_MS, 0]) {
    phone.clock.advanceTime(durationMs);
    await runBackgroundTask(phone);
  }
  return phone;
}

test(
  'no sequence of commands and faults loses, duplicates or repeats a message',
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 12, size: 'max' }),
      async (steps) => {
        const phone = await createTestPhone();
        phone.contacts.addContact({ name: 'Ananya', address: PERSON_ADDRESS });
        const model = new InboxModel();

        await runSteps(phone, model, steps);

        expect(await listViolations(await recoverPhone(phone), model)).toEqual([]);
      },
    );
    await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED });
  },
  TIMEOUT_MS,
);
