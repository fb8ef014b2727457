import { configure, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { DataProvider } from '../src/features/data/data-provider';
import { applyLanguage } from '../src/use-cases/settings/apply-language';
import { syncStatusAtom } from '../src/use-cases/sync/sync-status';
import type { TestPhone } from './create-test-phone';

configure({ asyncUtilTimeout: 10_000 });

/** Renders every route on `phone`, and resolves when the root layout has mounted. */
export async function renderApp(phone: TestPhone, url = '/') {
  await applyLanguage(phone);
  phone.store.set(syncStatusAtom, { state: 'starting' });
  const app = await renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <DataProvider services={phone}>{children}</DataProvider>,
  });
  if (phone.appActivity.isActive()) {
    await waitFor(() => expect(phone.store.get(syncStatusAtom).state).not.toBe('starting'));
  }
  return app;
}
