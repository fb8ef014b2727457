import type { SecureStore } from '../../src/services/secure-store';

export type FakeSecureStore = SecureStore & { values: Map<string, string> };

export function createFakeSecureStore(): FakeSecureStore {
  const values = new Map<string, string>();
  return {
    values,
    getValue: async (key) => values.get(validateKey(key)) ?? null,
    setValue: async (key, value) => void values.set(validateKey(key), value),
    deleteValue: async (key) => void values.delete(validateKey(key)),
  };
}

function validateKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`key has a character that expo-secure-store rejects: key=${key}`);
  }
  return key;
}
