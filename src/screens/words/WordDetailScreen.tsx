import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Caption } from '../../components/core/Caption';
import { Card } from '../../components/core/Card';
import { NoVoiceNotice } from '../../components/core/NoVoiceNotice';
import { RowGroup } from '../../components/core/RowGroup';
import { ScrollScreen } from '../../components/core/ScrollScreen';
import { Column } from '../../components/core/Stack';
import { CollocationsCard } from '../../components/words/CollocationsCard';
import { ExamplesCard } from '../../components/words/ExamplesCard';
import { WordFamily } from '../../components/words/WordFamily';
import { WordHeader } from '../../components/words/WordHeader';
import { WordMeaning } from '../../components/words/WordMeaning';
import { listFamilyMembers, listOtherSenses } from '../../domain/words/relatedWords';
import { useAppStores } from '../../hooks/useAppStores';
import { usePlayback } from '../../hooks/usePlayback';
import { useIsUnlocked, useSetting } from '../../hooks/useRecords';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { useOpenWord } from './useOpenWord';
import { WordLink } from './WordLink';
import { WordReviewActions } from './WordReviewActions';

export function WordDetailScreen({
  navigation,
  route,
}: RootScreenProps<'WordDetail'>): ReactElement {
  const { t } = useLingui();
  const { wordBank } = useAppStores();
  const language = useSetting('lang');
  const isUnlocked = useIsUnlocked();
  const playback = usePlayback();
  const openWord = useOpenWord();
  const word = wordBank.getWord(route.params.wordId);
  const familyMembers = listFamilyMembers(word, wordBank);
  const otherSenses = listOtherSenses(word, wordBank);

  return (
    <ScrollScreen
      header={<WordHeader word={word} playback={playback} onBack={navigation.goBack} />}
      footer={<WordReviewActions wordId={word.id} />}
    >
      {playback.failedText !== null && <NoVoiceNotice />}
      <Card>
        <WordMeaning word={word} language={language} />
      </Card>
      <ExamplesCard word={word} playback={playback} />
      {word.collocations.length > 0 && <CollocationsCard collocations={word.collocations} />}
      {familyMembers.length > 0 && (
        <WordFamily members={familyMembers} isUnlocked={isUnlocked} onOpenWord={openWord} />
      )}
      {otherSenses.length > 0 && (
        <Column gap="sm">
          <Caption role="heading" weight="semibold">{t`Other meanings`}</Caption>
          <RowGroup>
            {otherSenses.map(({ id }) => (
              <WordLink key={id} wordId={id} />
            ))}
          </RowGroup>
        </Column>
      )}
    </ScrollScreen>
  );
}
