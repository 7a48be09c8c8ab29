import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Collocation } from '../../domain/words/word';
import { Caption } from '../core/Caption';
import { Card } from '../core/Card';
import { ResultIcon } from '../core/ResultIcon';
import { Row } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';

function Phrase({ phrase, isCorrect }: { phrase: string; isCorrect: boolean }): ReactElement {
  const { t } = useLingui();
  return (
    <Row
      accessible
      aria-label={isCorrect ? t`Correct: ${phrase}` : t`Wrong: ${phrase}`}
      gap="xs"
      style={styles.phrase}
    >
      <ResultIcon isCorrect={isCorrect} size="medium" />
      <ThemedText color={isCorrect ? 'text' : 'textMuted'} style={!isCorrect && styles.struckOut}>
        {phrase}
      </ThemedText>
    </Row>
  );
}

export function CollocationsCard({
  collocations,
}: {
  collocations: readonly Collocation[];
}): ReactElement {
  const { t } = useLingui();
  return (
    <Card gap="sm">
      <Caption role="heading" weight="semibold">{t`Goes with`}</Caption>
      {collocations.map(({ good, bad }) => (
        <Row key={good} isWrapping justify="space-between">
          <Phrase phrase={good} isCorrect />
          {bad !== null && <Phrase phrase={bad} isCorrect={false} />}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  phrase: { maxWidth: '100%' },
  struckOut: { textDecorationLine: 'line-through' },
});
