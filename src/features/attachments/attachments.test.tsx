import { act, screen, waitFor } from '@testing-library/react-native';

import { PERSON_ADDRESS, SCAM_BODY } from '../../../test/messaging-steps';
import { listSentPdus, PHOTO, receiveMms } from '../../../test/mms-steps';
import { flushTimers, pressButton } from '../../../test/screen-steps';
import { findComposer, renderThread, typeMessage } from '../../../test/thread-steps';
import { getDraft } from '../../database/drafts';
import { listThreadSchedules } from '../../database/schedules';
import { HOUR_MS } from '../../domain/time/durations';

const LARGE_PHOTO = { contentType: 'image/jpeg', bytes: new Uint8Array(4_000_000) };
const LARGE_VIDEO = { contentType: 'video/mp4', bytes: new Uint8Array(5 * 1024 * 1024) };
const LIMIT_BYTES = 300 * 1024;

function renderComposer() {
  return renderThread({
    beforeRender: (phone) => (phone.mmsTransport.carrier.maxMessageSizeBytes = LIMIT_BYTES),
  });
}

async function selectSource(name) {
  await pressButton('Attach');
  await pressButton(name);
}

async function attachFromGallery(phone, file) {
  phone.media.gallerySelection = [file];
  await selectSource('Gallery');
  await screen.findByRole('button', { name: /^Remove/ });
}

/** Returns the function that lets the encoder continue. */
function pauseImageEncoder({ mediaEncoder }) {
  const { promise, resolve } = Promise.withResolvers();
  const { encodeImage } = mediaEncoder;
  mediaEncoder.encodeImage = (...parameters) => promise.then(() => encodeImage(...parameters));
  return () => act(async () => resolve());
}

function receiveFile(phone, file = PHOTO) {
  return receiveMms(phone, { from: PERSON_ADDRESS, attachments: [file] });
}

/** Resolves to the mock of the view that decodes the photo. */
async function renderScamPhoto() {
  const ImageView = jest.fn(() => null);
  await renderThread({
    beforeRender: (phone) => {
      phone.mediaViews.ImageView = ImageView;
      return receiveMms(phone, { from: PERSON_ADDRESS, body: SCAM_BODY, attachments: [PHOTO] });
    },
  });
  return ImageView;
}

describe('attaching', () => {
  test.each([
    ['Camera', 'camera'],
    ['Voice', 'microphone'],
    ['Location', 'location'],
    ['Contact', 'contacts'],
  ])('a refused permission for %s shows a toast and keeps the sheet', async (source, name) => {
    const { phone } = await renderComposer();
    phone.permissions.setStatus(name, 'denied');
    phone.permissions.setResponse(name, 'denied');

    await selectSource(source);

    expect(await screen.findByText(new RegExp(`^Allow .*${name}`))).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Gallery' })).toBeOnTheScreen();
  });

  test('a removed attachment leaves the draft', async () => {
    const { phone, thread } = await renderComposer();
    await attachFromGallery(phone, PHOTO);
    await flushTimers();

    await pressButton('Remove Photo');
    await flushTimers();

    expect((await getDraft(phone.database, thread.id)).attachments).toEqual([]);
  });

  test('a file over the limit is refused when it is picked', async () => {
    const { phone } = await renderComposer();
    const bytes = new Uint8Array(2 * 1024 * 1024);
    phone.documents.setNextDocument({ contentType: 'application/pdf', fileName: 'a.pdf', bytes });

    await selectSource('File');

    expect(await screen.findByText('This file is 2 MB and the limit is 300 KB.')).toBeOnTheScreen();
  });

  test('a recording stops at the longest duration that fits', async () => {
    const { phone } = await renderComposer();
    phone.media.durationMs = HOUR_MS;

    await selectSource('Voice');

    expect(await screen.findByRole('button', { name: 'Remove Audio' })).toBeOnTheScreen();
  });

  test('a location follows the typed text', async () => {
    await renderComposer();
    await typeMessage('I am here');

    await selectSource('Location');

    expect(await findComposer()).toHaveDisplayValue(/^I am here\shttps:.*12\.97623,77\.59291$/);
  });
});

describe('sending', () => {
  test('a video that cannot fit is refused, and the draft stays', async () => {
    const { phone } = await renderComposer();
    phone.media.durationMs = HOUR_MS;
    await attachFromGallery(phone, LARGE_VIDEO);
    await typeMessage('The concert');

    await pressButton('Send');

    expect(await screen.findByText(/is 5 MB and the limit is 300 KB/)).toBeOnTheScreen();
    expect(await findComposer()).toHaveDisplayValue('The concert');
  });

  test('a photo is compressed before it is scheduled', async () => {
    const { phone, thread } = await renderComposer();
    phone.permissions.setStatus('exactAlarms', 'granted');
    await act(() => phone.appActivity.setActive(true));
    await attachFromGallery(phone, LARGE_PHOTO);

    await pressButton(/^Schedule/);
    await pressButton(/Tomorrow morning/);
    await flushTimers();

    const [schedule] = await listThreadSchedules(phone.database, thread.id);
    expect(schedule.attachments[0].sizeBytes).toBeLessThan(LIMIT_BYTES);
  });

  test('text typed during compression stays in the composer', async () => {
    const { phone } = await renderComposer();
    const resumeEncoder = pauseImageEncoder(phone);
    await attachFromGallery(phone, LARGE_PHOTO);
    await pressButton('Send');

    await typeMessage('Next');
    await resumeEncoder();

    await waitFor(() => expect(listSentPdus(phone)).toHaveLength(1));
    expect(await findComposer()).toHaveDisplayValue('Next');
  });

  test('cancelling the compression sends nothing and keeps the attachment', async () => {
    const { phone } = await renderComposer();
    const resumeEncoder = pauseImageEncoder(phone);
    await attachFromGallery(phone, LARGE_PHOTO);
    await pressButton('Send');

    await pressButton('Cancel');
    await resumeEncoder();

    expect(await screen.findByRole('button', { name: 'Remove Photo' })).toBeOnTheScreen();
    expect(listSentPdus(phone)).toEqual([]);
  });
});

describe('received attachments', () => {
  test('the viewer saves the original bytes', async () => {
    const { phone } = await renderThread({ beforeRender: receiveFile });

    await pressButton('Photo');
    await pressButton('Save');

    await waitFor(() => expect(phone.documents.savedDocuments).toEqual([PHOTO]));
  });

  test.each(['application/pdf', 'audio/mp4', 'video/mp4'])(
    'a missing %s file shows a notice',
    async (contentType) => {
      await renderThread({
        beforeRender: async (phone) => {
          const { message } = await receiveFile(phone, { ...PHOTO, contentType });
          await phone.files.deleteEntry(message.attachments[0].uri);
        },
      });

      expect(await screen.findByText('No longer on this phone')).toBeOnTheScreen();
    },
  );

  test('a photo in a scam is not decoded before a confirmation', async () => {
    const ImageView = await renderScamPhoto();

    await pressButton(/Hidden for your safety/);

    expect(ImageView).not.toHaveBeenCalled();
  });

  test('a photo in a scam is decoded after a confirmation', async () => {
    const ImageView = await renderScamPhoto();
    await pressButton(/Hidden for your safety/);

    await pressButton('Show');

    expect(ImageView).toHaveBeenCalled();
  });
});
