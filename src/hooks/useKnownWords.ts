import { useState } from 'react';

import type { Undo } from '../store/studyActions';
import { useAppStores } from './useAppStores';

interface KnownWords {
  /** The number of words that `undo` would restore. */
  markedCount: number;
  markKnown: (wordIds: readonly string[]) => void;
  undo: () => void;
}

export function useKnownWords(): KnownWords {
  const { actions } = useAppStores();
  const [lastChange, setLastChange] = useState<{ wordCount: number; undo: Undo } | null>(null);
  return {
    markedCount: lastChange?.wordCount ?? 0,
    markKnown: (wordIds) =>
      setLastChange({ wordCount: wordIds.length, undo: actions.markWordsKnown(wordIds) }),
    undo() {
      lastChange?.undo();
      setLastChange(null);
    },
  };
}
