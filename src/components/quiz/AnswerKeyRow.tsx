import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getItemAt } from '../../domain/common/arrays';
import type { ArticleQuestion } from '../../domain/reading/generateBlanks';
import { spacing } from '../../theme';
import { Caption } from '../core/Caption';
import { ResultIcon } from '../core/ResultIcon';
import { Column, Row } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';

export function AnswerKeyRow({
  question,
  selectedIndex,
}: {
  question: ArticleQuestion;
  selectedIndex: number;
}): ReactElement {
  const { t } = useLingui();
  const isCorrect = selectedIndex === question.answerIndex;
  const selectedOption = getItemAt(question.options, selectedIndex);
  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <ResultIcon isCorrect={isCorrect} />
      <Column isFlexible gap="xs">
        <Caption>{'prompt' in question ? question.prompt : question.sentence.text}</Caption>
        <ThemedText weight="semibold">
          {getItemAt(question.options, question.answerIndex)}
        </ThemedText>
        {!isCorrect && <Caption color="error">{t`You chose: ${selectedOption}`}</Caption>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
