import { createSystemMessage } from '../../src/domain/messages/system-message';
import type { MmsAttachment } from '../../src/domain/mms/message-content';
import { SECOND_MS } from '../../src/domain/time/durations';
import type { FakePhone } from '../fakes/create-fake-phone';
import { US_SIM } from '../fakes/fake-telephony';
import { drawLandscape } from './draw-landscape';
import { SAMPLE_CONTACTS } from './sample-contacts';
import { resolveSampleTime, type SampleTime } from './sample-time';
import { synthesizeMelody } from './synthesize-melody';

/** Separate from `addSampleInbox`, because drawing the photo needs a browser. */
export async function addSampleMedia(phone: FakePhone): Promise<void> {
  await addIncomingMms(phone, [1, '17:51'], await drawLandscape());
  await addIncomingMms(phone, 4, synthesizeMelody(12 * SECOND_MS));
}

async function addIncomingMms(
  { clock, files, messageStore }: FakePhone,
  time: SampleTime,
  { contentType, fileName, bytes }: MmsAttachment,
): Promise<void> {
  const uri = `content://mms/part/${files.createUniqueName()}`;
  await files.writeBytes(uri, bytes);
  messageStore.addMessage(
    createSystemMessage({
      isMms: true,
      box: 'inbox',
      sender: SAMPLE_CONTACTS.ananya.address,
      body: '',
      attachments: [{ uri, contentType, fileName, sizeBytes: bytes.length }],
      dateMs: resolveSampleTime(time, clock.getTimeMs()),
      subId: US_SIM.subId,
      isRead: true,
    }),
  );
}
