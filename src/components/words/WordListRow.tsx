import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { WordStatus } from '../../domain/review/reviewCard';
import type { MeaningLanguage, Word } from '../../domain/words/word';
import { WORD_STATUS_NAMES } from '../../i18n/labels';
import { Badge } from '../core/Badge';
import { Icon } from '../core/Icon';
import { WordRow } from './WordRow';

interface WordListRowProps {
  word: Word;
  language: MeaningLanguage;
  status: WordStatus;
  isLocked: boolean;
  /** Undefined unless the row is a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
}

export function WordListRow({ status, isSelected, ...rowProps }: WordListRowProps): ReactElement {
  const { t } = useLingui();
  if (isSelected !== undefined) {
    const checkbox = (
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        color={isSelected ? 'primaryText' : 'textMuted'}
        size="large"
      />
    );
    return <WordRow {...rowProps} role="checkbox" aria-checked={isSelected} trailing={checkbox} />;
  }
  if (status === 'new') return <WordRow {...rowProps} />;
  const statusName = t(WORD_STATUS_NAMES[status]);
  return (
    <WordRow
      {...rowProps}
      statusLabel={statusName}
      trailing={<Badge text={statusName} color={status === 'mastered' ? 'primaryText' : 'C2'} />}
    />
  );
}
