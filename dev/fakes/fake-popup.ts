import type { Popup, PopupMessage } from '../../src/services/popup';
import { createEmitter, type Emitter } from './create-emitter';
import type { FakePermissions } from './fake-permissions';

export type FakePopup = Popup & {
  getMessage(): PopupMessage | null;
  dismissMessage(): void;
  subscribe: Emitter['subscribe'];
};

export function createFakePopup(permissions: FakePermissions): FakePopup {
  const { subscribe, emitChange } = createEmitter();
  let visibleMessage: PopupMessage | null = null;

  function setMessage(message: PopupMessage | null): void {
    visibleMessage = message;
    emitChange();
  }

  return {
    subscribe,
    getMessage: () => visibleMessage,
    dismissMessage: () => setMessage(null),
    showMessage: async (message) => {
      if (permissions.isGranted('overlay')) {
        setMessage(message);
      }
    },
  };
}
