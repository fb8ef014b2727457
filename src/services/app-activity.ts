import type { Unsubscribe } from './unsubscribe';

export type AppActivity = {
  /** True while the app is in the foreground with the screen on. */
  isActive(): boolean;
  subscribe(onChange: () => void): Unsubscribe;
};
