import { SECOND_MS } from '../domain/time/durations';
import { getNumberFormat } from './intl-formats';

/** Minutes and seconds, such as "0:12". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / SECOND_MS);
  const minutes = getNumberFormat({}).format(Math.floor(totalSeconds / 60));
  return `${minutes}:${getNumberFormat({ minimumIntegerDigits: 2 }).format(totalSeconds % 60)}`;
}
