import { memoize } from 'es-toolkit';

import type { MessageSource } from '../../database/messages/insert-messages';
import type { MessageAnalysis } from '../../domain/analysis/message-analysis';
import type { Services } from '../../services/services';
import { mapInSteps } from '../concurrency/map-in-steps';
import { analyzeIncomingMessage } from './analyze-incoming-message';

/** The result of each concurrent database statement waits for the current step to end. */
const STEP_DURATION_MS = 0.25;

const analysesBySource = new WeakMap<MessageSource, MessageAnalysis>();

/** Analyzes `sources` before they are ingested, until `signal` aborts. It uses no database. */
export async function cacheAnalyses(
  { eventLoop, telephony }: Pick<Services, 'eventLoop' | 'telephony'>,
  sources: MessageSource[],
  signal: AbortSignal,
): Promise<void> {
  const getCountryCode = memoize((subId: number | null) => telephony.getCountryCode(subId));
  const incomingSources = sources.filter(({ box }) => box === 'inbox');
  const cacheAnalysis = (source: MessageSource): void => {
    if (!signal.aborted) {
      analysesBySource.set(source, analyzeIncomingMessage(source, getCountryCode(source.subId)));
    }
  };
  await mapInSteps(eventLoop, incomingSources, cacheAnalysis, STEP_DURATION_MS);
}

/** Removes and returns the analysis. It does not apply to a sender that the user moved to Transactions. */
export function takeCachedAnalysis(source: MessageSource): MessageAnalysis | null {
  const analysis = analysesBySource.get(source) ?? null;
  analysesBySource.delete(source);
  return analysis;
}
