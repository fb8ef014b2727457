import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

import type { Biometrics } from '../services/privacy-services';

export const biometrics: Biometrics = {
  isEnrolled: isEnrolledAsync,
  authenticateUser: async ({ title, cancel }) => {
    const result = await authenticateAsync({
      promptMessage: title,
      cancelLabel: cancel,
      // The fallback is the app's PIN, because other people may know the phone's screen lock.
      disableDeviceFallback: true,
      requireConfirmation: false,
    });
    return result.success;
  },
};
