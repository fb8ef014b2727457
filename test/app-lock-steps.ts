import { authenticateWithPin } from '../src/use-cases/app-lock/authenticate';
import { setPin } from '../src/use-cases/app-lock/configure-app-lock';
import { createTestPhone, startProcess, type TestPhone } from './create-test-phone';

export const PIN = '2580';
export const WRONG_PIN = '1111';

/** A phone with App Lock on, at a cold start. */
export async function createLockedPhone() {
  const phone = await createTestPhone();
  await setPin(phone, PIN);
  return startProcess(phone);
}

export async function failPinAttempts(phone: TestPhone, attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) {
    await authenticateWithPin(phone, WRONG_PIN);
  }
}

/** Moves the app to the background, and back to the foreground after `durationMs`. */
export function backgroundApp(phone: TestPhone, durationMs: number) {
  phone.appActivity.setActive(false);
  phone.clock.advanceTime(durationMs);
  phone.appActivity.setActive(true);
}
