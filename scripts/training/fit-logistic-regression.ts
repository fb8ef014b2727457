import { sum } from 'es-toolkit';

import { getFeatureValue } from '../../src/domain/classification/linear-model';
import { createRandom } from './create-random';

export type Example = {
  featureIndexes: number[];
  /** Per class, the probability that a message of that class gets this example's label. */
  labelLikelihoods: number[];
  importance: number;
};

export type ClassParameters = { bias: number; weights: Float64Array };

/** Hiding random features spreads the weight over many words, which carries over to new sources. */
const DROPOUT_PERCENT = 35;
const EPOCH_COUNT = 12;
const INITIAL_LEARNING_RATE = 4;
const BIAS_LEARNING_RATE_RATIO = 0.002;
const WEIGHT_DECAY_PER_EPOCH = 0.015;

/** Fits a multinomial logistic regression by stochastic gradient descent. */
export function fitLogisticRegression(
  examples: Example[],
  { classCount, featureCount }: { classCount: number; featureCount: number },
): ClassParameters[] {
  const getRandomInteger = createRandom();
  const classes = Array.from({ length: classCount }, () => ({
    bias: 0,
    weights: new Float64Array(featureCount),
  }));
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - epoch / EPOCH_COUNT) ** 2;
    for (const parameters of classes) {
      parameters.weights = parameters.weights.map(
        (weight) => weight * (1 - learningRate * WEIGHT_DECAY_PER_EPOCH),
      );
    }
    const shuffled = examples
      .map((example) => ({ example, order: getRandomInteger(2 ** 30) }))
      .sort((first, second) => first.order - second.order);
    for (const { example } of shuffled) {
      const featureIndexes = example.featureIndexes.filter(
        () => getRandomInteger(100) >= DROPOUT_PERCENT,
      );
      const featureValue =
        getFeatureValue(example.featureIndexes.length) / (1 - DROPOUT_PERCENT / 100);
      applyGradient(classes, { ...example, featureIndexes }, { learningRate, featureValue });
    }
  }
  return classes;
}

function applyGradient(
  classes: ClassParameters[],
  example: Example,
  { learningRate, featureValue }: { learningRate: number; featureValue: number },
): void {
  const { featureIndexes, labelLikelihoods, importance } = example;
  const predicted = normalizeSum(
    classes.map(({ bias, weights }) =>
      Math.exp(
        bias +
          featureValue * featureIndexes.reduce((total, index) => total + (weights[index] ?? 0), 0),
      ),
    ),
  );
  // A label can allow several classes, so the target is the prediction conditioned on the label.
  const target = normalizeSum(
    predicted.map((value, index) => value * (labelLikelihoods[index] ?? 0)),
  );
  classes.forEach((parameters, classIndex) => {
    const step =
      learningRate * importance * ((target[classIndex] ?? 0) - (predicted[classIndex] ?? 0));
    parameters.bias += step * BIAS_LEARNING_RATE_RATIO;
    for (const index of featureIndexes) {
      parameters.weights[index] = (parameters.weights[index] ?? 0) + step * featureValue;
    }
  });
}

function normalizeSum(values: number[]): number[] {
  const total = sum(values);
  return values.map((value) => value / total);
}
