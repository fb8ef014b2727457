import { meanBy, sum } from 'es-toolkit';

import { createRandom, type GetRandomInteger } from './create-random';

export type Example = {
  featureIndexes: number[];
  /** The value of every feature in `featureIndexes`. */
  featureValue: number;
  /** Per class, the probability that a message of that class gets this example's label. */
  labelLikelihoods: number[];
  importance: number;
};

export type ClassParameters = { bias: number; weights: Float32Array };

type Dimensions = { classCount: number; featureCount: number };

/** The mean of several fits depends less on the order of the examples. */
const FIT_COUNT = 4;
/** Hiding random features spreads the weight over many words, which carries over to new sources. */
const DROPOUT_RATE = 0.4;
const EPOCH_COUNT = 15;
const INITIAL_LEARNING_RATE = 12;
/** Most examples are soon fitted, and skipping their updates saves training time. */
const MIN_STEP = 0.001;
const BIAS_LEARNING_RATE_RATIO = 0.002;
const WEIGHT_DECAY_PER_EPOCH = 0.003;

/** Fits a multinomial logistic regression by stochastic gradient descent. */
export function fitLogisticRegression(
  examples: Example[],
  dimensions: Dimensions,
): ClassParameters[] {
  const getRandomInteger = createRandom();
  const fits = Array.from({ length: FIT_COUNT }, () =>
    fitOnce(examples, dimensions, getRandomInteger),
  );
  return Array.from({ length: dimensions.classCount }, (_value, classIndex) =>
    averageParameters(fits.map((classes) => classes[classIndex]!)),
  );
}

function averageParameters(fits: ClassParameters[]): ClassParameters {
  return {
    bias: meanBy(fits, ({ bias }) => bias),
    weights: fits[0]!.weights.map((_weight, index) =>
      meanBy(fits, ({ weights }) => weights[index]!),
    ),
  };
}

function fitOnce(
  examples: Example[],
  { classCount, featureCount }: Dimensions,
  getRandomInteger: GetRandomInteger,
): ClassParameters[] {
  const classes = Array.from({ length: classCount }, () => ({
    bias: 0,
    weights: new Float32Array(featureCount),
  }));
  const shuffledExamples = examples
    .flatMap(splitImportance)
    .map((example) => ({ example, order: getRandomInteger(2 ** 30) }))
    .sort((first, second) => first.order - second.order)
    .map(({ example }) => example);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const learningRate = INITIAL_LEARNING_RATE * (1 - epoch / EPOCH_COUNT) ** 2;
    for (const parameters of classes) {
      parameters.weights = parameters.weights.map(
        (weight) => weight * (1 - learningRate * WEIGHT_DECAY_PER_EPOCH),
      );
    }
    for (const example of shuffledExamples) {
      const keptIndexes = applyDropout(example.featureIndexes, getRandomInteger);
      applyGradient(classes, example, { keptIndexes, learningRate });
    }
  }
  return classes;
}

/** Several small steps add less noise than one large step. */
function splitImportance(example: Example): Example[] {
  const copyCount = Math.ceil(example.importance);
  return Array(copyCount).fill({ ...example, importance: example.importance / copyCount });
}

/** A multiplicative hash needs one random number per example instead of one per feature. */
function applyDropout(featureIndexes: number[], getRandomInteger: GetRandomInteger): number[] {
  const multiplier = 2 * getRandomInteger(2 ** 31) + 1;
  return featureIndexes.filter(
    (index) => Math.imul(index, multiplier) >>> 0 >= DROPOUT_RATE * 2 ** 32,
  );
}

function applyGradient(
  classes: ClassParameters[],
  { featureValue, labelLikelihoods, importance }: Example,
  { keptIndexes, learningRate }: { keptIndexes: number[]; learningRate: number },
): void {
  const keptValue = featureValue / (1 - DROPOUT_RATE);
  const predicted = normalizeSum(
    classes.map(({ bias, weights }) =>
      Math.exp(bias + keptValue * sumWeights(weights, keptIndexes)),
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
    if (Math.abs(step) > MIN_STEP) {
      addToWeights(parameters.weights, keptIndexes, step * keptValue);
    }
  });
}

function sumWeights(weights: Float32Array, indexes: number[]): number {
  let total = 0;
  for (const index of indexes) {
    total += weights[index] ?? 0;
  }
  return total;
}

function addToWeights(weights: Float32Array, indexes: number[], increment: number): void {
  for (const index of indexes) {
    weights[index] = (weights[index] ?? 0) + increment;
  }
}

function normalizeSum(values: number[]): number[] {
  const total = sum(values);
  return values.map((value) => value / total);
}
