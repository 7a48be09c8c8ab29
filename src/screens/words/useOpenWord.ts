import { useNavigation } from '@react-navigation/native';

import { isWordLocked } from '../../domain/entitlement/entitlement';
import type { Word } from '../../domain/words/word';
import { useIsUnlocked } from '../../hooks/useRecords';
import type { RootNavigation } from '../../navigation/routeTypes';

/** Returns a function that opens a word's detail, or Unlock if the word is locked. */
export function useOpenWord(): (word: Word) => void {
  const navigation = useNavigation<RootNavigation>();
  const isUnlocked = useIsUnlocked();
  return (word) => {
    if (isWordLocked(word, isUnlocked)) navigation.navigate('Unlock');
    else navigation.push('WordDetail', { wordId: word.id });
  };
}
