import { lightFormat } from 'date-fns/lightFormat';
import type { CountryCode } from 'libphonenumber-js/min';

import type { Message } from '../messages/message';

export type SpamReport = {
  /** The carrier's short code. */
  recipient: string;
  body: string;
  /** The answer to the carrier's follow-up question about the sender, if it asks one. */
  followUpBody: string | null;
  /** The SIM that received the reported message. */
  subId: number | null;
};

type ReportedMessage = Pick<Message, 'body' | 'dateMs' | 'senderAddress' | 'subId'>;

/** Returns null when the sender is withheld or `countryCode` has no known reporting service. */
export function buildSpamReport(
  { body, dateMs, senderAddress, subId }: ReportedMessage,
  countryCode: CountryCode,
): SpamReport | null {
  if (!senderAddress) {
    return null;
  }
  switch (countryCode) {
    case 'US':
      return { recipient: '7726', body, followUpBody: senderAddress, subId };
    case 'IN':
      return {
        recipient: '1909',
        body: `${body}, ${senderAddress}, ${lightFormat(dateMs, 'dd/MM/yy')}`,
        followUpBody: null,
        subId,
      };
    default:
      return null;
  }
}
