import { UTF_8_MIB_ENUM } from './charsets';
import {
  SMIL_CONTENT_TYPE,
  TEXT_CONTENT_TYPE,
  WELL_KNOWN_CONTENT_TYPES,
  withPartContentType,
} from './content-types';
import type { MmsAttachment } from './message-content';
import { PARAMETER_CODES, PART_HEADER_CODES } from './part-headers';
import { HEADER_CODES } from './pdu';
import { buildSmil } from './smil';
import {
  encodeField,
  encodeShortInteger,
  encodeText,
  encodeUintvar,
  encodeWithLength,
} from './wsp-writer';

const RELATED_CONTENT_TYPE = 'application/vnd.wap.multipart.related';
const SMIL_LOCATION = 'smil.xml';
const TEXT_LOCATION = 'text.txt';

type OutgoingPart = MmsAttachment & { contentLocation: string; isUtf8: boolean };

/** Encodes the Content-Type header and a multipart body: SMIL, `attachments`, then `body`. */
export function encodeBody(body: string, attachments: MmsAttachment[]): ArrayLike<number>[] {
  const mediaParts = attachments.map(withPartContentType).map(toMediaPart);
  const textParts = body === '' ? [] : [createTextPart(TEXT_CONTENT_TYPE, TEXT_LOCATION, body)];
  const smil = buildSmil(mediaParts, body === '' ? null : TEXT_LOCATION);
  const parts = [
    createTextPart(SMIL_CONTENT_TYPE, SMIL_LOCATION, smil),
    ...mediaParts,
    ...textParts,
  ];
  const contentType = encodeWithLength([
    ...encodeContentType(RELATED_CONTENT_TYPE),
    ...encodeField(PARAMETER_CODES.start, encodeText(`<${SMIL_LOCATION}>`)),
    ...encodeField(PARAMETER_CODES.type, encodeText(SMIL_CONTENT_TYPE)),
  ]);
  return [
    encodeField(HEADER_CODES.contentType, contentType),
    encodeUintvar(parts.length),
    ...parts.flatMap(encodePart),
  ];
}

/** Locations are generated, because file names can repeat and some carriers accept only ASCII. */
function toMediaPart(attachment: MmsAttachment, index: number): OutgoingPart {
  const extension = /\.[a-z\d]{1,5}$/i.exec(attachment.fileName ?? '')?.[0] ?? '';
  return {
    ...attachment,
    contentLocation: `part${index + 1}${extension}`,
    isUtf8: attachment.contentType.startsWith('text/'),
  };
}

function createTextPart(contentType: string, contentLocation: string, text: string): OutgoingPart {
  const bytes = new TextEncoder().encode(text);
  return { contentType, contentLocation, fileName: null, isUtf8: true, bytes };
}

function encodePart(part: OutgoingPart): ArrayLike<number>[] {
  const contentType = encodeContentType(part.contentType);
  if (part.isUtf8) {
    contentType.push(...encodeField(PARAMETER_CODES.charset, encodeShortInteger(UTF_8_MIB_ENUM)));
  }
  const name = encodeField(PARAMETER_CODES.name, encodeText(part.fileName ?? part.contentLocation));
  const headers = [
    ...encodeWithLength([...contentType, ...name]),
    // A Quoted-string has only an opening quotation mark.
    ...encodeField(PART_HEADER_CODES.contentId, encodeText(`"<${part.contentLocation}>`)),
    ...encodeField(PART_HEADER_CODES.contentLocation, encodeText(part.contentLocation)),
  ];
  return [encodeUintvar(headers.length), encodeUintvar(part.bytes.length), headers, part.bytes];
}

function encodeContentType(contentType: string): number[] {
  const code = WELL_KNOWN_CONTENT_TYPES.findIndex(
    (wellKnownType) => wellKnownType.toLowerCase() === contentType.toLowerCase(),
  );
  return code === -1 ? encodeText(contentType) : encodeShortInteger(code);
}
