import { mapValues, once } from 'es-toolkit';

import { endsInUpperCase, isCapitalized, type TermRange, type Terms } from '../terms/terms';
import type { AlertFields, Direction } from '../transaction/alert';
import { getCandidateText, listNameCandidates } from './name-candidates';
import serializedModel from './name-model.json';

export const NAME_FEATURES = [
  'shape',
  'secondPreviousTag',
  'previousTag',
  'nextTag',
  'firstToken',
  'nextToken',
] as const;

export type NameFeature = (typeof NAME_FEATURES)[number];

/** The content of name-model.json: a logistic regression's weights by feature and value. */
export type SerializedNameModel = Record<Direction, Record<NameFeature, Record<string, number>>>;

export type NameWeights = Record<NameFeature, { get: (value: string) => number | undefined }>;

const getShippedWeights = once(() =>
  mapValues(serializedModel as SerializedNameModel, (features) =>
    mapValues(features, (weights) => new Map(Object.entries(weights))),
  ),
);

/** Returns the name that its layout and neighbours mark best, or null when none is probable. */
export function findLikeliestName(fields: AlertFields, direction: Direction): string | null {
  const candidates = listNameCandidates(fields);
  if (candidates.length === 0) {
    return null;
  }
  const { debit, credit } = getShippedWeights();
  const weights = direction === 'debit' ? debit : credit;
  let bestCandidate = null;
  let bestScore = 0;
  for (let index = 0; index < candidates.length; index++) {
    const candidate = candidates[index]!;
    const score = scoreCandidate(weights, fields.terms, candidate);
    if (score > bestScore) {
      bestCandidate = candidate;
      bestScore = score;
    }
  }
  return bestCandidate === null ? null : getCandidateText(fields.terms, bestCandidate);
}

export function scoreCandidate(weights: NameWeights, terms: Terms, candidate: TermRange): number {
  const { startIndex, endIndex } = candidate;
  const { tags, tokens, tokenIndexes } = terms;
  const firstToken = tokens[tokenIndexes[startIndex]!]!;
  return (
    (weights.shape.get(getShape(terms, candidate, firstToken)) ?? 0) +
    (weights.secondPreviousTag.get(startIndex > 1 ? tags[startIndex - 2]! : '') ?? 0) +
    (weights.previousTag.get(tags[startIndex - 1]!) ?? 0) +
    (weights.nextTag.get(tags[endIndex]!) ?? 0) +
    (weights.firstToken.get(firstToken) ?? 0) +
    (weights.nextToken.get(tokens[tokenIndexes[endIndex]!] ?? '') ?? 0)
  );
}

function getShape(terms: Terms, { startIndex, endIndex }: TermRange, firstToken: string): string {
  const hasSeveralTerms = endIndex > startIndex + 1;
  // The first test is faster, and decides for most words in upper case.
  if (!terms.text.includes(firstToken.slice(1)) || endsInUpperCase(terms, startIndex)) {
    return hasSeveralTerms ? 'upperCaseWords' : 'upperCaseWord';
  }
  if (terms.tags[startIndex] === 'name' && !isCapitalized(terms, startIndex)) {
    return 'lowerCase';
  }
  return hasSeveralTerms ? 'capitalizedWords' : 'capitalizedWord';
}
