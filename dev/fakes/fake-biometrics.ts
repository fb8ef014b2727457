import type { Biometrics } from '../../src/services/privacy-services';

export type FakeBiometrics = Biometrics & {
  sensor: { isEnrolled: boolean };
  isPromptOpen(): boolean;
  /** Closes the open prompt, as a recognised finger or its cancel button would. */
  answerPrompt(isAuthenticated: boolean): void;
};

export function createFakeBiometrics(): FakeBiometrics {
  const sensor = { isEnrolled: true };
  let resolvePrompt: ((isAuthenticated: boolean) => void) | null = null;

  function answerPrompt(isAuthenticated: boolean): void {
    resolvePrompt?.(isAuthenticated);
    resolvePrompt = null;
  }

  return {
    sensor,
    answerPrompt,
    isPromptOpen: () => resolvePrompt !== null,
    isEnrolled: async () => sensor.isEnrolled,
    authenticateUser: async () => {
      if (!sensor.isEnrolled || resolvePrompt !== null) {
        return false;
      }
      return new Promise((resolve) => {
        resolvePrompt = resolve;
      });
    },
  };
}
