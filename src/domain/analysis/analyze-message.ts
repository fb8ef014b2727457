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
  const { scores, topics } = assessment;
  const categoryWithoutFacts = selectCategory(scores);
  const isTransactions = categoryWithoutFacts === 'transactions';

  // The parsers are slow, so they run only where their result can be used.
  const needsFacts =
    isTransactions ||
    input.isMovedToTransactions ||
    isTransactionsWith(scores, getMaxFactScores(topics));
  const facts = needsFacts ? readFacts(text, input, topics) : NO_FACTS;
  const category =
    !isTransactions && needsFacts && isTransactionsWith(scores, getFactScores(facts, topics))
      ? 'transactions'
      : categoryWithoutFacts;
  const keepsFacts = category === 'transactions' || input.isMovedToTransactions;
  const { transaction, bill, parcel } = keepsFacts ? facts : NO_FACTS;
  return {
    category,
    reasons: listReasons(category, assessment),
    oneTimeCode: keepsFacts ? assessment.oneTimeCode : null,
    transaction,
    bill,
    parcel,
  };
}

function isTransactionsWith(scores: Scores, factScores: Scores): boolean {
  return selectCategory(addScores(scores, factScores)) === 'transactions';
}
