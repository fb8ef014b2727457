import { uniq, zipObject } from 'es-toolkit';

import { findStatedName } from '../../src/domain/spending/counterparty/find-counterparty';
import {
  getCandidateText,
  listNameCandidates,
} from '../../src/domain/spending/counterparty/name-candidates';
import {
  NAME_FEATURES,
  scoreCandidate,
  type NameFeature,
  type SerializedNameModel,
} from '../../src/domain/spending/counterparty/name-model';
import { scanTerms, type TermModel } from '../../src/domain/spending/terms/scan-terms';
import type { TermRange, Terms } from '../../src/domain/spending/terms/terms';
import type { Direction } from '../../src/domain/spending/transaction/alert';
import { readFields } from '../../src/domain/spending/transaction/read-fields';
import { tokenizeText } from '../../src/domain/text/tokenize-text';
import { fitLogisticRegression } from './fit-logistic-regression';
import type { MovementMessage } from './train-movement-model';

type LabelledCandidate = {
  values: Map<NameFeature, string>;
  direction: Direction;
  isCounterparty: boolean;
  importance: number;
};

const FEATURE_VALUE = 0.09;
const MIN_VALUE_COUNT = 8;
/** A user corrects a doubtful name more easily than a missing one. */
const RECALL_BIAS = 0.8;
const WEIGHT_SCALE = 10;

export function trainNameModel(messages: MovementMessage[], model: TermModel): SerializedNameModel {
  const candidates = messages.flatMap((message) => listLabelledCandidates(message, model));
  const frequentValues = mapFeatures((feature) => listFrequentValues(candidates, feature));
  const keys = NAME_FEATURES.flatMap((feature) =>
    frequentValues[feature].flatMap((value) => [
      ...listWeightKeys('debit', feature, value),
      ...listWeightKeys('credit', feature, value),
    ]),
  );
  const indexesByKey = new Map(uniq(keys).map((key, index) => [key, index]));
  const listIndexes = (direction: Direction, feature: NameFeature, value: string): number[] =>
    listWeightKeys(direction, feature, value).flatMap((key) => indexesByKey.get(key) ?? []);

  const examples = candidates.map(({ values, direction, isCounterparty, importance }) => ({
    featureIndexes: [...values].flatMap(([feature, value]) =>
      listIndexes(direction, feature, value),
    ),
    featureValue: FEATURE_VALUE,
    labelLikelihoods: isCounterparty ? [0, 1] : [1, 0],
    importance,
  }));
  const [other, counterparty] = fitLogisticRegression(examples, {
    classCount: 2,
    featureCount: indexesByKey.size,
  });

  const getWeight = (direction: Direction, feature: NameFeature, value: string): number => {
    // Every candidate has a shape, whose weights therefore hold the bias.
    let weight = feature === 'shape' ? counterparty!.bias - other!.bias + RECALL_BIAS : 0;
    for (const index of listIndexes(direction, feature, value)) {
      weight += FEATURE_VALUE * (counterparty!.weights[index]! - other!.weights[index]!);
    }
    return Math.round(weight * WEIGHT_SCALE);
  };
  const serializeWeights = (direction: Direction): SerializedNameModel[Direction] =>
    mapFeatures((feature) =>
      Object.fromEntries(
        frequentValues[feature].map((value) => [value, getWeight(direction, feature, value)]),
      ),
    );
  return { debit: serializeWeights('debit'), credit: serializeWeights('credit') };
}

/** A value has a weight that both directions share, and a correction for each direction. */
function listWeightKeys(direction: Direction, feature: NameFeature, value: string): string[] {
  return [`${feature} ${value}`, `${direction} ${feature} ${value}`];
}

function mapFeatures<Value>(getValue: (feature: NameFeature) => Value): Record<NameFeature, Value> {
  return zipObject(NAME_FEATURES, NAME_FEATURES.map(getValue));
}

function listFrequentValues(candidates: LabelledCandidate[], feature: NameFeature): string[] {
  return [...Map.groupBy(candidates, ({ values }) => values.get(feature)!)]
    .filter(([, { length }]) => length >= MIN_VALUE_COUNT)
    .map(([value]) => value)
    .sort();
}

/** Returns no candidate for a message whose counterparty the rules find without the model. */
function listLabelledCandidates(
  { body, type, merchant, importance }: MovementMessage,
  model: TermModel,
): LabelledCandidate[] {
  if (type !== 'debit' && type !== 'credit') {
    return [];
  }
  const fields = readFields(scanTerms(tokenizeText(body), model, 'footer'));
  if (fields === null || findStatedName(fields, type) !== null) {
    return [];
  }
  return listNameCandidates(fields).map((candidate) => ({
    values: readFeatureValues(fields.terms, candidate),
    direction: type,
    isCounterparty:
      merchant !== null && isRecognizable(getCandidateText(fields.terms, candidate), merchant),
    importance,
  }));
}

/** Records which weights `scoreCandidate` reads, so that training has exactly the app's features. */
function readFeatureValues(terms: Terms, candidate: TermRange): Map<NameFeature, string> {
  const values = new Map<NameFeature, string>();
  const recorders = mapFeatures((feature) => ({
    get: (value: string) => {
      values.set(feature, value);
      return 0;
    },
  }));
  scoreCandidate(recorders, terms, candidate);
  return values;
}

function isRecognizable(name: string, merchant: string): boolean {
  return name.includes(merchant) || (merchant.includes(name) && 2 * name.length >= merchant.length);
}
