import { AppRegistry } from 'react-native';

/** The key that MainActivity runs and that Expo's `registerRootComponent` registers. */
const APP_KEY = 'main';

/**
 * Calls `registerApp` when an activity first starts, so that a process that only runs the background
 * task evaluates no screen code. `registerApp` must register a root component synchronously.
 */
export function deferAppRegistration(registerApp: () => void): void {
  AppRegistry.registerRunnable(APP_KEY, (parameters, displayMode) => {
    registerApp(); // Replaces this runnable.
    AppRegistry.getRunnable(APP_KEY)?.(parameters, displayMode);
  });
}
