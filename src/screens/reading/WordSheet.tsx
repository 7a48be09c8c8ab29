import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { BottomSheet } from '../../components/core/BottomSheet';
import { Button } from '../../components/core/Button';
import { Row } from '../../components/core/Stack';
import { AddToReviewButton } from '../../components/words/AddToReviewButton';
import { LookupEntry } from '../../components/words/LookupEntry';
import { UnknownWordEntry } from '../../components/words/UnknownWordEntry';
import { isWordLocked } from '../../domain/entitlement/entitlement';
import { getWordStatus } from '../../domain/review/reviewCard';
import type { Word } from '../../domain/words/word';
import { useAppStores } from '../../hooks/useAppStores';
import { usePlayback } from '../../hooks/usePlayback';
import { useCardCollection, useSetting } from '../../hooks/useRecords';
import { useOpenWord } from '../words/useOpenWord';

interface WordSheetProps {
  /** The matches for the tapped text, best first. Empty for a word outside the bank. */
  words: readonly Word[];
  tappedText: string;
  isVisible: boolean;
  onClose: () => void;
}

export function WordSheet({ words, tappedText, isVisible, onClose }: WordSheetProps): ReactElement {
  const { t } = useLingui();
  const { actions } = useAppStores();
  const { cards, isUnlocked } = useCardCollection();
  const language = useSetting('lang');
  const openWord = useOpenWord();
  const [selection, setSelection] = useState<{ words: readonly Word[]; word: Word }>();
  const word = selection?.words === words ? selection.word : words[0];
  const playback = usePlayback({ isBundledText: word !== undefined });

  if (!word) {
    return (
      <BottomSheet isVisible={isVisible} onClose={onClose}>
        <UnknownWordEntry text={tappedText} playback={playback} />
      </BottomSheet>
    );
  }

  const isLocked = isWordLocked(word, isUnlocked);
  const openDetailOrUnlock = (): void => {
    onClose();
    openWord(word);
  };
  const footer = (
    <Row isWrapping>
      {!isLocked && (
        <Button isFlexible variant="secondary" label={t`Details`} onPress={openDetailOrUnlock} />
      )}
      <AddToReviewButton
        status={getWordStatus(cards.get(word.id))}
        isLocked={isLocked}
        onPress={isLocked ? openDetailOrUnlock : () => actions.addToReview(word.id)}
      />
    </Row>
  );

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} footer={footer}>
      <LookupEntry
        word={word}
        otherWords={words.filter((other) => other !== word)}
        language={language}
        playback={playback}
        onSelectWord={(other) => setSelection({ words, word: other })}
      />
    </BottomSheet>
  );
}
