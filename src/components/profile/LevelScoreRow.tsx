import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LevelScore } from '../../domain/assessment/testResult';
import { LevelBadge } from '../core/Badge';
import { Caption } from '../core/Caption';
import { ProgressBar } from '../core/ProgressBar';
import { Column, Row } from '../core/Stack';

export function LevelScoreRow({
  score: { level, correct: correctCount, total: questionCount },
}: {
  score: LevelScore;
}): ReactElement {
  const { t } = useLingui();
  return (
    <Row gap="md">
      <LevelBadge level={level} />
      <Column isFlexible>
        <ProgressBar
          ratio={correctCount / questionCount}
          label={t`${correctCount} of ${questionCount} correct`}
        />
      </Column>
      <Caption
        weight="semibold"
        align="right"
        style={styles.count}
      >{`${correctCount}/${questionCount}`}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 40 },
});
