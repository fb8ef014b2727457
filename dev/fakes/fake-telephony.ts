import type { CountryCode } from 'libphonenumber-js/min';
import { SegmentedMessage } from 'sms-segments-calculator';

import type { TransportError } from '../../src/domain/messages/message-status';
import type { DeliveryStatus } from '../../src/domain/messages/system-message';
import type { Subscription } from '../../src/domain/sims/subscription';
import type { Telephony } from '../../src/services/telephony';
import type { FakeEventQueue } from './fake-event-queue';
import type { FakePermissions } from './fake-permissions';

export type FakeSim = Subscription & { countryCode: CountryCode };

export const INDIAN_SIM: FakeSim = {
  subId: 3,
  slotIndex: 0,
  carrierName: 'Airtel',
  phoneNumber: '+919000000001',
  countryCode: 'IN',
};

/** Like many SIMs, it does not report its own number. */
export const US_SIM: FakeSim = {
  subId: 7,
  slotIndex: 1,
  carrierName: 'T-Mobile',
  phoneNumber: null,
  countryCode: 'US',
};

type SentSms = { address: string; body: string; subId: number | null; messageId: number };

/** Mutable conditions that apply to later sends. */
export type FakeNetwork = {
  /** The first is Android's default SIM for SMS. */
  sims: FakeSim[];
  hasService: boolean;
  sendError: TransportError | null;
  /** False sends the message but reports no result. */
  isReportingResults: boolean;
  /** 'none' sends no delivery report. */
  deliveryStatus: DeliveryStatus;
};

export type FakeTelephony = Telephony & {
  network: FakeNetwork;
  /** The messages that left the phone. */
  sentMessages: SentSms[];
};

export function createFakeTelephony(
  permissions: FakePermissions,
  eventQueue: FakeEventQueue,
): FakeTelephony {
  const sentMessages: SentSms[] = [];
  const network: FakeNetwork = {
    sims: [INDIAN_SIM, US_SIM],
    hasService: true,
    sendError: null,
    isReportingResults: true,
    deliveryStatus: 'delivered',
  };

  function findSim(subId: number | null): FakeSim | undefined {
    return subId === null ? network.sims[0] : network.sims.find((sim) => sim.subId === subId);
  }

  function reportResults(messageId: number, partCount: number, error: TransportError | null): void {
    for (let partIndex = 0; partIndex < partCount; partIndex++) {
      eventQueue.queueEvent({ type: 'smsSendResult', messageId, partIndex, partCount, error });
    }
    const { deliveryStatus } = network;
    if (error === null && deliveryStatus !== 'none') {
      eventQueue.queueEvent({ type: 'smsDeliveryResult', messageId, deliveryStatus });
    }
  }

  return {
    network,
    sentMessages,
    listSubscriptions: async () => (permissions.isGranted('phone') ? network.sims : []),
    getDefaultSubId: async () => findSim(null)?.subId ?? null,
    getCountryCode: (subId) => (findSim(subId) ?? findSim(null))?.countryCode ?? 'US',
    // Without the permission, Android does not report the state.
    hasService: async () => network.hasService || !permissions.isGranted('phone'),
    sendSms: async (addresses, body, subId, messageId) => {
      permissions.requirePermission('sms');
      if (addresses.length === 0 || addresses.some((address) => address.trim() === '')) {
        throw new Error(`addresses is empty or has a blank entry: messageId=${messageId}`);
      }
      if (body === '') {
        throw new Error(`body is empty: messageId=${messageId}`);
      }
      const hasService = network.hasService && findSim(subId) !== undefined;
      const error = hasService ? network.sendError : 'noService';
      if (error === null) {
        sentMessages.push(...addresses.map((address) => ({ address, body, subId, messageId })));
      }
      if (network.isReportingResults) {
        const partCount = addresses.length * new SegmentedMessage(body).segmentsCount;
        reportResults(messageId, partCount, error);
      }
    },
  };
}
