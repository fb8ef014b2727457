import { createHash } from 'node:crypto';

import digestsByLabel from '../../data/sorting/imc25-labels.json';
import type { Label, Source } from '../labelled-messages';

export const USER_REPORTED_SOURCE_NAME = 'imc25';

const DIGEST_LENGTH = 10;
const LABELS_BY_DIGEST = new Map(
  Object.entries(digestsByLabel).flatMap(([label, digests]) =>
    digests.map((digest) => [digest, label as Label | 'unclear']),
  ),
);

/** People also report real alerts and offers as scams. Relabels those, and removes unclear ones. */
export function correctLabels(source: Source): Source {
  if (source.name !== USER_REPORTED_SOURCE_NAME) {
    return source;
  }
  const messages = source.messages.flatMap((message) => {
    const label = LABELS_BY_DIGEST.get(getDigest(message.body)) ?? message.label;
    return label === 'unclear' ? [] : [{ ...message, label }];
  });
  return { ...source, messages };
}

function getDigest(body: string): string {
  return createHash('sha256').update(body).digest('hex').slice(0, DIGEST_LENGTH);
}
