import { MalformedPduError } from './malformed-pdu-error';

export const HIGH_BIT = 0x80;
export const LENGTH_QUOTE = 0x1f;
/** Precedes text whose first byte would otherwise read as an octet or a length. */
export const TEXT_QUOTE = 0x7f;
const MAX_UINTVAR_BYTE_COUNT = 5;

/**
 * The first byte of any WSP value tells its form and so its length (WAP-230 section 8.4.1.2).
 * That is how unknown headers and parameters are skipped.
 */
export type WspValue =
  | { form: 'octet'; octet: number }
  | { form: 'text'; bytes: Uint8Array }
  | { form: 'data'; reader: WspReader };

/** A bounds-checked cursor. It returns views, so no declared length causes an allocation. */
export class WspReader {
  private offset = 0;

  /** `baseOffset` is the position of `bytes` in the PDU, for error messages. */
  constructor(
    private readonly bytes: Uint8Array,
    private readonly baseOffset = 0,
  ) {}

  hasBytes(): boolean {
    return this.offset < this.bytes.length;
  }

  peekByte(): number {
    const byte = this.bytes[this.offset];
    if (byte === undefined) {
      throw this.createError('data ends inside a value');
    }
    return byte;
  }

  readByte(): number {
    const byte = this.peekByte();
    this.offset += 1;
    return byte;
  }

  readUintvar(): number {
    let value = 0;
    for (let index = 0; index < MAX_UINTVAR_BYTE_COUNT; index += 1) {
      const byte = this.readByte();
      value = value * HIGH_BIT + (byte % HIGH_BIT);
      if (byte < HIGH_BIT) {
        return value;
      }
    }
    throw this.createError(`uintvar exceeds ${MAX_UINTVAR_BYTE_COUNT} bytes`);
  }

  peekRemainingBytes(): Uint8Array {
    return this.bytes.subarray(this.offset);
  }

  readRemainingBytes(): Uint8Array {
    return this.readBytes(this.bytes.length - this.offset);
  }

  /** Returns a reader of the next `byteCount` bytes. */
  readSlice(byteCount: number): WspReader {
    const sliceOffset = this.baseOffset + this.offset;
    return new WspReader(this.readBytes(byteCount), sliceOffset);
  }

  readValue(): WspValue {
    const firstByte = this.peekByte();
    if (firstByte >= HIGH_BIT) {
      return { form: 'octet', octet: this.readByte() };
    }
    if (firstByte > LENGTH_QUOTE) {
      return { form: 'text', bytes: this.readNullTerminatedBytes() };
    }
    this.offset += 1;
    const byteCount = firstByte === LENGTH_QUOTE ? this.readUintvar() : firstByte;
    return { form: 'data', reader: this.readSlice(byteCount) };
  }

  /** Reads a value that must be text. Some encoders omit the quote before a non-ASCII start. */
  readTextValue(): WspValue {
    return this.peekByte() >= HIGH_BIT
      ? { form: 'text', bytes: this.readNullTerminatedBytes() }
      : this.readValue();
  }

  createError(reason: string): MalformedPduError {
    return new MalformedPduError(`${reason} at offset=${this.baseOffset + this.offset}`);
  }

  private readBytes(byteCount: number): Uint8Array {
    const remainingCount = this.bytes.length - this.offset;
    if (byteCount > remainingCount) {
      throw this.createError(`byteCount=${byteCount} exceeds remainingCount=${remainingCount}`);
    }
    this.offset += byteCount;
    return this.bytes.subarray(this.offset - byteCount, this.offset);
  }

  private readNullTerminatedBytes(): Uint8Array {
    const terminatorOffset = this.bytes.indexOf(0, this.offset);
    if (terminatorOffset === -1) {
      throw this.createError('text has no terminator');
    }
    return this.readBytes(terminatorOffset - this.offset + 1).subarray(0, -1);
  }
}
