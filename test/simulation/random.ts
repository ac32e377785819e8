/** A seeded source of random choices. */

import { SimpleFaker } from '@faker-js/faker';

export function createRandom(seed) {
  const { datatype, helpers, number } = new SimpleFaker({ seed });
  return {
    nextBoolean: (probability) => datatype.boolean(probability),
    /** From 0 to `max`, inclusive. */
    nextInteger: (max) => number.int(max),
    pickItem: (items) => helpers.arrayElement([...items]),
    shuffleItems: (items) => helpers.shuffle(items),
    /** Returns a key of `weights`, with a probability proportional to its value. */
    pickWeightedKey: (weights) =>
      helpers.weightedArrayElement(
        Object.entries(weights).map(([value, weight]) => ({ value, weight })),
      ),
    /** Concurrent actors each need a generator, or scheduling would decide who gets which value. */
    forkGenerator: () => createRandom(number.int(2 ** 31)),
  };
}
