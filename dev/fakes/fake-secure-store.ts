import type { SecureStore } from '../../src/services/secure-store';

export type FakeSecureStore = SecureStore & { values: Map<string, string> };

export function createFakeSecureStore(): FakeSecureStore {
  const values = new Map<string, string>();
  return {
    values,
    getValue: async (key) => values.get(key) ?? null,
    setValue: async (key, value) => void values.set(key, value),
    deleteValue: async (key) => void values.delete(key),
  };
}
