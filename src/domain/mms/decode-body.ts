import { readPartHeaders, type ParameterizedValue, type PartHeaders } from './part-headers';
import type { PduPart } from './pdu';
import { decodeTransferEncoding } from './transfer-encoding';
import type { WspReader, WspValue } from './wsp-reader';

const MAX_NESTING_DEPTH = 8;
const MAX_PART_COUNT = 1000;
const MULTIPART_PATTERN = /^(application\/vnd\.wap\.multipart\.|multipart\/)/i;

/** Decodes the rest of `reader` as a body whose Content-Type header is `contentType`. */
export function decodeBody(contentType: WspValue, reader: WspReader): PduPart[] {
  return decodeEntity(readPartHeaders(contentType, reader.readSlice(0)), reader, 0);
}

function decodeEntity(headers: PartHeaders, reader: WspReader, depth: number): PduPart[] {
  const { contentType, transferEncoding, ...names } = headers;
  if (isBinaryMultipart(contentType)) {
    return decodeMultipart(reader, depth + 1);
  }
  const charset = contentType.parameters.get('charset') ?? null;
  return [
    {
      ...names,
      contentType: contentType.type,
      charset: typeof charset === 'string' ? charset.toLowerCase() : charset,
      bytes: decodeTransferEncoding(reader.readRemainingBytes(), transferEncoding),
    },
  ];
}

/** A `multipart/` type with a boundary is MIME text, which is kept whole as one part. */
function isBinaryMultipart({ type, parameters }: ParameterizedValue): boolean {
  const isMimeText = type.toLowerCase().startsWith('multipart/') && parameters.has('boundary');
  return MULTIPART_PATTERN.test(type) && !isMimeText;
}

function decodeMultipart(reader: WspReader, depth: number): PduPart[] {
  if (depth > MAX_NESTING_DEPTH) {
    throw reader.createError(`multipart nesting exceeds ${MAX_NESTING_DEPTH} levels`);
  }
  const entryCount = reader.readUintvar();
  const parts: PduPart[] = [];
  // WSP 1.3 lets an encoder write zero, in which case the entries fill the body.
  for (let index = 0; entryCount === 0 ? reader.hasBytes() : index < entryCount; index += 1) {
    const headerByteCount = reader.readUintvar();
    const dataByteCount = reader.readUintvar();
    const headerReader = reader.readSlice(headerByteCount);
    const headers = readPartHeaders(headerReader.readValue(), headerReader);
    parts.push(...decodeEntity(headers, reader.readSlice(dataByteCount), depth));
    if (parts.length > MAX_PART_COUNT) {
      throw reader.createError(`part count exceeds ${MAX_PART_COUNT}`);
    }
  }
  return parts;
}
