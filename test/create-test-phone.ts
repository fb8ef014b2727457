import { createFakePhone, type FakePhone } from '../dev/fakes/create-fake-phone';
import { createFakeClock } from '../dev/fakes/fake-clock';
import { createNodeDatabaseFile } from '../dev/fakes/node-database-file';
import { updateSettings } from '../src/database/settings';
import { openServices, type Services } from '../src/services/services';

/** Noon on Friday 15 January 2027, in the local time zone. */
export const TEST_TIME_MS = new Date(2027, 0, 15, 12).getTime();

/** Use cases take it as their `services`; tests use its controls. */
export type TestPhone = FakePhone & Services;

/** A phone on which the app has not opened its database yet. Its clock is stopped. */
export function createUnstartedPhone(databasePath?: string): FakePhone {
  const clock = createFakeClock(() => TEST_TIME_MS);
  return createFakePhone(clock, createNodeDatabaseFile(databasePath));
}

/** A fresh installation: no role, no permission, and onboarding not done. */
export function createFreshTestPhone(): Promise<TestPhone> {
  return startProcess(createUnstartedPhone());
}

/** A dual-SIM phone after onboarding, with the SMS role and an empty inbox. */
export async function createTestPhone(): Promise<TestPhone> {
  const phone = await createFreshTestPhone();
  phone.grantMessagingAccess();
  await updateSettings(phone.database, { isOnboardingComplete: true });
  return phone;
}

/** Starts the app again on `phone`: stored data stays, and in-memory state is lost. */
export async function startProcess(phone: FakePhone): Promise<TestPhone> {
  const { database, store } = await openServices(phone);
  return { ...phone, database, store };
}
