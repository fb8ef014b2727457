import { parseAddress } from '../src/domain/addresses/parse-address';
import type { AnalysisInput } from '../src/domain/analysis/message-analysis';

const ORDINARY_PHONE_NUMBER = '+12025550123';

/** A script has no SIM, so it assumes one from the sender's country if that is India or the US. */
export function createAnalysisInput(message: {
  sender?: string | null;
  body: string;
}): AnalysisInput {
  const sender = parseAddress(message.sender?.trim() || ORDINARY_PHONE_NUMBER, 'US');
  return {
    sender,
    body: message.body,
    dateMs: Date.now(),
    countryCode: sender.senderKey.startsWith('+91') ? 'IN' : 'US',
    isMovedToTransactions: false,
  };
}
