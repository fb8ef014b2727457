import { File } from 'expo-file-system';
import { lazy } from 'react';

import { fileOpenerModule } from '../../modules/media/file-opener-module';
import { mediaReaderModule } from '../../modules/media/media-reader-module';
import { textRecognizerModule } from '../../modules/media/text-recognizer-module';
import type { FileOpener, MediaServices } from '../services/media-services';
import { gallery } from './media/gallery';
import { locator } from './media/locator';
import { mediaEncoder } from './media/media-encoder';

const fileOpener: FileOpener = {
  openFile: async ({ uri, contentType }) =>
    (await fileOpenerModule.openFile(new File(uri).contentUri, contentType)) ? 'opened' : 'noApp',
};

export function createMediaServices(): MediaServices {
  return {
    fileOpener,
    gallery,
    locator,
    mediaEncoder,
    mediaReader: mediaReaderModule,
    // Lazy, so that the background task evaluates no view code.
    mediaViews: {
      AudioInput: lazy(() => import('./media/audio-input')),
      AudioOutput: lazy(() => import('./media/audio-output')),
      CameraPreview: lazy(() => import('./media/camera-preview')),
      ImageView: lazy(() => import('./media/image-view')),
      VideoPlayer: lazy(() => import('./media/video-player')),
    },
    textRecognizer: textRecognizerModule,
  };
}
