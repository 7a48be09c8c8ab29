import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Badge } from '../../components/core/Badge';
import { Button } from '../../components/core/Button';
import { Divider } from '../../components/core/Divider';
import { Footer } from '../../components/core/Footer';
import { GradientHeader } from '../../components/core/GradientHeader';
import { Column } from '../../components/core/Stack';
import { StatusMessage } from '../../components/core/StatusMessage';
import type { ReviewCard } from '../../domain/review/reviewCard';
import { listDifficultCards, selectPracticeWordIds } from '../../domain/review/studyQueue';
import { useNow } from '../../hooks/useNow';
import { useCardCollection, useSetting } from '../../hooks/useRecords';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { spacing } from '../../theme';
import { WordLink } from './WordLink';

export function DifficultWordsScreen({
  navigation,
}: RootScreenProps<'DifficultWords'>): ReactElement {
  const { t } = useLingui();
  const collection = useCardCollection();
  const mode = useSetting('quizMode');
  const cards = useMemo(() => listDifficultCards(collection), [collection]);
  const wordIds = selectPracticeWordIds(cards, useNow());
  const wordCount = wordIds.length;

  function renderCard({ wordId, lapses }: ReviewCard): ReactElement {
    const lapseText = t`${plural(lapses, { one: '# miss', other: '# misses' })}`;
    return (
      <WordLink
        wordId={wordId}
        statusLabel={lapseText}
        trailing={<Badge text={lapseText} color="error" />}
      />
    );
  }

  return (
    <Column isFlexible>
      <GradientHeader
        title={t`Difficult words`}
        subtitle={t`The words you miss most`}
        onBack={navigation.goBack}
      />
      <FlatList
        data={cards}
        keyExtractor={(card) => card.wordId}
        renderItem={({ item }) => renderCard(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <StatusMessage
            icon="happy"
            title={t`No difficult words`}
            message={t`Words that you miss will wait here for extra practice.`}
          />
        }
        contentContainerStyle={styles.list}
      />
      <Footer>
        {wordCount > 0 ? (
          <Button
            label={t`${plural(wordCount, { one: 'Practice # word', other: 'Practice # words' })}`}
            onPress={() =>
              navigation.navigate('Session', { source: { kind: 'practice', wordIds }, mode })
            }
          />
        ) : (
          <Button variant="secondary" label={t`Go to Study`} onPress={navigation.goBack} />
        )}
      </Footer>
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
