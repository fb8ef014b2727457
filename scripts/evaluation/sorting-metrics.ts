import type { MessageAnalysis } from '../../src/domain/analysis/message-analysis';
import type { LabelledMessage } from '../labelled-messages';

export type Prediction = Pick<MessageAnalysis, 'category' | 'oneTimeCode'>;

export type Outcome = { message: LabelledMessage; prediction: Prediction };

/** `rate` is a fraction from 0 to 1. */
export type Target = { comparison: '>=' | '<='; rate: number };

export type Metric = {
  title: string;
  target: Target | null;
  /** Selects the denominator. */
  appliesTo: (message: LabelledMessage) => boolean;
  /** Selects the numerator. */
  isCounted: (outcome: Outcome) => boolean;
};

export const METRICS = {
  scamRecall: {
    title: 'Scams in Spam',
    target: { comparison: '>=', rate: 0.93 },
    appliesTo: ({ label }) => label === 'spam',
    isCounted: isInSpam,
  },
  personalInSpam: {
    title: 'Personal messages in Spam',
    target: { comparison: '<=', rate: 0.0005 },
    appliesTo: ({ label }) => label === 'personal',
    isCounted: isInSpam,
  },
  transactionsInSpam: {
    title: 'Transactions in Spam',
    target: { comparison: '<=', rate: 0.004 },
    appliesTo: ({ label }) => label === 'transactions',
    isCounted: isInSpam,
  },
  mixedLegitimateInSpam: {
    title: 'Messages labelled only as not spam, in Spam',
    target: null,
    appliesTo: ({ label }) => label === 'not_spam',
    isCounted: isInSpam,
  },
  transactionRecall: {
    title: 'Transactions recall, with a sender',
    target: { comparison: '>=', rate: 0.97 },
    appliesTo: ({ label, sender }) => label === 'transactions' && sender !== null,
    isCounted: ({ prediction }) => prediction.category === 'transactions',
  },
  promotionRecall: {
    title: 'Promotions recall, with a sender',
    target: { comparison: '>=', rate: 0.93 },
    appliesTo: ({ label, sender }) => label === 'promotions' && sender !== null,
    isCounted: ({ prediction }) => prediction.category === 'promotions',
  },
  mixedUnsolicitedRecall: {
    title: 'Messages labelled as promotions or spam, in either',
    target: null,
    appliesTo: ({ label }) => label === 'promotions_or_spam',
    isCounted: (outcome) => isInSpam(outcome) || outcome.prediction.category === 'promotions',
  },
  codeAccuracy: {
    title: 'One-time codes read exactly',
    target: { comparison: '>=', rate: 0.98 },
    appliesTo: ({ oneTimeCode }) => typeof oneTimeCode === 'string',
    // Some sources label "482-913" as written, and others as the digits that the user types.
    isCounted: ({ message, prediction }) =>
      prediction.oneTimeCode === message.oneTimeCode?.replace(/^(\d+)[- ](\d+)$/, '$1$2'),
  },
  falseCodes: {
    title: 'Other messages given a code',
    target: { comparison: '<=', rate: 0.01 },
    appliesTo: ({ label, oneTimeCode }) => oneTimeCode === null || label === 'personal',
    isCounted: ({ prediction }) => prediction.oneTimeCode !== null,
  },
} satisfies Record<string, Metric>;

/** About 13% of the messages that imc25 labels as scams read as real alerts. */
const IMC25_SCAM_RECALL_TARGET: Target = { comparison: '>=', rate: 0.85 };

export function getTarget(metric: Metric, sourceName: string): Target | null {
  return metric === METRICS.scamRecall && sourceName === 'imc25'
    ? IMC25_SCAM_RECALL_TARGET
    : metric.target;
}

export function isTargetMet(target: Target, rate: number): boolean {
  return target.comparison === '>=' ? rate >= target.rate : rate <= target.rate;
}

/** Returns a fraction from 0 to 1, or NaN when `metric` applies to no message. */
export function measureRate(metric: Metric, outcomes: Outcome[]): number {
  const applicable = outcomes.filter(({ message }) => metric.appliesTo(message));
  return applicable.filter(metric.isCounted).length / applicable.length;
}

function isInSpam({ prediction }: Outcome): boolean {
  return prediction.category === 'spam';
}
