import type { BootCounter, PinHasher, SecureWindow } from '../../src/services/privacy-services';
import { createFakeAds, type FakeAds } from './fake-ads';
import { createFakeBiometrics, type FakeBiometrics } from './fake-biometrics';
import type { FakeClock } from './fake-clock';

type FakeSecureWindow = SecureWindow & { isSecure(): boolean };

export type FakePrivacyServices = {
  ads: FakeAds;
  biometrics: FakeBiometrics;
  bootCounter: BootCounter;
  pinHasher: PinHasher;
  secureWindow: FakeSecureWindow;
};

export function createFakePrivacyServices(clock: FakeClock): FakePrivacyServices {
  return {
    ads: createFakeAds(),
    biometrics: createFakeBiometrics(),
    bootCounter: clock,
    pinHasher: createFakePinHasher(),
    secureWindow: createFakeSecureWindow(),
  };
}

/** A checksum replaces PBKDF2, because Web Crypto does not follow a test's fake timers. */
function createFakePinHasher(): PinHasher {
  return {
    createSalt: async () => Math.random().toString(16).slice(2),
    deriveHash: async (pin, salt, iterationCount) =>
      Array.from(`${pin}:${salt}:${iterationCount}`)
        .reduce((checksum, character) => (checksum * 31 + character.charCodeAt(0)) % 2 ** 32, 0)
        .toString(16),
  };
}

function createFakeSecureWindow(): FakeSecureWindow {
  let isSecure = false;
  return {
    isSecure: () => isSecure,
    setSecure: async (value) => {
      isSecure = value;
    },
    setFocusBlocked: async (nativeId, isBlocked) => {
      // Jest has no document.
      globalThis.document?.getElementById(nativeId)?.toggleAttribute('inert', isBlocked);
    },
  };
}
