export type MmsCarrierConfig = {
  /** The limit for a whole encoded PDU. */
  maxMessageSizeBytes: number;
  isGroupMmsEnabled: boolean;
  shouldAppendTransactionId: boolean;
  shouldAcknowledgeAtContentLocation: boolean;
};

/** Moves raw PDUs between the phone and the carrier. It does not write to the system store. */
export type MmsTransport = {
  getCarrierConfig(subId: number | null): Promise<MmsCarrierConfig>;
  /** The result arrives as an 'mmsDownloadResult' event. */
  downloadMms(locationUrl: string, subId: number | null, messageId: number): Promise<void>;
  /** The result arrives as an 'mmsSendResult' event. */
  sendMms(pdu: Uint8Array, subId: number | null, messageId: number): Promise<void>;
  /** Reports no result. A null `locationUrl` selects the carrier's MMS server. */
  sendAcknowledgement(
    pdu: Uint8Array,
    locationUrl: string | null,
    subId: number | null,
  ): Promise<void>;
};
