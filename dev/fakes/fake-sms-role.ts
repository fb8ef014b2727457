import type { SmsRole } from '../../src/services/sms-role';
import type { FakePermissions } from './fake-permissions';

export type FakeSmsRole = SmsRole & {
  requireRole(): void;
  setHeld(isHeld: boolean): void;
  /** Sets whether the user accepts later requests. The default is true. */
  setRequestAccepted(isAccepted: boolean): void;
};

/** As on Android, the role grants the SMS permission. */
export function createFakeSmsRole(permissions: FakePermissions): FakeSmsRole {
  let isHeld = false;
  let isRequestAccepted = true;

  function setHeld(value: boolean): void {
    isHeld = value;
    if (isHeld) {
      permissions.setStatus('sms', 'granted');
    }
  }

  return {
    setHeld,
    isHeld: async () => isHeld,
    requestRole: async () => {
      setHeld(isHeld || isRequestAccepted);
      return isHeld;
    },
    requireRole: () => {
      if (!isHeld) {
        throw new Error('The SMS role is not held');
      }
    },
    setRequestAccepted: (value) => {
      isRequestAccepted = value;
    },
  };
}
