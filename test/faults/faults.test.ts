import * as fc from 'fast-check';

import { listDownloads } from '../../src/database/mms/downloads';
import { updateSettings } from '../../src/database/settings';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/domain/time/durations';
import { runBackgroundTask } from '../../src/use-cases/events/run-background-task';
import { downloadMessage } from '../../src/use-cases/mms/download-message';
import { syncWithPhone } from '../../src/use-cases/sync/sync-with-phone';
import { createUnstartedPhone, startProcess } from '../create-test-phone';
import { PERSON_ADDRESS } from '../messaging-steps';
import { COMMANDS, RESTARTS } from './commands';
import { InboxModel } from './inbox-model';
import { hasScheduleWithoutAlarm, listActiveSchedules, listViolations } from './invariants';
import { SimulatedProcess } from './simulated-process';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 150);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_MS = 180_000 + SEQUENCE_COUNT * 1000;

/** Splits even a small inbox into several import transactions. */
const RANGE_SIZE = 3;

// Most steps make fewer than 90 calls, and one that empties a long event queue makes hundreds.
const callCountArbitrary = fc.noBias(fc.oneof({ arbitrary: fc.nat(90), weight: 3 }, fc.nat(400)));
const faultArbitrary = fc.oneof(
  fc.constant({ type: 'none' }),
  fc.record({
    type: fc.constant('kill'),
    callCount: callCountArbitrary,
    isAfterEffect: fc.boolean(),
  }),
  fc.record({ type: fc.constant('fullDisk'), callCount: callCountArbitrary }),
);
const stepArbitrary = fc.record({
  // The commands of one step run concurrently.
  commands: fc.array(fc.tuple(fc.noBias(fc.constantFrom(...Object.keys(COMMANDS))), fc.nat(30)), {
    maxLength: 3,
  }),
  runsBackgroundTask: fc.boolean(),
  fault: faultArbitrary,
  restart: fc.oneof(
    { arbitrary: fc.constant(null), weight: 5 },
    fc.constantFrom(...Object.keys(RESTARTS)),
  ),
});

/** `startFault` applies to the first process, which creates the database. */
async function runSteps(phone, model, startFault, steps) {
  const pastEvents = [];
  let appProcess = await SimulatedProcess.start(phone, startFault);
  await updateSettings(appProcess.services.database, { isOnboardingComplete: true });
  for (const { commands, runsBackgroundTask, fault, restart } of steps) {
    phone.clock.advanceTime(SECOND_MS);
    pastEvents.push(...(await phone.eventQueue.listEvents()));
    const operations = commands.map(
      ([name, choice]) =>
        (services) =>
          COMMANDS[name]({ phone, services, model, pastEvents }, choice),
    );
    const errors = await appProcess.runOperations(
      runsBackgroundTask ? [...operations, runBackgroundTask] : operations,
      fault,
    );
    if (
      fault.type !== 'fullDisk' &&
      (await phone.smsRole.isHeld()) &&
      phone.permissions.isGranted('sms')
    ) {
      expect(errors).toEqual([]);
    }
    await RESTARTS[restart]?.(phone);
    if (appProcess.isKilled) {
      // WorkManager runs the background task again after its process dies.
      phone.eventQueue.queueEvent({ type: 'wakeUp' });
    }
    if (appProcess.isKilled || restart !== null) {
      appProcess = await SimulatedProcess.start(phone);
    }
    expect(await hasScheduleWithoutAlarm(phone, appProcess.services)).toBe(false);
  }
}

function createPhone() {
  const phone = createUnstartedPhone();
  phone.grantMessagingAccess();
  phone.contacts.addContact({ name: 'Ananya', address: PERSON_ADDRESS });
  const { listRanges } = phone.messageStore;
  phone.messageStore.listRanges = () => listRanges(RANGE_SIZE, RANGE_SIZE);
  return phone;
}

function clearFaults(phone) {
  phone.grantMessagingAccess();
  phone.telephony.network.hasService = true;
  return startProcess(phone);
}

/** Lets all schedules and timeouts elapse. Only an event or the alarm starts the background task. */
async function advanceClockInBackground(phone) {
  for (const durationMs of [0, 0, DAY_MS, 0, HOUR_MS, 0]) {
    phone.clock.advanceTime(durationMs);
    if ((await phone.eventQueue.listEvents()).length > 0) {
      await runBackgroundTask(phone);
    }
  }
}

async function openAppAndDownload(phone) {
  await Promise.all([runBackgroundTask(phone), syncWithPhone(phone)]);
  for (const { messageId } of await listDownloads(phone.database, ['deferred'])) {
    await downloadMessage(phone, messageId);
  }
  await advanceClockInBackground(phone);
}

test(
  'no sequence of commands and faults loses, duplicates or repeats a message',
  async () => {
    const property = fc.asyncProperty(
      faultArbitrary,
      fc.array(stepArbitrary, { maxLength: 12, size: 'max' }),
      async (startFault, steps) => {
        const faultyPhone = createPhone();
        const model = new InboxModel();

        await runSteps(faultyPhone, model, startFault, steps);
        const phone = await clearFaults(faultyPhone);
        await advanceClockInBackground(phone);
        const missedSchedules = await listActiveSchedules(phone.database);
        await openAppAndDownload(phone);

        expect([...missedSchedules, ...(await listViolations(phone, model))]).toEqual([]);
      },
    );
    await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED });
  },
  TIMEOUT_MS,
);
