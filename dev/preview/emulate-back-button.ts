import { pull } from 'es-toolkit';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Makes Escape act as Android's Back. react-native-web's BackHandler only logs an error. */
export function emulateBackButton(): void {
  const listeners: BackListener[] = [];

  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.unshift(listener);
    return { remove: () => void pull(listeners, [listener]) };
  };

  window.addEventListener('keyup', (event) => {
    if (event.key !== 'Escape') {
      return;
    }
    const isHandled = listeners.some((listener) => listener(event));
    if (!isHandled && router.canGoBack()) {
      router.back();
    }
  });
}
