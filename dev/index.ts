import '@expo/metro-runtime';

import { registerApp } from '../src/register-app';
import { createPreview } from './preview/create-preview';
import { PreviewFrame } from './preview/preview-frame';

window.preview = createPreview(window.previewOptions);
registerApp(window.preview.loadServices, PreviewFrame);
