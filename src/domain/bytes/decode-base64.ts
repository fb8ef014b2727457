/** Throws when `digits` is not base64. */
export function decodeBase64(digits: string): Uint8Array {
  const binary = atob(digits);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index);
  }
  return bytes;
}
