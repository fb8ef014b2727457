import { createLocationUrl } from '../../domain/attachments/location-url';
import { SECOND_MS } from '../../domain/time/durations';
import type { Services } from '../../services/services';

export const LOCATION_TIMEOUT_MS = 15 * SECOND_MS;

/** Resolves to null without the permission, with location turned off, or after the timeout. */
export function findLocationUrl({ locator }: Pick<Services, 'locator'>): Promise<string | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
    locator
      .getCoordinates()
      .then(createLocationUrl, () => null)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}
