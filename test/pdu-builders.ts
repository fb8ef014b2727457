/** Writes PDU bytes by hand, so that decoder tests do not depend on the encoder. */
type Chunk = number | string | Uint8Array;

export function buildBytes(...chunks: Chunk[]) {
  const buffers = chunks.map((chunk) => Buffer.from(typeof chunk === 'number' ? [chunk] : chunk));
  return new Uint8Array(Buffer.concat(buffers));
}

/** Prefixes a Value-length. The value must be shorter than 128 bytes. */
export function buildData(...chunks: Chunk[]) {
  const bytes = buildBytes(...chunks);
  return buildBytes(...(bytes.length < 31 ? [] : [31]), bytes.length, bytes);
}

/** `headers` start with the Content-Type value. Both lengths must be below 128 bytes. */
export function buildPart(headers: Chunk[], data: Chunk) {
  const headerBytes = buildBytes(...headers);
  const dataBytes = buildBytes(data);
  return buildBytes(headerBytes.length, dataBytes.length, headerBytes, dataBytes);
}

/** An m-retrieve-conf with `headers` and a multipart.mixed body. */
export function buildRetrieveConfirmation(headers: Chunk[], parts: Uint8Array[] = []) {
  return buildBytes(0x8c, 0x84, 0x8d, 0x92, ...headers, 0x84, 0xa3, parts.length, ...parts);
}
