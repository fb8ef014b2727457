import { once } from 'es-toolkit';

import type { Address } from '../addresses/parse-address';
import { assessMessage, type Assessment } from '../classification/assess-message';
import type { ContentCategory } from '../classification/category';
import { addScores, type Scores } from '../classification/evidence';
import { parseWordingModel, type WordingModel } from '../classification/linear-model';
import { listReasons } from '../classification/list-reasons';
import { selectCategory } from '../classification/select-category';
import { canReportPayments } from '../classification/sender-evidence';
import serializedModel from '../classification/wording-model.json';
import { tokenizeText } from '../text/tokenize-text';
import type { AnalysisInput, MessageAnalysis } from './message-analysis';
import {
  getFactScores,
  getMaxFactScores,
  NO_FACTS,
  readFacts,
  type MessageFacts,
} from './message-facts';

// Decoded on first use, because most launches analyze no message.
const getShippedModel = once(() => parseWordingModel(serializedModel));

export function analyzeMessage(input: AnalysisInput): MessageAnalysis {
  return analyzeWithModel(getShippedModel(), input);
}

export function analyzeWithModel(model: WordingModel, input: AnalysisInput): MessageAnalysis {
  const text = tokenizeText(input.body);
  const assessment = assessMessage(model, text, input);
  const { scores, topics } = assessment;

  // The parsers are slow, so they run only where their result can be used.
  const needsFacts =
    input.isMovedToTransactions ||
    selectCategory(scores) === 'transactions' ||
    isTransactionsWith(scores, getMaxFactScores(topics));
  const facts = needsFacts ? readFacts(text, input, topics) : NO_FACTS;
  const category = selectCategoryWithFacts(assessment, facts, input.sender);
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

function selectCategoryWithFacts(
  { scores, topics, hasRiskyLink }: Assessment,
  facts: MessageFacts,
  sender: Address,
): ContentCategory {
  const category = selectCategory(scores);
  const isTransactions =
    category === 'transactions' ||
    (facts !== NO_FACTS && isTransactionsWith(scores, getFactScores(facts, topics)));
  if (!isTransactions) {
    return category;
  }
  const reportsPayment = facts.transaction !== null || facts.bill?.state === 'paid';
  // In Transactions, a forged alert would look like proof of payment.
  return reportsPayment && !canReportPayments(sender, hasRiskyLink) ? 'unknown' : 'transactions';
}

function isTransactionsWith(scores: Scores, factScores: Scores): boolean {
  return selectCategory(addScores(scores, factScores)) === 'transactions';
}
