import { sumBy } from 'es-toolkit';

import { HUES, type Hue } from './theme';

/** The same `name` always gets the same hue. */
export function selectHue(name: string): Hue {
  const checksum = sumBy([...name], (character) => character.charCodeAt(0));
  return HUES[checksum % HUES.length] ?? 'blue';
}
