export type ParcelState = 'shipped' | 'outForDelivery' | 'delayed' | 'delivered' | 'cancelled';

export type ParsedParcel = {
  state: ParcelState;
  /** The tracking number, or else the order number, in upper case. */
  trackingId: string | null;
};
