import { memoizeByKey } from '../common/memoize';

/** The shard count and the hash are part of the storage and sync formats. */
const CARD_SHARD_COUNT = 61;
const HASH_MULTIPLIER = 31;

export const getCardShard = memoizeByKey((wordId: string): string => {
  let shardIndex = 0;
  for (let index = 0; index < wordId.length; index += 1) {
    shardIndex = (shardIndex * HASH_MULTIPLIER + wordId.charCodeAt(index)) % CARD_SHARD_COUNT;
  }
  return String(shardIndex);
});
