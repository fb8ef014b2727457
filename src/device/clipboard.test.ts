import { setStringAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('marks copied text as sensitive', async () => {
  await clipboard.copyText('482916');

  expect(setStringAsync).toHaveBeenCalledWith('482916', { android: { isSensitive: true } });
});
