import type { ReactElement } from 'react';

import type { ListRowProps } from '../../components/core/ListRow';
import { WordRow } from '../../components/words/WordRow';
import { isWordLocked } from '../../domain/entitlement/entitlement';
import { useAppStores } from '../../hooks/useAppStores';
import { useIsUnlocked, useSetting } from '../../hooks/useRecords';
import { useOpenWord } from './useOpenWord';

interface WordLinkProps extends Pick<ListRowProps, 'leading' | 'trailing' | 'statusLabel'> {
  wordId: string;
}

/** A word row that opens its word. */
export function WordLink({ wordId, ...rowProps }: WordLinkProps): ReactElement {
  const word = useAppStores().wordBank.getWord(wordId);
  const language = useSetting('lang');
  const isUnlocked = useIsUnlocked();
  const openWord = useOpenWord();
  return (
    <WordRow
      {...rowProps}
      word={word}
      language={language}
      isLocked={isWordLocked(word, isUnlocked)}
      onPress={() => openWord(word)}
    />
  );
}
