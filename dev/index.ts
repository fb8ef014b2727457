import '@expo/metro-runtime';

import { registerApp } from '../src/register-app';
import { createPreview } from './preview/create-preview';
import { emulateAtomicTextEdits } from './preview/emulate-atomic-text-edits';
import { emulateBackButton } from './preview/emulate-back-button';
import { emulateTouchSlop } from './preview/emulate-touch-slop';
import { ignoreKeyboardPropWarnings } from './preview/ignore-keyboard-prop-warnings';
import { PreviewFrame } from './preview/preview-frame';
import { reportFontScale } from './preview/report-font-scale';

emulateAtomicTextEdits();
emulateBackButton();
emulateTouchSlop();
ignoreKeyboardPropWarnings();
reportFontScale(window.previewOptions?.fontScale ?? 1);
window.preview = createPreview(window.previewOptions);
registerApp(window.preview.loadServices, window.preview.phone, PreviewFrame);
