import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { getMeaning, type MeaningLanguage, type Word } from '../../domain/words/word';
import { LevelBadge } from '../core/Badge';
import { Icon } from '../core/Icon';
import { ListRow, type ListRowProps } from '../core/ListRow';

interface WordRowProps extends Omit<ListRowProps, 'title' | 'subtitle'> {
  word: Word;
  language: MeaningLanguage;
  isLocked?: boolean;
}

export function WordRow({
  word,
  language,
  isLocked = false,
  ...rowProps
}: WordRowProps): ReactElement {
  const { t } = useLingui();
  const lockProps = isLocked && { trailing: <Icon name="lock-closed" />, statusLabel: t`Locked` };
  return (
    <ListRow
      title={word.headword}
      subtitle={getMeaning(word, language)}
      leading={<LevelBadge level={word.level} />}
      {...rowProps}
      {...lockProps}
    />
  );
}
