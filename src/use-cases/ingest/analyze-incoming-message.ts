import type { CountryCode } from 'libphonenumber-js/min';

import type { MessageSource } from '../../database/messages/insert-messages';
import { parseAddress } from '../../domain/addresses/parse-address';
import { analyzeMessage } from '../../domain/analysis/analyze-message';
import type { MessageAnalysis } from '../../domain/analysis/message-analysis';

export function analyzeIncomingMessage(
  { sender, body, dateMs }: Pick<MessageSource, 'sender' | 'body' | 'dateMs'>,
  countryCode: CountryCode,
  isMovedToTransactions = false,
): MessageAnalysis {
  return analyzeMessage({
    sender: parseAddress(sender ?? '', countryCode),
    body,
    dateMs,
    countryCode,
    isMovedToTransactions,
  });
}
