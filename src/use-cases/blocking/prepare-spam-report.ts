import { findLastIncomingText } from '../../database/messages/newest-messages';
import { buildSpamReport, type SpamReport } from '../../domain/blocking/spam-report';
import type { Services } from '../../services/services';
import { resolveSim } from '../sending/resolve-sim';

/** Builds the report of the thread's newest incoming text, or resolves to null if none can be sent. */
export async function prepareSpamReport(
  services: Pick<Services, 'database' | 'telephony'>,
  threadId: number,
): Promise<SpamReport | null> {
  const message = await findLastIncomingText(services.database, threadId);
  if (message === null) {
    return null;
  }
  // Only the carrier that delivered the message can act on the report.
  const { subId, isMissing } = await resolveSim(services, {
    chosenSubId: null,
    threadSubId: message.subId,
  });
  return isMissing
    ? null
    : buildSpamReport({ ...message, subId }, services.telephony.getCountryCode(subId));
}
