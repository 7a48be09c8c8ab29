import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

import type { Random } from '../../src/domain/common/random';

const RESOLUTION = 2 ** 30;

export function createSeededRandom(seed = 1): Random {
  const generator = xoroshiro128plus(seed);
  // The first outputs for small seeds are nearly equal.
  generator.unsafeJump?.();
  return () => unsafeUniformIntDistribution(0, RESOLUTION - 1, generator) / RESOLUTION;
}
