import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../services/clipboard';

export const clipboard: Clipboard = {
  copyText: async (text) => {
    // Keeps a one-time code out of the clipboard preview and the keyboard's history.
    await setStringAsync(text, { android: { isSensitive: true } });
  },
};
