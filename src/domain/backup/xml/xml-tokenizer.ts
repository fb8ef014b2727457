import { BackupError } from '../backup-error';
import { MAX_RECORD_LENGTH } from '../backup-format';
import { decodeReferences } from './decode-references';

export type XmlAttributes = Map<string, string>;

export type XmlToken =
  | { type: 'start'; name: string; attributes: XmlAttributes }
  | { type: 'end'; name: string }
  /** An undecoded piece of a `data` attribute. It precedes the 'start' token of its element. */
  | { type: 'data'; text: string };

type OpenTag = { name: string; attributes: XmlAttributes };

/** A comment, a declaration or instruction, an end tag, or the name of a start tag. */
const MARKUP_PATTERN =
  /<!--[^]*?-->|<(?:\?|!(?!--))[^>]*>|<\/([^\s>]+)\s*>|<([^\s/>!?]+)(?=[\s/>])/y;

/** The end of a start tag, the opening quote of `data`, or any other whole attribute. */
const TAG_CONTENT_PATTERN =
  /\s*(?:(\/?>)|data\s*=\s*(["'])|([^\s=<>]+)\s*=\s*(?:"([^"]*)"|'([^']*)'))/y;

/**
 * Tokenizes XML that arrives in chunks and keeps all its content in attributes. An attachment is one
 * `data` attribute of any length, which XML libraries would hold in memory. DTDs are ignored.
 */
export class XmlTokenizer {
  private buffer = '';
  private offset = 0;
  private tokens: XmlToken[] = [];
  private openTag: OpenTag | null = null;
  /** The quote character that ends the `data` attribute being read. */
  private dataQuote: string | null = null;

  /** Returns the tokens that `chunk` completes. */
  readChunk(chunk: string): XmlToken[] {
    this.buffer = this.buffer.slice(this.offset) + chunk;
    this.offset = 0;
    this.tokens = [];
    let hasAdvanced = true;
    while (hasAdvanced) {
      hasAdvanced = this.readNext();
    }
    if (this.buffer.length - this.offset > MAX_RECORD_LENGTH) {
      throw new BackupError('damaged');
    }
    return this.tokens;
  }

  /** Returns false when it needs the next chunk. */
  private readNext(): boolean {
    if (this.dataQuote !== null) {
      return this.readData(this.dataQuote);
    }
    return this.openTag === null ? this.readMarkup() : this.readTagContent(this.openTag);
  }

  private readMarkup(): boolean {
    const markupOffset = this.buffer.indexOf('<', this.offset);
    this.offset = markupOffset === -1 ? this.buffer.length : markupOffset;
    const match = this.consumePattern(MARKUP_PATTERN);
    const [, endName, startName] = match ?? [];
    if (endName !== undefined) {
      this.tokens.push({ type: 'end', name: endName });
    } else if (startName !== undefined) {
      this.openTag = { name: startName, attributes: new Map() };
    }
    return match !== null;
  }

  private readTagContent({ name, attributes }: OpenTag): boolean {
    const match = this.consumePattern(TAG_CONTENT_PATTERN);
    const [, tagEnd, dataQuote, attributeName, doubleQuoted, singleQuoted] = match ?? [];
    if (attributeName !== undefined) {
      const value = (doubleQuoted ?? singleQuoted ?? '').replace(/\r\n?/g, '\n');
      attributes.set(attributeName, decodeReferences(value));
    } else if (dataQuote !== undefined) {
      this.dataQuote = dataQuote;
    } else if (tagEnd !== undefined) {
      this.openTag = null;
      this.tokens.push({ type: 'start', name, attributes });
      if (tagEnd === '/>') {
        this.tokens.push({ type: 'end', name });
      }
    }
    return match !== null;
  }

  private readData(quote: string): boolean {
    const quoteOffset = this.buffer.indexOf(quote, this.offset);
    if (quoteOffset === -1) {
      this.tokens.push({ type: 'data', text: this.buffer.slice(this.offset) });
      this.offset = this.buffer.length;
      return false;
    }
    this.tokens.push({ type: 'data', text: this.buffer.slice(this.offset, quoteOffset) });
    this.offset = quoteOffset + 1;
    this.dataQuote = null;
    return true;
  }

  private consumePattern(pattern: RegExp): RegExpExecArray | null {
    pattern.lastIndex = this.offset;
    const match = pattern.exec(this.buffer);
    if (match !== null) {
      this.offset = pattern.lastIndex;
    }
    return match;
  }
}
