import { compact, uniq } from 'es-toolkit';

import { decodeText } from '../mms/charsets';
import { decodeTransferEncoding } from '../mms/transfer-encoding';

export type ContactCard = { name: string; phoneNumbers: string[]; emailAddresses: string[] };

export const VCARD_CONTENT_TYPE = 'text/x-vcard';

/** `[group.]NAME[;parameters]:value` */
const PROPERTY_PATTERN = /^(?:[\w-]+\.)?(FN|N|TEL|EMAIL)(;[^:]*)?:(.*)$/i;
const QUOTED_PRINTABLE_PATTERN = /^[^:]*QUOTED-PRINTABLE/i;
const CHARSET_PATTERN = /;CHARSET=([^;]+)/i;

export function formatVcard(name: string, phoneNumber: string): string {
  const escapedName = name.replace(/[\\,;]/g, '\\$&').replace(/[\r\n]+/g, ' ');
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:;${escapedName};;;`,
    `FN:${escapedName}`,
    `TEL:${phoneNumber}`,
    'END:VCARD',
    '',
  ].join('\r\n');
}

/** Reads the first card of a vCard 2.1, 3.0 or 4.0 file. */
export function parseVcard(text: string): ContactCard {
  const [firstCard = ''] = text.split(/^END:VCARD/im, 1);
  const properties = compact(listLogicalLines(firstCard).map(parseProperty));
  const listValues = (name: string): string[] =>
    uniq(properties.filter((property) => property.name === name).map(({ value }) => value));

  const [familyName = '', givenName = ''] = listValues('N')[0]?.split(';') ?? [];
  return {
    name: listValues('FN')[0] || `${givenName} ${familyName}`.trim(),
    phoneNumbers: listValues('TEL').map((value) => value.replace(/^tel:/i, '')),
    emailAddresses: listValues('EMAIL'),
  };
}

/** Joins folded lines, and the soft line breaks of quoted-printable values. */
function listLogicalLines(text: string): string[] {
  const lines: string[] = [];
  let pendingLine = '';
  for (const line of text.replace(/\r?\n[ \t]/g, '').split(/\r?\n/)) {
    const isQuotedPrintable = pendingLine !== '' || QUOTED_PRINTABLE_PATTERN.test(line);
    if (isQuotedPrintable && line.endsWith('=')) {
      pendingLine += line.slice(0, -1);
    } else {
      lines.push(pendingLine + line);
      pendingLine = '';
    }
  }
  return lines;
}

function parseProperty(line: string): { name: string; value: string } | null {
  const [, name, parameters = '', rawValue = ''] = PROPERTY_PATTERN.exec(line) ?? [];
  if (name === undefined) {
    return null;
  }
  const charset = CHARSET_PATTERN.exec(parameters)?.[1] ?? null;
  const value = QUOTED_PRINTABLE_PATTERN.test(parameters)
    ? decodeText(
        decodeTransferEncoding(new TextEncoder().encode(rawValue), 'quoted-printable'),
        charset,
      )
    : rawValue;
  return { name: name.toUpperCase(), value: value.replace(/\\([\\,;])/g, '$1').trim() };
}
