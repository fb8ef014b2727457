import type { Ads } from './ads';

export type Biometrics = {
  /** True when the phone has a fingerprint or a face enrolled. */
  isEnrolled(): Promise<boolean>;
  /** Shows Android's prompt. Resolves to false when it is cancelled or locked out. */
  authenticateUser(labels: { title: string; cancel: string }): Promise<boolean>;
};

export type BootCounter = {
  /** Identifies the boot that `Clock.getUptimeMs` counts from. */
  getBootCount(): number;
};

/** Salts and hashes are hexadecimal. */
export type PinHasher = {
  createSalt(): Promise<string>;
  deriveHash(pin: string, salt: string, iterationCount: number): Promise<string>;
};

export type SecureWindow = {
  /** Blocks screenshots and the recent-apps preview. The flag persists across launches. */
  setSecure(isSecure: boolean): Promise<void>;
  /** Keeps keyboard focus out of the view whose `id` is `nativeId`, which no View prop does. */
  setFocusBlocked(nativeId: string, isBlocked: boolean): Promise<void>;
};

/** What App Lock and the ad slot need from Android. */
export type PrivacyServices = {
  ads: Ads;
  biometrics: Biometrics;
  bootCounter: BootCounter;
  pinHasher: PinHasher;
  secureWindow: SecureWindow;
};
