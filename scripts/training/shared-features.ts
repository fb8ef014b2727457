import type { ClassParameters } from './fit-logistic-regression';

/** Maps a feature's index to that of a more general feature, whose weight it shares with others. */
type SharedIndexes = Map<number, number>;

export function appendSharedFeatures(indexes: number[], sharedIndexes: SharedIndexes): number[] {
  return [...indexes, ...indexes.flatMap((index) => sharedIndexes.get(index) ?? [])];
}

/** Adds each shared weight to its features' weights, so that the app reads one instead of two. */
export function mergeSharedWeights(classes: ClassParameters[], sharedIndexes: SharedIndexes): void {
  for (const { weights } of classes) {
    for (const [index, sharedIndex] of sharedIndexes) {
      weights[index]! += weights[sharedIndex]!;
    }
  }
}
