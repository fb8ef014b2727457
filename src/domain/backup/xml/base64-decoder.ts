import { decodeBase64 } from '../../bytes/decode-base64';
import { decodeReferences } from './decode-references';

const DIGITS_PER_GROUP = 4;
const MAX_REFERENCE_LENGTH = 10;

/** Decodes the base64 text of one XML attribute, piece by piece. */
export class Base64Decoder {
  /** False once the text has proved not to be base64. */
  isValid = true;
  private pendingText = '';

  decodePiece(piece: string): Uint8Array {
    const text = decodeReferences(this.pendingText + piece).replace(/\s+/g, '');
    // A piece can end inside a line break that is written as `&#10;`.
    const referenceOffset = text.indexOf('&', text.length - MAX_REFERENCE_LENGTH);
    const digitCount = referenceOffset === -1 ? text.length : referenceOffset;
    const decodableCount = digitCount - (digitCount % DIGITS_PER_GROUP);
    this.pendingText = text.slice(decodableCount);
    return this.decodeDigits(text.slice(0, decodableCount));
  }

  /** Decodes a last group that has no padding. */
  decodeRemainder(): Uint8Array {
    return this.decodeDigits(this.pendingText);
  }

  private decodeDigits(digits: string): Uint8Array {
    try {
      return decodeBase64(digits);
    } catch {
      this.isValid = false;
      return new Uint8Array();
    }
  }
}
