import { compact, partition, sortBy } from 'es-toolkit';

import { findMediaContentType } from '../attachments/file-names';
import { decodeText } from './charsets';
import { BINARY_CONTENT_TYPE, SMIL_CONTENT_TYPE, TEXT_CONTENT_TYPE } from './content-types';
import type { Pdu, PduPart } from './pdu';
import { decodeEncodedWords } from './transfer-encoding';

/** RFC 4536 renamed the type that MMS specifies. */
const SMIL_CONTENT_TYPES = [SMIL_CONTENT_TYPE, 'application/smil+xml'];
const SMIL_SOURCE_PATTERN = /\bsrc\s*=\s*["'](?:cid:)?([^"']*)/gi;
/** What phones and carriers write when the sender typed no subject. */
const DEFAULT_SUBJECT_PATTERN = /^[(<[]?no ?subject[)>\]]?$/i;

export type MmsAttachment = { contentType: string; fileName: string | null; bytes: Uint8Array };

export type MmsContent = { subject: string | null; body: string; attachments: MmsAttachment[] };

/** Extracts what the user sees, in the order of the SMIL presentation. */
export function getMessageContent(pdu: Pdu): MmsContent {
  const [smilParts, contentParts] = partition(pdu.parts, (part) =>
    SMIL_CONTENT_TYPES.some((contentType) => hasType(part, contentType)),
  );
  const [textParts, mediaParts] = partition(
    sortByPresentation(contentParts, smilParts[0]),
    (part) => hasType(part, TEXT_CONTENT_TYPE),
  );
  const subject = decodeEncodedWords(pdu.subject ?? '').trim();
  return {
    subject: subject === '' || DEFAULT_SUBJECT_PATTERN.test(subject) ? null : subject,
    body: compact(textParts.map((part) => decodeText(part.bytes, part.charset))).join('\n'),
    attachments: mediaParts.map(toAttachment),
  };
}

function hasType(part: PduPart, contentType: string): boolean {
  return part.contentType.toLowerCase() === contentType;
}

/** Parts that the presentation does not name come last. */
function sortByPresentation(parts: PduPart[], smilPart: PduPart | undefined): PduPart[] {
  const smil = smilPart === undefined ? '' : decodeText(smilPart.bytes, smilPart.charset);
  const offsetsBySource = new Map<string | null | undefined, number>(
    Array.from(smil.matchAll(SMIL_SOURCE_PATTERN), (match) => [match[1], match.index]),
  );

  function getSourceOffset({ contentId, contentLocation, fileName }: PduPart): number {
    return (
      offsetsBySource.get(contentId?.replace(/^<|>$/g, '')) ??
      offsetsBySource.get(contentLocation ?? fileName) ??
      smil.length
    );
  }

  return sortBy(parts, [getSourceOffset]);
}

function toAttachment(part: PduPart): MmsAttachment {
  const fileName = decodeEncodedWords(part.fileName ?? part.contentLocation ?? '');
  const declaredType = part.contentType.toLowerCase();
  const isGenericType = declaredType === BINARY_CONTENT_TYPE || declaredType.endsWith('/*');
  return {
    contentType: isGenericType ? (findMediaContentType(fileName) ?? declaredType) : declaredType,
    fileName: fileName || null,
    bytes: part.bytes,
  };
}
