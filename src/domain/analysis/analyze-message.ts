import { once } from 'es-toolkit';

import { classifyMessage } from '../classification/classify-message';
import { parseWordingModel } from '../classification/linear-model';
import serializedModel from '../classification/wording-model.json';
import { parseBill } from '../spending/parse-bill';
import { parseParcel } from '../spending/parse-parcel';
import { parseTransaction } from '../spending/parse-transaction';
import { tokenizeText } from '../text/tokenize-text';
import { getDefaultCurrency } from './get-default-currency';
import type { AnalysisInput, MessageAnalysis } from './message-analysis';

// Decoded on first use, because most launches analyze no message.
const getWordingModel = once(() => parseWordingModel(serializedModel));

export function analyzeMessage(input: AnalysisInput): MessageAnalysis {
  const text = tokenizeText(input.body);
  const { category, reasons, oneTimeCode } = classifyMessage(getWordingModel(), text, input);
  if (category !== 'transactions' && !input.isMovedToTransactions) {
    return { category, reasons, oneTimeCode, transaction: null, bill: null, parcel: null };
  }
  const defaultCurrency = getDefaultCurrency(input.sender, input.countryCode);
  return {
    category,
    reasons,
    oneTimeCode,
    transaction: parseTransaction(text, defaultCurrency),
    bill: parseBill(text, { dateMs: input.dateMs, defaultCurrency }),
    parcel: parseParcel(text),
  };
}
