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

export type FitSettings = {
  /** Hiding random features spreads the weight over many words, which carries over to new sources. */
  dropoutRate: number;
  epochCount: number;
  initialLearningRate: number;
  /** AdaGrad: scales the squared gradients that slow a frequent feature. 0 gives a uniform rate. */
  adaptivity: number;
};

type FitState = { classes: ClassParameters[]; squaredGradientSums: Float32Array };

const DEFAULT_SETTINGS: FitSettings = {
  dropoutRate: 0.4,
  epochCount: 15,
  initialLearningRate: 12,
  adaptivity: 0,
};
/** The mean of several fits depends less on the order of the examples. */
const FIT_COUNT = 4;
/** Most examples are soon fitted, and skipping their updates saves training time. */
const MIN_STEP = 0.001;
const BIAS_LEARNING_RATE_RATIO = 0.002;
const WEIGHT_DECAY_PER_EPOCH = 0.003;

/** Fits a multinomial logistic regression by stochastic gradient descent. */
export function fitLogisticRegression(
  examples: Example[],
  dimensions: Dimensions,
  settings: FitSettings = DEFAULT_SETTINGS,
): ClassParameters[] {
  const getRandomInteger = createRandom();
  const fits = Array.from({ length: FIT_COUNT }, () =>
    fitOnce(examples, dimensions, { settings, getRandomInteger }),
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
  { settings, getRandomInteger }: { settings: FitSettings; getRandomInteger: GetRandomInteger },
): ClassParameters[] {
  const classes = Array.from({ length: classCount }, () => ({
    bias: 0,
    weights: new Float32Array(featureCount),
  }));
  const state = { classes, squaredGradientSums: new Float32Array(featureCount) };
  const shuffledExamples = examples
    .flatMap(splitImportance)
    .map((example) => ({ example, order: getRandomInteger(2 ** 30) }))
    .sort((first, second) => first.order - second.order)
    .map(({ example }) => example);
  for (let epoch = 0; epoch < settings.epochCount; epoch += 1) {
    const learningRate = settings.initialLearningRate * (1 - epoch / settings.epochCount) ** 2;
    for (const parameters of classes) {
      parameters.weights = parameters.weights.map(
        (weight) => weight * (1 - learningRate * WEIGHT_DECAY_PER_EPOCH),
      );
    }
    for (const example of shuffledExamples) {
      const keptExample = applyDropout(example, settings.dropoutRate, getRandomInteger);
      applyGradient(state, keptExample, { learningRate, adaptivity: settings.adaptivity });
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
function applyDropout(example: Example, rate: number, getRandomInteger: GetRandomInteger): Example {
  const multiplier = 2 * getRandomInteger(2 ** 31) + 1;
  return {
    ...example,
    featureIndexes: example.featureIndexes.filter(
      (index) => Math.imul(index, multiplier) >>> 0 >= rate * 2 ** 32,
    ),
    featureValue: example.featureValue / (1 - rate),
  };
}

function applyGradient(
  { classes, squaredGradientSums }: FitState,
  example: Example,
  { learningRate, adaptivity }: { learningRate: number; adaptivity: number },
): void {
  const { featureIndexes, featureValue, importance } = example;
  getResiduals(classes, example).forEach((residual, classIndex) => {
    const parameters = classes[classIndex]!;
    const step = learningRate * importance * residual;
    parameters.bias += step * BIAS_LEARNING_RATE_RATIO;
    if (Math.abs(step) > MIN_STEP) {
      const squaredGradient = (importance * residual * featureValue) ** 2;
      for (const index of featureIndexes) {
        squaredGradientSums[index]! += squaredGradient;
        parameters.weights[index]! +=
          (step * featureValue) / Math.sqrt(1 + adaptivity * squaredGradientSums[index]!);
      }
    }
  });
}

/** Returns, for each class, the target probability minus the predicted one. */
function getResiduals(
  classes: ClassParameters[],
  { featureIndexes, featureValue, labelLikelihoods }: Example,
): number[] {
  const predicted = normalizeSum(
    classes.map(({ bias, weights }) =>
      Math.exp(bias + featureValue * sumWeights(weights, featureIndexes)),
    ),
  );
  // A label can allow several classes, so the target is the prediction conditioned on the label.
  const target = normalizeSum(
    predicted.map((value, index) => value * (labelLikelihoods[index] ?? 0)),
  );
  return target.map((value, index) => value - predicted[index]!);
}

function sumWeights(weights: Float32Array, indexes: number[]): number {
  let total = 0;
  for (const index of indexes) {
    total += weights[index] ?? 0;
  }
  return total;
}

function normalizeSum(values: number[]): number[] {
  const total = sum(values);
  return values.map((value) => value / total);
}
