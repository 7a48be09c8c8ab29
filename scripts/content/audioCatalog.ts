import { removeDuplicates } from '../../src/domain/common/arrays';
import type { CuratedArticle } from '../../src/domain/reading/article';
import { splitSentences } from '../../src/domain/reading/splitSentences';
import { createAudioKey } from '../../src/domain/words/audioKey';
import { getSpokenText } from '../../src/domain/words/word';
import type { WordBank } from '../../src/domain/words/wordBank';

interface CatalogItem {
  audioKey: string;
  text: string;
}

/** Lists every text that the app can request, in render order: free and frequent words first. */
export function buildAudioCatalog(
  wordBank: WordBank,
  articles: readonly CuratedArticle[],
): CatalogItem[] {
  const listWordTexts = (wordId: string): string[] => {
    const word = wordBank.getWord(wordId);
    return [getSpokenText(word), ...word.examples];
  };
  const texts = [
    ...wordBank.listWordIds({ isFreeOnly: true }).flatMap(listWordTexts),
    ...wordBank.listWordIds({ list: 'core3000' }).flatMap(listWordTexts),
    ...articles.flatMap((article) => splitSentences(article.body).map((sentence) => sentence.text)),
    ...wordBank.listWordIds({}).flatMap(listWordTexts),
  ];
  return removeDuplicates(texts).map((text) => ({ audioKey: createAudioKey(text), text }));
}
