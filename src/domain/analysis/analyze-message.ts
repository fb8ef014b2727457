import { once } from 'es-toolkit';

import { classifyMessage } from '../classification/classify-message';
import { parseWordingModel } from '../classification/linear-model';
import serializedModel from '../classification/wording-model.json';
import { tokenizeText } from '../text/tokenize-text';
import type { AnalysisInput, MessageAnalysis } from './message-analysis';

// Decoded on first use, because most launches analyze no message.
const getWordingModel = once(() => parseWordingModel(serializedModel));

export function analyzeMessage(input: AnalysisInput): MessageAnalysis {
  const text = tokenizeText(input.body);
  const { category, reasons, oneTimeCode } = classifyMessage(getWordingModel(), text, input);
  return { category, reasons, oneTimeCode, transaction: null, bill: null, parcel: null };
}
