/** Small values encrypted with a key in Android's keystore. No backup includes them. */
export type SecureStore = {
  getValue(key: string): Promise<string | null>;
  setValue(key: string, value: string): Promise<void>;
  deleteValue(key: string): Promise<void>;
};
