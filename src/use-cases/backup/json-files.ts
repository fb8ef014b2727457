import type { z } from 'zod/mini';

import { BackupError } from '../../domain/backup/backup-error';
import { MAX_RECORD_LENGTH } from '../../domain/backup/backup-format';
import type { Files } from '../../services/files';

const CHUNK_BYTES = 96 * 1024;

/** `fraction` is the part of the file that has been read. */
type TextChunk = { text: string; fraction: number };

export type RecordBatch<Row> = { records: Row[]; fraction: number };

export type AppendRecords<Row> = (records: Row[]) => Promise<void>;

export async function* readTextChunks(files: Files, uri: string): AsyncGenerator<TextChunk> {
  const sizeBytes = await files.getSizeBytes(uri);
  if (sizeBytes === null) {
    throw new BackupError('damaged');
  }
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
    const bytes = await files.readChunk(uri, offset, CHUNK_BYTES);
    yield { text: decodeChunk(decoder, bytes), fraction: (offset + bytes.length) / sizeBytes };
  }
}

/** Yields the validated lines of a JSON Lines file, in batches. */
export async function* readJsonLines<Row>(
  files: Files,
  uri: string,
  schema: z.ZodMiniType<Row>,
): AsyncGenerator<RecordBatch<Row>> {
  let partialLine = '';
  for await (const { text, fraction } of readTextChunks(files, uri)) {
    const lines = (partialLine + text).split('\n');
    partialLine = fraction < 1 ? (lines.pop() ?? '') : '';
    checkRecordLength(partialLine);
    const records = lines
      .filter((line) => line.trim() !== '')
      .map((line) => parseJson(line, schema));
    yield { records, fraction };
  }
}

export async function readJson<Value>(
  files: Files,
  uri: string,
  schema: z.ZodMiniType<Value>,
): Promise<Value> {
  let json = '';
  for await (const { text } of readTextChunks(files, uri)) {
    json += text;
    checkRecordLength(json);
  }
  return parseJson(json, schema);
}

export function writeJson(files: Files, uri: string, value: unknown): Promise<void> {
  return files.writeBytes(uri, new TextEncoder().encode(JSON.stringify(value)));
}

/** Keeps a JSON Lines file open while `produceRecords` appends to it. */
export async function writeJsonLines<Row, Result>(
  files: Files,
  uri: string,
  produceRecords: (appendRecords: AppendRecords<Row>) => Promise<Result>,
): Promise<Result> {
  const writer = await files.openWriter(uri);
  try {
    return await produceRecords(async (records) => {
      if (records.length > 0) {
        const text = records.map((record) => `${JSON.stringify(record)}\n`).join('');
        await writer.writeBytes(new TextEncoder().encode(text));
      }
    });
  } finally {
    await writer.close();
  }
}

function decodeChunk(decoder: TextDecoder, bytes: Uint8Array): string {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch (error) {
    throw new BackupError('notUtf8', { cause: error });
  }
}

function checkRecordLength(text: string): void {
  if (text.length > MAX_RECORD_LENGTH) {
    throw new BackupError('damaged');
  }
}

function parseJson<Value>(json: string, schema: z.ZodMiniType<Value>): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    // The cause is dropped, because its message can quote message text.
    throw new BackupError('damaged');
  }
}
