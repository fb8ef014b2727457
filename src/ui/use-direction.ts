import { createContext, use } from 'react';

import type { Direction } from '../i18n/languages';

export const DirectionContext = createContext<Direction>('ltr');

/** Follows the app's language at once, whereas I18nManager.isRTL changes only on a restart. */
export function useDirection(): Direction {
  return use(DirectionContext);
}
