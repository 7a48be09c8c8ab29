import { type Random, shuffleItems } from '../common/random';
import { tokenizeText } from '../reading/tokenizeText';

/** Splits `sentence` at the spaces between its tokens, so punctuation stays on its word. */
export function splitIntoTiles(sentence: string): string[] {
  const tiles: string[] = [];
  for (const token of tokenizeText(sentence)) {
    const [tileSuffix = '', ...nextTiles] = token.text.split(' ');
    tiles.push((tiles.pop() ?? '') + tileSuffix, ...nextTiles);
  }
  return tiles;
}

/** Compares tile text, so two equal tiles are interchangeable. */
export function areTilesEqual(first: readonly string[], second: readonly string[]): boolean {
  return first.join(' ') === second.join(' ');
}

/** Shuffles `answerTiles` into an order that differs from the answer. */
export function shuffleTiles(answerTiles: readonly string[], random: Random): string[] {
  const tiles = shuffleItems(answerTiles, random);
  return areTilesEqual(tiles, answerTiles) ? tiles.reverse() : tiles;
}
