import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getItemAt, toggleItem } from '../../domain/common/arrays';
import type { ArrangeQuestion, QuizResponse } from '../../domain/quiz/question';
import type { MeaningLanguage } from '../../domain/words/word';
import { radii, sizes, spacing, useColors } from '../../theme';
import { Caption } from '../core/Caption';
import { IconTile } from '../core/IconTile';
import { RowGroup } from '../core/RowGroup';
import { Row } from '../core/Stack';
import { CheckFooter } from './CheckFooter';
import { QuestionLayout } from './QuestionLayout';
import { WordSummaryRow } from './WordSummaryRow';
import { WordTile } from './WordTile';

interface SentenceBuilderProps {
  question: ArrangeQuestion;
  /** Null hides the word's meaning, as a test requires. */
  hintLanguage: MeaningLanguage | null;
  feedback?: ReactElement;
  headerAction?: ReactElement;
  onRespond: (response: QuizResponse) => void;
}

export function SentenceBuilder({
  question: { word, tiles },
  hintLanguage,
  feedback,
  headerAction,
  onRespond,
}: SentenceBuilderProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const [placedIndexes, setPlacedIndexes] = useState<readonly number[]>([]);
  const isAnswered = feedback !== undefined;
  const placedTiles = placedIndexes.map((tileIndex) => getItemAt(tiles, tileIndex));
  const response: QuizResponse | null =
    placedTiles.length === tiles.length ? { kind: 'arrange', tiles: placedTiles } : null;
  const moveTile = (tileIndex: number): void =>
    setPlacedIndexes((indexes) => toggleItem(indexes, tileIndex));

  return (
    <QuestionLayout
      instruction={t`Build the sentence`}
      headerAction={headerAction}
      footer={feedback ?? <CheckFooter response={response} onRespond={onRespond} />}
    >
      {hintLanguage && (
        <RowGroup>
          <WordSummaryRow
            word={word}
            language={hintLanguage}
            leading={<IconTile icon="extension-puzzle" color="B2" />}
          />
        </RowGroup>
      )}
      <Row isWrapping style={[styles.sentence, { borderColor: colors.border }]}>
        {placedIndexes.length === 0 && (
          <Caption style={styles.placeholder}>{t`Tap the words in the right order.`}</Caption>
        )}
        {placedIndexes.map((tileIndex) => (
          <WordTile
            key={tileIndex}
            text={getItemAt(tiles, tileIndex)}
            accessibilityHint={t`Removes the word from your sentence`}
            disabled={isAnswered}
            onPress={() => moveTile(tileIndex)}
          />
        ))}
      </Row>
      {!isAnswered && (
        <Row testID="available-tiles" isWrapping justify="center" style={styles.availableTiles}>
          {tiles.map((text, tileIndex) => {
            const isPlaced = placedIndexes.includes(tileIndex);
            return (
              <WordTile
                key={tileIndex}
                text={text}
                isPlaceholder={isPlaced}
                disabled={isPlaced}
                onPress={() => moveTile(tileIndex)}
              />
            );
          })}
        </Row>
      )}
    </QuestionLayout>
  );
}

const styles = StyleSheet.create({
  sentence: {
    alignContent: 'flex-start',
    minHeight: 2 * sizes.touchTarget + 28,
    padding: spacing.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.card,
  },
  placeholder: { padding: spacing.sm },
  availableTiles: { marginTop: 'auto', paddingVertical: spacing.sm },
});
