import { once } from 'es-toolkit';
import { router } from 'expo-router';

import { updateSettings } from '../../src/database/settings';
import type { Settings } from '../../src/domain/settings/settings';
import { SECOND_MS } from '../../src/domain/time/durations';
import { createServicesLoader, type Services } from '../../src/services/services';
import { syncWithPhone } from '../../src/use-cases/sync/sync-with-phone';
import { createFakePhone, type FakePhone } from '../fakes/create-fake-phone';
import { createFakeClock } from '../fakes/fake-clock';
import { addSampleInbox } from '../sample-inbox/add-sample-inbox';
import { addSampleMedia } from '../sample-inbox/add-sample-media';
import { organizeSampleInbox } from '../sample-inbox/organize-sample-inbox';
import { connectBrowser } from './connect-browser';
import { addDatabaseFaults, type DatabaseFaults } from './database-faults';
import { connectBrowserMedia } from './media/connect-browser-media';
import { loadTesseract } from './media/tesseract';
import { createWasmDatabaseFile } from './wasm-database-file';

declare global {
  interface Window {
    preview: Preview;
    /** Set by a browser test before the page loads. */
    previewOptions?: PreviewOptions;
  }
}

export type PreviewPhone = FakePhone & { databaseFile: DatabaseFaults };

export type PreviewOptions = {
  /** Android's font size setting. */
  fontScale?: number;
  hasSampleInbox?: boolean;
  hasSimulator?: boolean;
  /** Starts with the SMS role, the permissions of onboarding and the inbox imported. */
  isOnboarded?: boolean;
  settings?: Partial<Settings>;
  startTimeMs?: number;
  /** Runs before the database is opened. */
  preparePhone?: (phone: PreviewPhone) => unknown;
  /** Runs after the import of `isOnboarded`, before the first render. */
  beforeRender?: (phone: PreviewPhone & Services) => unknown;
};

export type Preview = {
  phone: PreviewPhone;
  hasSimulator: boolean;
  loadServices(): Promise<Services>;
  openRoute(path: string): void;
};

export function createPreview(options: PreviewOptions = {}): Preview {
  const { hasSampleInbox = true, hasSimulator = true, isOnboarded = false } = options;
  const clock = createFakeClock(Date.now);
  clock.setTime(options.startTimeMs ?? Date.now());
  const databaseFile = addDatabaseFaults(createWasmDatabaseFile());
  const phone = { ...createFakePhone(clock, databaseFile), databaseFile };
  const openServices = createServicesLoader(phone);
  setInterval(phone.alarmScheduler.fireDueAlarm, SECOND_MS);
  connectBrowserMedia(phone);
  if (hasSimulator) {
    connectBrowser(phone);
    // Loads now, so that Scan text works after the browser is set offline.
    void loadTesseract();
  }

  const preparePhone = once(async () => {
    if (hasSampleInbox) {
      await addSampleInbox(phone);
      await addSampleMedia(phone);
    }
    if (isOnboarded) {
      phone.grantMessagingAccess();
    }
    await options.preparePhone?.(phone);
  });

  const prepareApp = once(async (services: Services) => {
    await updateSettings(services.database, {
      isOnboardingComplete: isOnboarded,
      ...options.settings,
    });
    if (isOnboarded) {
      await syncWithPhone(services);
    }
    if (hasSampleInbox) {
      await organizeSampleInbox(services);
    }
    await options.beforeRender?.({ ...services, ...phone });
  });

  return {
    phone,
    hasSimulator,
    openRoute: (path) => router.push(path),
    loadServices: async () => {
      await preparePhone();
      const services = await openServices();
      await prepareApp(services);
      return services;
    },
  };
}
