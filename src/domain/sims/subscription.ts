/** An active SIM. */
export type Subscription = {
  subId: number;
  /** Zero-based. Users see `slotIndex + 1`. */
  slotIndex: number;
  carrierName: string;
  /** Many SIMs do not report their own number. */
  phoneNumber: string | null;
};
