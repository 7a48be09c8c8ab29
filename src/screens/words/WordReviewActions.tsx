import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/core/Button';
import { Dialog } from '../../components/core/Dialog';
import { Notice } from '../../components/core/Notice';
import { TextButton } from '../../components/core/TextButton';
import { KnownWordsNotice } from '../../components/words/KnownWordsNotice';
import { calculateDueDelay } from '../../domain/review/dueTime';
import { getWordStatus } from '../../domain/review/reviewCard';
import { useAppStores } from '../../hooks/useAppStores';
import { useKnownWords } from '../../hooks/useKnownWords';
import { useNow } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/joinDetails';
import { WORD_STATUS_NAMES } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';

/** The footer of Word detail: the word's schedule and the actions that change it. */
export function WordReviewActions({ wordId }: { wordId: string }): ReactElement {
  const { t } = useLingui();
  const { formatDueDelay } = useFormatters();
  const { actions } = useAppStores();
  const card = useRecords(({ cards }) => cards.get(wordId));
  const now = useNow();
  const knownWords = useKnownWords();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const status = getWordStatus(card);
  const markKnownProps = {
    label: t`I already know this`,
    onPress: () => knownWords.markKnown([wordId]),
  };

  function resetWord(): void {
    setIsConfirmingReset(false);
    actions.resetWord(wordId);
  }

  if (knownWords.markedCount > 0)
    return <KnownWordsNotice wordCount={knownWords.markedCount} onUndo={knownWords.undo} />;
  if (!card || status === 'new') {
    return (
      <>
        <Button icon="add" label={t`Add to review`} onPress={() => actions.addToReview(wordId)} />
        <Button variant="plain" {...markKnownProps} />
      </>
    );
  }

  const dueTime = formatDueDelay(calculateDueDelay(card, now));
  return (
    <>
      <Notice
        icon={status === 'mastered' ? 'ribbon' : 'time'}
        message={joinDetails(t(WORD_STATUS_NAMES[status]), t`Review ${dueTime}`)}
      >
        {status === 'mastered' ? (
          <TextButton label={t`Learn it again`} onPress={() => setIsConfirmingReset(true)} />
        ) : (
          <TextButton {...markKnownProps} />
        )}
      </Notice>
      {isConfirmingReset && (
        <Dialog
          icon="refresh"
          title={t`Learn this word again?`}
          message={t`It becomes a new word, and its reviews start from the beginning.`}
          destructiveAction={{ label: t`Make it new`, onPress: resetWord }}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </>
  );
}
