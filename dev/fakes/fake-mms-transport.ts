import type { TransportError } from '../../src/domain/messages/message-status';
import { decodePdu } from '../../src/domain/mms/decode-pdu';
import { DELIVERY_STATUSES, STATUS_OK } from '../../src/domain/mms/pdu';
import { DAY_MS, SECOND_MS } from '../../src/domain/time/durations';
import type { Clock } from '../../src/services/clock';
import type { Files } from '../../src/services/files';
import type { MmsCarrierConfig, MmsTransport } from '../../src/services/mms-transport';
import type { SmsRole } from '../../src/services/sms-role';
import {
  encodeDeliveryReport,
  encodeNotification,
  encodeRetrieveConfirmation,
  encodeSendConfirmation,
  type CarrierMessage,
} from './carrier-pdus';
import type { FakeEventQueue } from './fake-event-queue';
import type { FakeTelephony } from './fake-telephony';

const SERVER_URL = 'http://mms.example/retrieve?id=';
const EXPIRY_MS = 3 * DAY_MS;
const CONTENT_NOT_ACCEPTED_STATUS = 229;

/** The number that the carrier has for a SIM that does not report its own. */
export const UNREPORTED_OWN_NUMBER = '+14155550100';

/** Mutable conditions that apply to later transfers. */
type FakeCarrier = MmsCarrierConfig & {
  isMobileDataOn: boolean;
  /** The Response-Status for a message within the size limit. */
  responseStatus: number;
  /** The X-Mms-Status of each recipient's delivery report. Null sends no report. */
  deliveryStatus: number | null;
};

export type IncomingMms = Partial<Omit<CarrierMessage, 'to'>> & {
  from: string;
  /** The other members of a group. The carrier adds the receiving SIM's number. */
  otherRecipients?: string[];
  /** Defaults to the first SIM. */
  subId?: number;
};

/** Replace `pdu` before the download to make the server return other bytes. */
type WaitingMms = {
  pdu: Uint8Array;
  notificationPdu: Uint8Array;
  subId: number | null;
  expiresAtMs: number;
};

export type FakeMmsTransport = MmsTransport & {
  carrier: FakeCarrier;
  /** The send requests that the carrier accepted. */
  sentMessages: { pdu: Uint8Array; subId: number | null }[];
  acknowledgements: { pdu: Uint8Array; locationUrl: string | null; subId: number | null }[];
  /** Puts a message on the carrier's server and pushes its notification. */
  receiveMms(mms: IncomingMms): Promise<WaitingMms>;
  /** Delivers a WAP push. Without the SMS role, another app gets it. */
  pushPdu(pdu: Uint8Array, subId: number | null): Promise<void>;
};

type Dependencies = {
  clock: Clock;
  eventQueue: FakeEventQueue;
  files: Files;
  smsRole: SmsRole;
  telephony: FakeTelephony;
};

