import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStore } from '../services/secure-store';

/** A key may contain only letters, digits, `.`, `-` and `_`. */
export const secureStore: SecureStore = {
  getValue: (key) => getItemAsync(key),
  setValue: (key, value) => setItemAsync(key, value),
  deleteValue: (key) => deleteItemAsync(key),
};
