import { screen } from '@testing-library/react-native';

import { PIN } from './app-lock-steps';
import { pressButton, waitUntilTextIsAbsent } from './screen-steps';

export const LOCK_SCREEN_TEXT = 'Your messages are locked';

export async function enterPin(pin: string) {
  await screen.findByLabelText('0 digits entered');
  for (const digit of pin) {
    await pressButton(digit);
  }
}

export async function unlockApp() {
  await enterPin(PIN);
  await waitUntilTextIsAbsent(LOCK_SCREEN_TEXT);
}
