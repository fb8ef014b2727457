import type { FakePhone } from '../../fakes/create-fake-phone';
import { pickBrowserFiles } from '../browser-files';
import { createBrowserEncoder } from './browser-encoder';
import { readBlob } from './browser-media';
import { createBrowserReader } from './browser-reader';
import { AudioOutput, ImageView, VideoPlayer } from './playback-views';
import { SimulatedCamera } from './simulated-camera';
import { SimulatedMicrophone } from './simulated-microphone';
import { recognizeWithTesseract } from './tesseract';

/** Replaces the media fakes, which only model sizes, with ones that decode, encode and play. */
export function connectBrowserMedia(phone: FakePhone): void {
  const { files, gallery, media } = phone;

  phone.gallery = {
    pickMedia: async (maxCount) => {
      media.gallerySelection = await pickBrowserFiles(['image/*', 'video/*'], maxCount);
      return gallery.pickMedia(maxCount);
    },
    pickImage: async () => {
      media.gallerySelection = await pickBrowserFiles(['image/*'], 1);
      return gallery.pickImage();
    },
  };
  phone.mediaEncoder = createBrowserEncoder(files);
  phone.mediaReader = createBrowserReader(files);
  phone.mediaViews = {
    AudioInput: SimulatedMicrophone,
    AudioOutput,
    CameraPreview: SimulatedCamera,
    ImageView,
    VideoPlayer,
  };
  phone.textRecognizer = {
    recognizeText: async (imageUri) => {
      if (media.isRecognizerFailing) {
        throw new Error('Text recognition failed');
      }
      return recognizeWithTesseract(await readBlob(files, imageUri));
    },
  };
}
