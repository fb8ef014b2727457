import { BackupError } from '../../domain/backup/backup-error';
import { getMediaPath } from '../../domain/backup/backup-format';
import { Base64Decoder } from '../../domain/backup/xml/base64-decoder';
import type { XmlMessage } from '../../domain/backup/xml/convert-elements';
import { XmlTokenizer, type XmlAttributes } from '../../domain/backup/xml/xml-tokenizer';
import { BINARY_CONTENT_TYPE } from '../../domain/mms/content-types';
import type { Files, FileWriter } from '../../services/files';

type PartFile = {
  path: string;
  writer: FileWriter;
  decoder: Base64Decoder;
  characterCount: number;
};

/** An absent attachment is written as `data="null"`, which is also valid base64. */
const ABSENT_DATA_LENGTH = 'null'.length;

/** Assembles messages from chunks of XML, and streams their attachments to files. */
export class XmlMessageReader {
  position: 'beforeRoot' | 'inRoot' | 'afterRoot' = 'beforeRoot';
  private readonly tokenizer = new XmlTokenizer();
  private message: XmlMessage | null = null;
  private partFile: PartFile | null = null;
  private mediaCount = 0;

  constructor(
    private readonly files: Files,
    private readonly directoryUri: string,
  ) {}

  /** Resolves to the messages that `chunk` completes. */
  async readChunk(chunk: string): Promise<XmlMessage[]> {
    const messages: XmlMessage[] = [];
    for (const token of this.tokenizer.readChunk(chunk)) {
      if (token.type === 'data') {
        await this.writePartData(token.text);
      } else if (token.type === 'start') {
        this.startElement(token.name, token.attributes, await this.closePartFile());
      } else if (token.name === 'smses') {
        this.position = 'afterRoot';
      } else if (isMessageElement(token.name) && this.message !== null) {
        messages.push(this.message);
        this.message = null;
      }
    }
    return messages;
  }

  /** Resolves to the path of the file, or to null when there was no valid data. */
  async closePartFile(): Promise<string | null> {
    if (this.partFile === null) {
      return null;
    }
    const { path, writer, decoder, characterCount } = this.partFile;
    this.partFile = null;
    await writer.writeBytes(decoder.decodeRemainder()).finally(writer.close);
    return decoder.isValid && characterCount > ABSENT_DATA_LENGTH ? path : null;
  }

  private startElement(name: string, attributes: XmlAttributes, dataPath: string | null): void {
    if (name === 'smses') {
      this.position = 'inRoot';
    } else if (this.position !== 'inRoot') {
      throw new BackupError(name === 'calls' ? 'callLog' : 'notBackup');
    } else if (isMessageElement(name)) {
      if (this.message !== null) {
        throw new BackupError('damaged');
      }
      this.message = { isMms: name === 'mms', attributes, parts: [], addrs: [] };
    } else if (name === 'part') {
      this.message?.parts.push({ attributes, path: dataPath });
    } else if (name === 'addr') {
      this.message?.addrs.push(attributes);
    }
  }

  private async writePartData(text: string): Promise<void> {
    if (this.partFile === null) {
      const path = getMediaPath(this.mediaCount++, BINARY_CONTENT_TYPE);
      const writer = await this.files.openWriter(this.directoryUri + path);
      this.partFile = { path, writer, decoder: new Base64Decoder(), characterCount: 0 };
    }
    this.partFile.characterCount += text.length;
    await this.partFile.writer.writeBytes(this.partFile.decoder.decodePiece(text));
  }
}

function isMessageElement(name: string): boolean {
  return name === 'sms' || name === 'mms';
}
