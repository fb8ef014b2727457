import { isMimeText, readMimeEntities } from './mime-multipart';
import { readPartHeaders, toPartHeaders, type Entity } from './part-headers';
import type { PduPart } from './pdu';
import { decodeTransferEncoding } from './transfer-encoding';
import type { WspReader, WspValue } from './wsp-reader';

const MAX_NESTING_DEPTH = 8;
const MAX_PART_COUNT = 1000;
const MULTIPART_PATTERN = /^(application\/vnd\.wap\.multipart\.|multipart\/)/i;

/** Decodes the rest of `reader` as a body whose Content-Type header is `contentType`. */
export function decodeBody(contentType: WspValue, reader: WspReader): PduPart[] {
  return decodeEntity({ headers: toPartHeaders(contentType, new Map()), reader }, 0);
}

/** `depth` is the number of multiparts that enclose `entity`. */
function decodeEntity(entity: Entity, depth: number): PduPart[] {
  const { headers, reader } = entity;
  if (!MULTIPART_PATTERN.test(headers.contentType.type)) {
    return [toPart(entity)];
  }
  if (depth >= MAX_NESTING_DEPTH) {
    throw reader.createError(`multipart nesting exceeds ${MAX_NESTING_DEPTH} levels`);
  }
  // A nested multipart declares its length, so an empty one is not a truncation.
  if (depth > 0 && !reader.hasBytes()) {
    return [];
  }
  const parts: PduPart[] = [];
  for (const child of readChildEntities(entity)) {
    parts.push(...decodeEntity(child, depth + 1));
    if (parts.length > MAX_PART_COUNT) {
      throw reader.createError(`part count exceeds ${MAX_PART_COUNT}`);
    }
  }
  return parts;
}

function toPart({ headers, reader }: Entity): PduPart {
  const { contentType, transferEncoding, ...names } = headers;
  const charset = contentType.parameters.get('charset') ?? null;
  return {
    ...names,
    contentType: contentType.type,
    charset: typeof charset === 'string' ? charset.toLowerCase() : charset,
    bytes: decodeTransferEncoding(reader.readRemainingBytes(), transferEncoding),
  };
}

function readChildEntities({ headers, reader }: Entity): Iterable<Entity> {
  const boundary = headers.contentType.parameters.get('boundary');
  return typeof boundary === 'string' && isMimeText(reader, boundary)
    ? readMimeEntities(reader, boundary)
    : readWspEntities(reader);
}

function* readWspEntities(reader: WspReader): Generator<Entity> {
  const entryCount = reader.readUintvar();
  // WSP 1.3 lets an encoder write zero, in which case the entries fill the body.
  for (let index = 0; entryCount === 0 ? hasEntry(reader) : index < entryCount; index += 1) {
    const headerByteCount = reader.readUintvar();
    const dataByteCount = reader.readUintvar();
    const headers = readPartHeaders(reader.readSlice(headerByteCount));
    yield { headers, reader: reader.readSlice(dataByteCount) };
  }
}

/** An entry has at least one header byte, so a null byte is padding. */
function hasEntry(reader: WspReader): boolean {
  return reader.hasBytes() && reader.peekByte() !== 0;
}
