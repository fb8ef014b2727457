import englishData from '@tesseract.js-data/eng';
import { act, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createWorker, OEM } from 'tesseract.js';

import { pressButton } from '../screen-steps';
import { findComposer, renderThread } from '../thread-steps';

const IMAGE_PATH = path.join(__dirname, '../fixtures/station-note.jpg');

let worker;

beforeAll(async () => {
  worker = await createWorker('eng', OEM.LSTM_ONLY, {
    cacheMethod: 'none',
    langPath: englishData.langPath,
  });
});

afterAll(() => worker.terminate());

test('check 11: the text of an image appears in the composer with no network', async () => {
  const { phone } = await renderThread();
  phone.telephony.network.hasService = false;
  phone.mmsTransport.carrier.isMobileDataOn = false;
  phone.media.gallerySelection = [{ contentType: 'image/jpeg', bytes: readFileSync(IMAGE_PATH) }];
  const recognizeText = jest
    .spyOn(phone.textRecognizer, 'recognizeText')
    .mockImplementation(
      async (uri) => (await worker.recognize(await phone.files.readBytes(uri))).data.text,
    );

  await pressButton('Scan text');
  await pressButton('Choose an image');
  await waitFor(() => expect(recognizeText).toHaveBeenCalled());
  await act(() => recognizeText.mock.results[0].value);
  await pressButton('Insert');

  expect(await findComposer()).toHaveDisplayValue(/^Meet at Platform 4\s+Train leaves at 18:45$/);
});
