import type { Unsubscribe } from '../../src/services/unsubscribe';

export type Emitter = {
  subscribe(listener: () => void): Unsubscribe;
  emitChange(): void;
};

export function createEmitter(): Emitter {
  const listeners = new Set<() => void>();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitChange: () => listeners.forEach((listener) => listener()),
  };
}
