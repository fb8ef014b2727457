import type { MmsTransport } from '../../src/services/mms-transport';
import type { FakeEventQueue } from './fake-event-queue';

export type FakeMmsTransport = MmsTransport;

/** A phone whose mobile data is off. */
export function createFakeMmsTransport({
  eventQueue,
}: {
  eventQueue: FakeEventQueue;
}): FakeMmsTransport {
  const failure = { pduUri: null, error: 'mobileDataOff' } as const;
  return {
    getCarrierConfig: async () => ({
      maxMessageSizeBytes: 300 * 1024,
      isGroupMmsEnabled: true,
      shouldAppendTransactionId: false,
      shouldAcknowledgeAtContentLocation: false,
    }),
    downloadMms: async (_locationUrl, _subId, messageId) => {
      eventQueue.queueEvent({ type: 'mmsDownloadResult', messageId, httpStatus: null, ...failure });
    },
    sendMms: async (_pdu, _subId, messageId) => {
      eventQueue.queueEvent({ type: 'mmsSendResult', messageId, ...failure });
    },
    sendAcknowledgement: async () => {},
  };
}
