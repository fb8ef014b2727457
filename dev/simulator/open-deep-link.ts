import { router } from 'expo-router';

import type { FakePhone } from '../fakes/create-fake-phone';

export function openDeepLink({ appActivity }: FakePhone, path: string): void {
  appActivity.setActive(true);
  router.navigate(path);
}
