export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

export type AppLock = {
  pinHash: string;
  salt: string;
  iterationCount: number;
  /** Lets the lock screen check the PIN at its last digit. */
  pinLength: number;
  isBiometricEnabled: boolean;
};

export function isValidPin(pin: string): boolean {
  return /^\d+$/.test(pin) && pin.length >= MIN_PIN_LENGTH && pin.length <= MAX_PIN_LENGTH;
}
