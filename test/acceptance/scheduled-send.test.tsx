import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/time/durations';
import { startProcess, TEST_TIME_MS } from '../create-test-phone';
import { processAllEvents } from '../mms-steps';
import { listScheduleStates } from '../scheduling-steps';
import { pressButton } from '../screen-steps';
import { renderThread, typeMessage } from '../thread-steps';

test('check 5: a message scheduled two minutes ahead is sent after a reboot', async () => {
  const { phone } = await renderThread({
    beforeRender: ({ clock }) => clock.setTime(TEST_TIME_MS + 58 * MINUTE_MS),
  });
  await typeMessage('Leaving now');
  await pressButton('Schedule send');
  await pressButton('Allow');
  await pressButton('Pick date and time');
  await pressButton('Schedule');
  await screen.findByText(/Sends today at 1:00/);
  await screen.unmount();

  await phone.rebootPhone();
  const rebootedPhone = await startProcess(phone);
  await processAllEvents(rebootedPhone);
  phone.clock.advanceTime(2 * MINUTE_MS);
  await processAllEvents(rebootedPhone);

  expect(phone.telephony.sentMessages).toMatchObject([{ body: 'Leaving now' }]);
  expect(await listScheduleStates(rebootedPhone)).toEqual(['sent']);
});
