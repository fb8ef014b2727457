import type { AppActivity } from '../../src/services/app-activity';
import { createEmitter } from './create-emitter';

export type FakeAppActivity = AppActivity & { setActive(isActive: boolean): void };

export function createFakeAppActivity(): FakeAppActivity {
  const { subscribe, emitChange } = createEmitter();
  let isActive = true;
  return {
    subscribe,
    isActive: () => isActive,
    setActive: (value) => {
      isActive = value;
      emitChange();
    },
  };
}
