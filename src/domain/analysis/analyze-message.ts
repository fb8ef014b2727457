import { once } from 'es-toolkit';

import { assessMessage } from '../classification/assess-message';
import { addScores, type Scores } from '../classification/evidence';
import { parseWordingModel, type WordingModel } from '../classification/linear-model';
import { listReasons } from '../classification/list-reasons';
import { selectCategory } from '../classification/select-category';
import serializedModel from '../classification/wording-model.json';
import { tokenizeText } from '../text/tokenize-text';
import type { AnalysisInput, MessageAnalysis } from './message-analysis';
import { getFactScores, getMaxFactScores, NO_FACTS, readFacts } from './message-facts';

// Decoded on first use, because most launches analyze no message.
const getShippedModel = once(() => parseWordingModel(serializedModel));

export function analyzeMessage(input: AnalysisInput): MessageAnalysis {
  return analyzeWithModel(getShippedModel(), input);
}

export function analyzeWithModel(model: WordingModel, input: AnalysisInput): MessageAnalysis {
  const text = tokenizeText(input.body);
  const assessment = assessMessage(model, text, input);
  const isTransactionsWith = (factScores: Scores): boolean =>
    selectCategory(addScores(assessment.scores, factScores)) === 'transactions';

  // The parsers are slow, so they run only where their result can be used.
  const needsFacts =
    input.isMovedToTransactions || isTransactionsWith(getMaxFactScores(assessment.topics));
  const facts = needsFacts ? readFacts(text, input) : NO_FACTS;
  const category = isTransactionsWith(getFactScores(facts, assessment.topics))
    ? 'transactions'
    : selectCategory(assessment.scores);
  const reasons = listReasons(category, assessment);
  return category === 'transactions' || input.isMovedToTransactions
    ? { category, reasons, oneTimeCode: assessment.oneTimeCode, ...facts }
    : { category, reasons, oneTimeCode: null, ...NO_FACTS };
}
