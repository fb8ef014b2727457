import type { Clipboard } from '../../src/services/clipboard';

export type FakeClipboard = Clipboard & { getText(): string | null };

export function createFakeClipboard(): FakeClipboard {
  let copiedText: string | null = null;
  return {
    getText: () => copiedText,
    copyText: async (text) => {
      copiedText = text;
    },
  };
}
