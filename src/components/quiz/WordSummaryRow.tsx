import type { ReactElement } from 'react';

import { getTranslation, type MeaningLanguage, type Word } from '../../domain/words/word';
import { joinDetails } from '../../i18n/joinDetails';
import { ListRow, type ListRowProps } from '../core/ListRow';

interface WordSummaryRowProps extends Pick<ListRowProps, 'leading' | 'onPress'> {
  word: Word;
  language: MeaningLanguage;
}

export function WordSummaryRow({ word, language, ...rowProps }: WordSummaryRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      title={joinDetails(word.headword, getTranslation(word, language))}
      subtitle={word.definition}
    />
  );
}