/** A carrier's MMS server, which exchanges real PDU bytes with the app. */
export function createFakeMmsTransport(dependencies: Dependencies): FakeMmsTransport {
  const { clock, eventQueue, files, smsRole, telephony } = dependencies;
  const waitingMessagesByUrl = new Map<string, WaitingMms>();
  const sentMessages: FakeMmsTransport['sentMessages'] = [];
  const acknowledgements: FakeMmsTransport['acknowledgements'] = [];
  const carrier: FakeCarrier = {
    maxMessageSizeBytes: 300 * 1024,
    isGroupMmsEnabled: true,
    shouldAppendTransactionId: false,
    shouldAcknowledgeAtContentLocation: false,
    isMobileDataOn: true,
    responseStatus: STATUS_OK,
    deliveryStatus: DELIVERY_STATUSES.retrieved,
  };

  function getTransportError(): TransportError | null {
    if (!telephony.network.hasService) {
      return 'noService';
    }
    return carrier.isMobileDataOn ? null : 'mobileDataOff';
  }

  async function writePdu(pdu: Uint8Array): Promise<string> {
    const pduUri = `${files.documentDirectoryUri}pdus/${files.createUniqueName()}`;
    await files.writeBytes(pduUri, pdu);
    return pduUri;
  }

  async function pushPdu(pdu: Uint8Array, subId: number | null): Promise<void> {
    if (await smsRole.isHeld()) {
      eventQueue.queueEvent({ type: 'mmsPushReceived', pduUri: await writePdu(pdu), subId });
    }
  }

  async function receiveMms(mms: IncomingMms): Promise<WaitingMms> {
    const { from, otherRecipients = [], subject = null, body = '', attachments = [] } = mms;
    const { sims } = telephony.network;
    const sim = sims.find(({ subId }) => subId === mms.subId) ?? sims[0];
    const to = [sim?.phoneNumber ?? UNREPORTED_OWN_NUMBER, ...otherRecipients];
    const transactionId = `N${waitingMessagesByUrl.size + 1}`;
    const pdu = encodeRetrieveConfirmation(`R${transactionId}`, {
      from,
      to,
      subject,
      body,
      attachments,
    });
    const notificationPdu = encodeNotification(transactionId, {
      from,
      subject,
      contentLocation: carrier.shouldAppendTransactionId ? SERVER_URL : SERVER_URL + transactionId,
      sizeBytes: pdu.length,
      expirySeconds: EXPIRY_MS / SECOND_MS,
    });
    const waitingMms = {
      pdu,
      notificationPdu,
      subId: sim?.subId ?? null,
      expiresAtMs: clock.getTimeMs() + EXPIRY_MS,
    };
    waitingMessagesByUrl.set(SERVER_URL + transactionId, waitingMms);
    await pushPdu(notificationPdu, waitingMms.subId);
    return waitingMms;
  }

  async function downloadMms(
    locationUrl: string,
    subId: number | null,
    messageId: number,
  ): Promise<void> {
    const result = {
      type: 'mmsDownloadResult',
      messageId,
      pduUri: null,
      error: getTransportError(),
      httpStatus: null,
    } as const;
    const waitingMms = waitingMessagesByUrl.get(locationUrl);
    if (result.error !== null) {
      eventQueue.queueEvent(result);
    } else if (waitingMms?.subId === subId && clock.getTimeMs() < waitingMms.expiresAtMs) {
      eventQueue.queueEvent({ ...result, pduUri: await writePdu(waitingMms.pdu) });
    } else {
      eventQueue.queueEvent({ ...result, error: 'generic', httpStatus: 404 });
    }
  }

  async function sendMms(pdu: Uint8Array, subId: number | null, messageId: number): Promise<void> {
    const error = getTransportError() ?? telephony.network.sendError;
    if (error !== null) {
      eventQueue.queueEvent({ type: 'mmsSendResult', messageId, pduUri: null, error });
      return;
    }
    const { transactionId, to } = decodePdu(pdu);
    const { deliveryStatus, maxMessageSizeBytes } = carrier;
    const status =
      pdu.length > maxMessageSizeBytes ? CONTENT_NOT_ACCEPTED_STATUS : carrier.responseStatus;
    const mmsMessageId = `${transactionId}@mms.example`;
    if (status === STATUS_OK) {
      sentMessages.push({ pdu, subId });
    }
    if (!telephony.network.isReportingResults) {
      return;
    }
    const pduUri = await writePdu(
      encodeSendConfirmation(transactionId ?? '', status, mmsMessageId),
    );
    eventQueue.queueEvent({ type: 'mmsSendResult', messageId, pduUri, error: null });
    if (status === STATUS_OK && deliveryStatus !== null) {
      for (const recipient of to) {
        await pushPdu(encodeDeliveryReport(mmsMessageId, recipient, deliveryStatus), subId);
      }
    }
  }

  return {
    carrier,
    sentMessages,
    acknowledgements,
    pushPdu,
    receiveMms,
    downloadMms,
    sendMms,
    getCarrierConfig: async () => ({ ...carrier }),
    sendAcknowledgement: async (pdu, locationUrl, subId) => {
      if (getTransportError() === null) {
        acknowledgements.push({ pdu, locationUrl, subId });
      }
    },
  };
}
