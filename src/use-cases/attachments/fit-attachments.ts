import { sortBy, sumBy } from 'es-toolkit';

import { getCompressionWeight } from '../../domain/attachments/media-encodings';
import { getAttachmentKind, type Attachment } from '../../domain/messages/attachment';
import type { EncodingTask } from '../../services/media-services';
import type { Services } from '../../services/services';
import { measureMms } from '../mms/measure-mms';
import type { SendRequest } from '../sending/queue-message';
import { compressImage, compressVideo } from './compress-attachment';

export type FitFailure =
  | { type: 'tooLarge'; sizeBytes: number; limitBytes: number }
  | { type: 'fileMissing' }
  | { type: 'encodingFailed' };

type FitResult = { type: 'fitted'; attachments: Attachment[] } | { type: 'cancelled' } | FitFailure;

/** Encoding changes a part's content type and name, and so the size of its headers. */
const HEADER_MARGIN_BYTES = 128;

/** Compresses photos and videos until the encoded PDU fits. The original files stay unchanged. */
export async function fitAttachments(
  services: Services,
  request: SendRequest,
  task: EncodingTask,
): Promise<FitResult> {
  for (const { uri } of request.attachments) {
    if ((await services.files.getSizeBytes(uri)) === null) {
      return { type: 'fileMissing' };
    }
  }
  const attachments = await compressAttachments(services, request, task).catch(() => null);
  if (task.signal.aborted) {
    return { type: 'cancelled' };
  }
  if (attachments === null) {
    return { type: 'encodingFailed' };
  }
  const { sizeBytes, limitBytes } = await measureMms(services, { ...request, attachments });
  return sizeBytes <= limitBytes
    ? { type: 'fitted', attachments }
    : { type: 'tooLarge', sizeBytes, limitBytes };
}

async function compressAttachments(
  services: Services,
  request: SendRequest,
  { signal, onProgress }: EncodingTask,
): Promise<Attachment[]> {
  // Smallest first, so that the space which one leaves unused goes to the larger ones.
  const sources = sortBy(
    request.attachments.filter((attachment) => getCompressionWeight(attachment) > 0),
    [(attachment) => attachment.sizeBytes / getCompressionWeight(attachment)],
  );
  const { sizeBytes, limitBytes } = await measureMms(services, request);
  const fixedBytes = sizeBytes - sumBy(sources, (source) => source.sizeBytes - HEADER_MARGIN_BYTES);
  let availableBytes = limitBytes - fixedBytes;

  const results = new Map<Attachment, Attachment>();
  for (const [index, source] of sources.entries()) {
    if (signal.aborted) {
      break;
    }
    const share = getCompressionWeight(source) / sumBy(sources.slice(index), getCompressionWeight);
    const compressSource = getAttachmentKind(source) === 'video' ? compressVideo : compressImage;
    const result = await compressSource(services, source, {
      maxSizeBytes: availableBytes * share,
      signal,
      onProgress: (fraction) => onProgress((index + fraction) / sources.length),
    });
    results.set(source, result);
    availableBytes -= result.sizeBytes;
    onProgress((index + 1) / sources.length);
  }
  return request.attachments.map((attachment) => results.get(attachment) ?? attachment);
}
