import { delay } from 'es-toolkit';

import { SECOND_MS } from '../domain/time/durations';
import type { AppActivity } from '../services/app-activity';
import type { Services } from '../services/services';

export type Runtime = {
  /** The phone's current time zone. */
  getTimeZone(): string | null;
  /** Resolves when the reload has been requested, which is before this runtime ends. */
  reloadApp(): Promise<void>;
};

const RELOAD_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Hermes reads the time zone once per runtime, so after a change `Date` would show and schedule
 * times in the previous one. The app therefore reloads when it next enters the foreground.
 */
export function reloadOnTimeZoneChange(
  runtime: Runtime,
  appActivity: AppActivity,
  loadServices: () => Promise<Pick<Services, 'database'>>,
): void {
  const initialTimeZone = runtime.getTimeZone();

  async function reloadBetweenTransactions(): Promise<void> {
    const { database } = await loadServices();
    // The process outlives the runtime, so an interrupted transaction could keep the file locked.
    await database.connection().execute(async () => {
      await runtime.reloadApp();
      await delay(RELOAD_TIMEOUT_MS);
    });
  }

  appActivity.subscribe(() => {
    if (appActivity.isActive() && runtime.getTimeZone() !== initialTimeZone) {
      void reloadBetweenTransactions();
    }
  });
}
