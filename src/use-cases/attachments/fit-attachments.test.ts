import { createTestPhone } from '../../../test/create-test-phone';
import { MAYA_ADDRESS, sendMms, writeAttachment } from '../../../test/mms-steps';
import { MINUTE_MS } from '../../domain/time/durations';
import { openThread } from '../threads/open-thread';
import { fitAttachments } from './fit-attachments';

const LIMIT_BYTES = 300 * 1024;
const LARGE_PHOTO = ['image/jpeg', 4_000_000];
const LARGE_VIDEO = ['video/mp4', 9_000_000];

/** Each file is `[contentType, sizeBytes]`. */
async function createDraft(...files) {
  const phone = await createTestPhone();
  phone.mmsTransport.carrier.maxMessageSizeBytes = LIMIT_BYTES;
  const attachments = await Promise.all(
    files.map(([contentType, sizeBytes]) =>
      writeAttachment(phone, { contentType, fileName: 'a', bytes: new Uint8Array(sizeBytes) }),
    ),
  );
  const threadId = await openThread(phone, [MAYA_ADDRESS]);
  const request = { threadId, body: 'Hello', attachments, chosenSubId: null };
  const fitDraft = (task = {}) =>
    fitAttachments(phone, request, {
      signal: new AbortController().signal,
      onProgress: () => {},
      ...task,
    });
  return { phone, attachments, fitDraft };
}

test.each([
  ['a photo', [LARGE_PHOTO]],
  ['ten photos', new Array(10).fill(LARGE_PHOTO)],
  ['a video', [LARGE_VIDEO]],
  ['a video, a photo and a document', [LARGE_VIDEO, LARGE_PHOTO, ['application/pdf', 90_000]]],
])('compresses %s until the PDU fits', async (_description, files) => {
  const { phone, fitDraft } = await createDraft(...files);

  await sendMms(phone, [MAYA_ADDRESS], { attachments: (await fitDraft()).attachments });

  expect(phone.mmsTransport.sentMessages[0].pdu.length).toBeLessThanOrEqual(LIMIT_BYTES);
});

test('keeps the order of the attachments', async () => {
  const { fitDraft } = await createDraft(LARGE_PHOTO, ['application/pdf', 9], ['image/png', 9]);

  expect((await fitDraft()).attachments.map(({ contentType }) => contentType)).toEqual([
    'image/jpeg',
    'application/pdf',
    'image/png',
  ]);
});

test('encodes a photo that already fits', async () => {
  const { attachments, fitDraft } = await createDraft(['image/jpeg', 500]);

  expect((await fitDraft()).attachments[0].uri).not.toBe(attachments[0].uri);
});

test('leaves a GIF that fits unchanged', async () => {
  const { attachments, fitDraft } = await createDraft(['image/gif', 500]);

  expect(await fitDraft()).toEqual({ type: 'fitted', attachments });
});

test('retries when the video encoder exceeds the requested bitrate', async () => {
  const { phone, fitDraft } = await createDraft(LARGE_VIDEO);
  phone.media.bitrateRatio = 2;

  expect((await fitDraft()).type).toBe('fitted');
});

test('refuses a document with its size and the limit', async () => {
  const { fitDraft } = await createDraft(['application/pdf', 2_000_000]);

  expect(await fitDraft()).toEqual({
    type: 'tooLarge',
    sizeBytes: expect.closeTo(2_000_000, -4),
    limitBytes: LIMIT_BYTES,
  });
});

test('refuses a long video', async () => {
  const { phone, fitDraft } = await createDraft(LARGE_VIDEO);
  phone.media.durationMs = 5 * MINUTE_MS;

  expect((await fitDraft()).type).toBe('tooLarge');
});

test('does not encode a video that is too long to fit', async () => {
  const { phone, fitDraft } = await createDraft(LARGE_VIDEO);
  phone.media.durationMs = 5 * MINUTE_MS;
  const encodeVideo = jest.spyOn(phone.mediaEncoder, 'encodeVideo');

  await fitDraft();

  expect(encodeVideo).not.toHaveBeenCalled();
});

test('refuses a photo that cannot be decoded', async () => {
  const { fitDraft } = await createDraft(['image/jpeg', 0]);

  expect(await fitDraft()).toEqual({ type: 'encodingFailed' });
});

test('reports a missing file', async () => {
  const { phone, attachments, fitDraft } = await createDraft(['application/pdf', 9]);
  await phone.files.deleteEntry(attachments[0].uri);

  expect(await fitDraft()).toEqual({ type: 'fileMissing' });
});

test('stops when the signal aborts', async () => {
  const { fitDraft } = await createDraft(LARGE_VIDEO);
  const controller = new AbortController();

  const result = await fitDraft({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(result).toEqual({ type: 'cancelled' });
});
