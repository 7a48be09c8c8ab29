import type { WordBank } from '../../src/domain/words/wordBank';
import { checkArticle } from './checks/checkArticle';
import { checkCounts } from './checks/checkCounts';
import { checkEntry } from './checks/checkEntry';
import { checkFileOrder } from './checks/checkFileOrder';
import { checkQuestions } from './checks/checkQuestions';
import { checkReferences } from './checks/checkReferences';
import { checkRepetition } from './checks/checkRepetition';
import { checkTranslations } from './checks/checkTranslations';
import type { ContentSource } from './readSource';
import { collectErrors, type ValidationError } from './validationError';

/** `wordBank` must be compiled from the entries of the same source. */
export function validateSource(
  { entries, articles, syntaxErrors }: ContentSource,
  wordBank: WordBank,
): ValidationError[] {
  if (syntaxErrors.length > 0) return syntaxErrors;
  const misnamedArticles = articles.filter(
    ({ file, value }) => file !== `articles/${value.id}.json`,
  );
  return [
    ...checkFileOrder(entries),
    ...collectErrors(entries, checkEntry),
    ...collectErrors(entries, checkTranslations),
    ...collectErrors(entries, (entry) => checkQuestions(entry, wordBank)),
    ...checkReferences(entries),
    ...checkRepetition(entries),
    ...collectErrors(misnamedArticles, ({ id }) => [
      { field: 'id', message: `"${id}" differs from the file name` },
    ]),
    ...collectErrors(articles, (article) => checkArticle(article, wordBank)),
    ...checkCounts(
      entries.map(({ value }) => value),
      articles.map(({ value }) => value),
    ),
  ];
}
