import { screen, waitFor } from '@testing-library/react-native';

import { US_SIM } from '../../dev/fakes/fake-telephony';
import { pressButton } from '../screen-steps';
import { renderThread, typeMessage } from '../thread-steps';

test('check 6: a reply to a message on SIM 2 goes out from SIM 2', async () => {
  const { phone } = await renderThread({ subId: US_SIM.subId });

  await typeMessage('On my way');
  expect(await screen.findByRole('button', { name: /Sending with SIM 2/ })).toBeOnTheScreen();
  await pressButton('Send');

  await waitFor(() =>
    expect(phone.telephony.sentMessages).toMatchObject([
      { body: 'On my way', subId: US_SIM.subId },
    ]),
  );
});
