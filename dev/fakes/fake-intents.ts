import type { ComposeIntent, Intents } from '../../src/services/intents';
import { createEmitter } from './create-emitter';

export type FakeIntents = Intents & {
  openedUrls: string[];
  /** Opens an `sms:` link or shares content, as another app would. */
  deliverComposeIntent(intent: Partial<ComposeIntent>): void;
};

export function createFakeIntents(): FakeIntents {
  const { subscribe, emitChange } = createEmitter();
  const openedUrls: string[] = [];
  let pendingIntent: ComposeIntent | null = null;

  return {
    subscribe,
    openedUrls,
    openUrl: async (url) => void openedUrls.push(url),
    deliverComposeIntent: (intent) => {
      pendingIntent = {
        uri: null,
        address: null,
        text: null,
        attachments: [],
        refusedFileCount: 0,
        ...intent,
      };
      emitChange();
    },
    takeComposeIntent: async () => {
      const intent = pendingIntent;
      pendingIntent = null;
      return intent;
    },
  };
}
