import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod/mini';

import { BackupError } from '../../domain/backup/backup-error';
import type { StoredFile } from '../../services/backup-services';

/** The parser returns an empty element as the empty string. */
const propertiesSchema = z.catch(
  z.object({
    getcontentlength: z.optional(z.string()),
    resourcetype: z.catch(z.optional(z.object({ collection: z.string() })), undefined),
  }),
  {},
);

const responseSchema = z.object({
  href: z.string(),
  propstat: z._default(z.array(z.object({ prop: propertiesSchema })), []),
});

const documentSchema = z.object({ multistatus: z.object({ response: z.array(responseSchema) }) });

/** Lists the files, not the collections, in the response to a PROPFIND request (RFC 4918). */
export function parseMultistatus(xml: string): StoredFile[] {
  const parser = new XMLParser({
    isArray: (name) => name === 'response' || name === 'propstat',
    parseTagValue: false,
    removeNSPrefix: true,
  });
  try {
    return documentSchema.parse(parser.parse(xml)).multistatus.response.flatMap(toStoredFiles);
  } catch (error) {
    // The URL names something other than a WebDAV collection, such as a sign-in page.
    throw new BackupError('locationMissing', { cause: error });
  }
}

function toStoredFiles({ href, propstat }: z.infer<typeof responseSchema>): StoredFile[] {
  const properties = propstat.map(({ prop }) => prop);
  if (properties.some(({ resourcetype }) => resourcetype !== undefined)) {
    return [];
  }
  const fileName = decodeURIComponent(href.slice(href.lastIndexOf('/') + 1));
  const length = properties.find(({ getcontentlength }) => getcontentlength)?.getcontentlength;
  return [{ id: fileName, fileName, sizeBytes: Number(length ?? 0) }];
}
