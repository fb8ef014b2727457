import '@expo/metro-runtime';

import { registerApp } from '../src/register-app';
import { createPreview } from './preview/create-preview';
import { emulateBackButton } from './preview/emulate-back-button';
import { PreviewFrame } from './preview/preview-frame';

emulateBackButton();
window.preview = createPreview(window.previewOptions);
registerApp(window.preview.loadServices, window.preview.phone, PreviewFrame);
