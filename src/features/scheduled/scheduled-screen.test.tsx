import { act, screen } from '@testing-library/react-native';

import { US_SIM } from '../../../dev/fakes/fake-telephony';
import { createTestPhone } from '../../../test/create-test-phone';
import { processAllEvents } from '../../../test/mms-steps';
import { renderApp } from '../../../test/render-app';
import { SCHEDULE_DELAY_MS, scheduleSms } from '../../../test/scheduling-steps';
import { flushTimers, pressButton, pressRole, typeText } from '../../../test/screen-steps';
import { updateSchedule } from '../../database/schedules';

let phone;
let schedule;
beforeEach(async () => {
  phone = await createTestPhone();
  schedule = await scheduleSms(phone);
});

async function advanceToSendTime() {
  await act(() => {
    phone.clock.advanceTime(SCHEDULE_DELAY_MS);
    return processAllEvents(phone);
  });
  await flushTimers();
}

test('a schedule that comes due during an edit goes out only with the edited body', async () => {
  await renderApp(phone, '/scheduled');
  await pressButton('Edit');
  await typeText('Message', 'Leaving in ten');

  await advanceToSendTime();
  await pressButton('Send now');
  await flushTimers();

  expect(phone.telephony.sentMessages).toMatchObject([{ body: 'Leaving in ten' }]);
});

test('a schedule goes out at its time after the edit dialog has closed', async () => {
  await renderApp(phone, '/scheduled');
  await pressButton('Edit');
  await pressButton('Cancel');

  await advanceToSendTime();

  expect(phone.telephony.sentMessages).toHaveLength(1);
});

test('"Send now" sends the stored body before the list shows it', async () => {
  await renderApp(phone, '/scheduled');
  await screen.findByText('Send now');
  const transaction = await phone.database.startTransaction().execute();
  await act(() => updateSchedule(transaction, schedule.id, { body: 'Leaving in ten' }));

  await pressButton('Send now');
  await act(() => transaction.commit().execute());
  await flushTimers();

  expect(phone.telephony.sentMessages).toMatchObject([{ body: 'Leaving in ten' }]);
});

test('"Send now" asks for another SIM when the schedule’s SIM was removed', async () => {
  phone.telephony.network.sims = [US_SIM];
  await renderApp(phone, '/scheduled');
  await screen.findByText('Send now');
  await flushTimers();

  await pressButton('Send now');
  await pressRole('radio', /SIM 2/);
  await flushTimers();

  expect(phone.telephony.sentMessages).toMatchObject([{ subId: US_SIM.subId }]);
});
