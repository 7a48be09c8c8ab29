import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { FlatList, KeyboardAvoidingView, StyleSheet } from 'react-native';

import { Button } from '../../components/core/Button';
import { Divider } from '../../components/core/Divider';
import { Footer } from '../../components/core/Footer';
import { GradientHeader } from '../../components/core/GradientHeader';
import { HeaderButton } from '../../components/core/HeaderButton';
import { Icon } from '../../components/core/Icon';
import { StatusMessage } from '../../components/core/StatusMessage';
import { TextField } from '../../components/core/TextField';
import { KnownWordsNotice } from '../../components/words/KnownWordsNotice';
import { WordFilters } from '../../components/words/WordFilters';
import { WordListRow } from '../../components/words/WordListRow';
import { toggleItem } from '../../domain/common/arrays';
import { isWordLocked } from '../../domain/entitlement/entitlement';
import { getWordStatus } from '../../domain/review/reviewCard';
import { useKnownWords } from '../../hooks/useKnownWords';
import { useCardCollection, useSetting } from '../../hooks/useRecords';
import { useWordSearch, type WordSearch } from '../../hooks/useWordSearch';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { spacing } from '../../theme';
import { useOpenWord } from './useOpenWord';

const EMPTY_SEARCH: WordSearch = { query: '', levels: [], status: null };
const MAXIMUM_QUERY_LENGTH = 100;

export function WordListScreen({ navigation }: RootScreenProps<'WordList'>): ReactElement {
  const { t } = useLingui();
  const { wordBank, cards, isUnlocked } = useCardCollection();
  const language = useSetting('lang');
  const openWord = useOpenWord();
  const knownWords = useKnownWords();
  const [search, setSearch] = useState(EMPTY_SEARCH);
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);
  const wordIds = useWordSearch(search);
  const wordCount = wordIds.length;
  const selectedCount = selectedIds?.length ?? 0;

  function markSelectionKnown(): void {
    knownWords.markKnown(selectedIds ?? []);
    setSelectedIds(null);
  }

  function renderWord(wordId: string): ReactElement {
    const word = wordBank.getWord(wordId);
    const rowProps = {
      word,
      language,
      status: getWordStatus(cards.get(wordId)),
      isLocked: isWordLocked(word, isUnlocked),
    };
    if (!selectedIds || rowProps.isLocked || rowProps.status === 'mastered')
      return <WordListRow {...rowProps} onPress={() => openWord(word)} />;
    return (
      <WordListRow
        {...rowProps}
        isSelected={selectedIds.includes(wordId)}
        onPress={() => setSelectedIds(toggleItem(selectedIds, wordId))}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <GradientHeader
        title={t`All words`}
        subtitle={t`${plural(wordCount, { one: '# word', other: '# words' })}`}
        onBack={navigation.goBack}
        actions={
          selectedIds ? (
            <HeaderButton icon="close" label={t`Cancel`} onPress={() => setSelectedIds(null)} />
          ) : (
            <HeaderButton
              icon="checkbox-outline"
              label={t`Select words you know`}
              onPress={() => setSelectedIds([])}
            />
          )
        }
      >
        <TextField
          label={t`Search words`}
          placeholder={language === 'en_only' ? t`Search words` : t`English or your language`}
          leading={<Icon name="search" />}
          value={search.query}
          onChangeText={(query) => setSearch({ ...search, query })}
          maxLength={MAXIMUM_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
        />
      </GradientHeader>
      <FlatList
        data={wordIds}
        keyExtractor={(wordId) => wordId}
        renderItem={({ item }) => renderWord(item)}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <WordFilters
            filters={search}
            onChange={(filters) => setSearch({ ...search, ...filters })}
          />
        }
        ListEmptyComponent={
          <StatusMessage
            icon="search"
            title={t`No words found`}
            message={t`Check the spelling, or remove a filter.`}
          >
            <Button
              variant="secondary"
              label={t`Show all words`}
              onPress={() => setSearch(EMPTY_SEARCH)}
            />
          </StatusMessage>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
      <Footer>
        {selectedIds ? (
          <Button
            label={
              selectedCount === 0
                ? t`Select words you know`
                : t`I already know these (${selectedCount})`
            }
            isDisabled={selectedCount === 0}
            onPress={markSelectionKnown}
          />
        ) : (
          <KnownWordsNotice wordCount={knownWords.markedCount} onUndo={knownWords.undo} />
        )}
      </Footer>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  list: { paddingHorizontal: spacing.lg },
});
