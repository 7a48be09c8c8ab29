import type { WordBank } from '../../src/domain/words/wordBank';
import { checkArticle } from './checks/checkArticle';
import { checkCounts } from './checks/checkCounts';
import { checkEntry } from './checks/checkEntry';
import { checkFileOrder } from './checks/checkFileOrder';
import { checkQuestions } from './checks/checkQuestions';
import { checkReferences } from './checks/checkReferences';
import { checkRepetition } from './checks/checkRepetition';
import { checkTranslations } from './checks/checkTranslations';
import { collectFaults, type Fault } from './fault';
import type { ContentSource } from './readSource';

/** `wordBank` must be compiled from the entries of the same source. */
export function validateSource(
  { entries, articles, syntaxFaults }: ContentSource,
  wordBank: WordBank,
): Fault[] {
  if (syntaxFaults.length > 0) return syntaxFaults;
  const misnamedArticles = articles.filter(
    ({ file, value }) => file !== `articles/${value.id}.json`,
  );
  return [
    ...checkFileOrder(entries),
    ...collectFaults(entries, checkEntry),
    ...collectFaults(entries, checkTranslations),
    ...collectFaults(entries, (entry) => checkQuestions(entry, wordBank)),
    ...checkReferences(entries),
    ...checkRepetition(entries),
    ...collectFaults(misnamedArticles, ({ id }) => [
      { field: 'id', message: `"${id}" differs from the file name` },
    ]),
    ...collectFaults(articles, (article) => checkArticle(article, wordBank)),
    ...checkCounts(
      entries.map(({ value }) => value),
      articles.map(({ value }) => value),
    ),
  ];
}
