import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../services/clipboard';

export const clipboard: Clipboard = {
  copyText: async (text) => {
    await setStringAsync(text);
  },
};
