import type { ReactElement } from 'react';

import { getTranslation, type MeaningLanguage, type Word } from '../../domain/words/word';
import { Column } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';

export function WordMeaning({
  word,
  language,
}: {
  word: Word;
  language: MeaningLanguage;
}): ReactElement {
  const translation = getTranslation(word, language);
  if (translation === undefined) {
    return (
      <ThemedText size="lead" weight="medium">
        {word.definition}
      </ThemedText>
    );
  }
  return (
    <Column>
      <ThemedText size="heading" weight="bold">
        {translation}
      </ThemedText>
      <ThemedText color="textMuted">{word.definition}</ThemedText>
    </Column>
  );
}
