import type { AnalysisInput } from '../../src/domain/analysis/message-analysis';
import type { ContentCategory } from '../../src/domain/classification/category';

const SCAM_KEYWORD_PATTERN = /prize|lottery|loan approved/i;
const URGENT_PAYMENT_LINK_PATTERNS = [/urgent/i, /https?:\/\/|www\./i, /\bpay/i];
const TRANSACTION_PATTERN =
  /[₹$]|\b(?:debited|credited|inr|rs|a\/c|upi|otp|delivered|shipped|bill due)\b/i;
const OFFER_PATTERN = /% off|\b(?:sale|coupon|offer)/i;

/** The baseline: keyword rules exactly as the product specification lists them. */
export function classifyByLiteralRules({ sender, body }: AnalysisInput): ContentCategory {
  if (
    SCAM_KEYWORD_PATTERN.test(body) ||
    URGENT_PAYMENT_LINK_PATTERNS.every((pattern) => pattern.test(body))
  ) {
    return 'spam';
  }
  const isBusinessSender = sender.kind === 'header' || sender.kind === 'shortCode';
  if (isBusinessSender && TRANSACTION_PATTERN.test(body)) {
    return 'transactions';
  }
  return OFFER_PATTERN.test(body) ? 'promotions' : 'unknown';
}
