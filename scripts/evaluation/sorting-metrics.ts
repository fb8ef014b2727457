import type { MessageAnalysis } from '../../src/domain/analysis/message-analysis';
import type { LabelledMessage } from '../labelled-messages';

export type Prediction = Pick<MessageAnalysis, 'category' | 'oneTimeCode'>;

export type Outcome = { message: LabelledMessage; prediction: Prediction };

export type Metric = {
  title: string;
  /** Selects the denominator. */
  appliesTo: (message: LabelledMessage) => boolean;
  /** Selects the numerator. */
  isCounted: (outcome: Outcome) => boolean;
};

export const METRICS = {
  scamRecall: {
    title: 'Scams in Spam (target: 93% or more; 85% on imc25)',
    appliesTo: ({ label }) => label === 'spam',
    isCounted: isInSpam,
  },
  personalInSpam: {
    title: 'Personal messages in Spam (target: 0.05% or less)',
    appliesTo: ({ label }) => label === 'personal',
    isCounted: isInSpam,
  },
  transactionsInSpam: {
    title: 'Transactions in Spam (target: 0.4% or less)',
    appliesTo: ({ label }) => label === 'transactions',
    isCounted: isInSpam,
  },
  mixedLegitimateInSpam: {
    title: 'Messages labelled only as not spam, in Spam',
    appliesTo: ({ label }) => label === 'not_spam',
    isCounted: isInSpam,
  },
  transactionRecall: {
    title: 'Transactions recall, with a sender (target: 97% or more)',
    appliesTo: ({ label, sender }) => label === 'transactions' && sender !== null,
    isCounted: ({ prediction }) => prediction.category === 'transactions',
  },
  promotionRecall: {
    title: 'Promotions recall, with a sender (target: 93% or more)',
    appliesTo: ({ label, sender }) => label === 'promotions' && sender !== null,
    isCounted: ({ prediction }) => prediction.category === 'promotions',
  },
  mixedUnsolicitedRecall: {
    title: 'Messages labelled as promotions or spam, in either',
    appliesTo: ({ label }) => label === 'promotions_or_spam',
    isCounted: (outcome) => isInSpam(outcome) || outcome.prediction.category === 'promotions',
  },
  codeAccuracy: {
    title: 'One-time codes read exactly (target: 98% or more)',
    appliesTo: ({ oneTimeCode }) => typeof oneTimeCode === 'string',
    // Some sources label "482-913" as written, and others as the digits that the user types.
    isCounted: ({ message, prediction }) =>
      prediction.oneTimeCode === message.oneTimeCode?.replace(/^(\d+)[- ](\d+)$/, '$1$2'),
  },
  falseCodes: {
    title: 'Other messages given a code (target: under 1%)',
    appliesTo: ({ label, oneTimeCode }) => oneTimeCode === null || label === 'personal',
    isCounted: ({ prediction }) => prediction.oneTimeCode !== null,
  },
} satisfies Record<string, Metric>;

/** Returns a fraction from 0 to 1, or NaN when `metric` applies to no message. */
export function measureRate(metric: Metric, outcomes: Outcome[]): number {
  const applicable = outcomes.filter(({ message }) => metric.appliesTo(message));
  return applicable.filter(metric.isCounted).length / applicable.length;
}

function isInSpam({ prediction }: Outcome): boolean {
  return prediction.category === 'spam';
}
