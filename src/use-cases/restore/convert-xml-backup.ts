import { BackupError } from '../../domain/backup/backup-error';
import {
  EMPTY_PREFERENCES,
  getMediaPath,
  MESSAGES_PATH,
  PREFERENCES_PATH,
  THREADS_PATH,
  type ThreadRecord,
} from '../../domain/backup/backup-format';
import { Base64Decoder } from '../../domain/backup/xml/base64-decoder';
import { convertElement, type XmlMessage } from '../../domain/backup/xml/convert-elements';
import { XmlTokenizer, type XmlAttributes } from '../../domain/backup/xml/xml-tokenizer';
import type { Files, FileWriter } from '../../services/files';
import { reportProgress, type BackupTask } from '../backup/backup-task';
import { readTextChunks, writeJson, writeJsonLines } from '../backup/json-files';

type PartFile = {
  path: string;
  writer: FileWriter;
  decoder: Base64Decoder;
  characterCount: number;
};

/** An absent attachment is written as `data="null"`, which is also valid base64. */
const ABSENT_DATA_LENGTH = 'null'.length;

/**
 * Rewrites an "SMS Backup & Restore" file as the content of a backup in `directoryUri`. Resolves to
 * the number of its elements that cannot be imported.
 */
export async function convertXmlBackup(
  files: Files,
  xmlUri: string,
  directoryUri: string,
  task: BackupTask,
): Promise<number> {
  const reader = new XmlMessageReader(files, directoryUri);
  const drafts: ThreadRecord[] = [];
  let unusableCount = 0;
  try {
    await writeJsonLines(files, directoryUri + MESSAGES_PATH, async (appendRecords) => {
      for await (const { text, fraction } of readTextChunks(files, xmlUri)) {
        const results = (await reader.readChunk(text)).map(convertElement);
        await appendRecords(
          results.flatMap((result) => (result.type === 'message' ? result.record : [])),
        );
        drafts.push(...results.flatMap((result) => (result.type === 'draft' ? result.record : [])));
        unusableCount += results.filter(({ type }) => type === 'unusable').length;
        reportProgress(task, 'opening', fraction);
      }
    });
  } finally {
    await reader.closePartFile();
  }
  if (reader.position !== 'afterRoot') {
    throw new BackupError(reader.position === 'beforeRoot' ? 'notBackup' : 'damaged');
  }
  await writeJsonLines(files, directoryUri + THREADS_PATH, (appendRecords) =>
    appendRecords(drafts),
  );
  await writeJson(files, directoryUri + PREFERENCES_PATH, EMPTY_PREFERENCES);
  return unusableCount;
}

/** Assembles messages from chunks of XML, and streams their attachments to files. */
class XmlMessageReader {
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
      const path = getMediaPath(this.mediaCount++, 'application/octet-stream');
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
