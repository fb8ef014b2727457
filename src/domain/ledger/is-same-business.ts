import { findBusiness } from '../senders/directory';

/** A business sends from several headers and short codes. */
export function isSameBusiness(firstSenderKey: string, secondSenderKey: string): boolean {
  return (
    (findBusiness(firstSenderKey) ?? firstSenderKey) ===
    (findBusiness(secondSenderKey) ?? secondSenderKey)
  );
}
