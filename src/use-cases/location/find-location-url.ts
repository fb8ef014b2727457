import { withTimeout } from 'es-toolkit';

import { createLocationUrl } from '../../domain/attachments/location-url';
import { SECOND_MS } from '../../domain/time/durations';
import type { Services } from '../../services/services';

export const LOCATION_TIMEOUT_MS = 15 * SECOND_MS;

/** Resolves to null without the permission, with location turned off, or after the timeout. */
export function findLocationUrl({ locator }: Pick<Services, 'locator'>): Promise<string | null> {
  return withTimeout(() => locator.getCoordinates(), LOCATION_TIMEOUT_MS)
    .then(createLocationUrl)
    .catch(() => null);
}
