import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { ExamTarget } from '../../domain/progress/examPlan';
import { LEVELS } from '../../domain/words/level';
import { WORD_LIST_NAMES } from '../../i18n/labels';
import { LevelChips } from '../core/LevelChips';
import { OptionButton } from '../core/OptionButton';
import { Column } from '../core/Stack';

const LIST_TARGETS = ['core3000', 'common5000'] as const;

export function ExamTargetPicker({
  target,
  onSelect,
}: {
  target: ExamTarget;
  onSelect: (target: ExamTarget) => void;
}): ReactElement {
  const { t } = useLingui();
  return (
    <Column role="radiogroup" gap="sm">
      <LevelChips
        role="radio"
        selectedLevels={LEVELS.filter((level) => level === target)}
        onPress={onSelect}
      />
      {LIST_TARGETS.map((list) => (
        <OptionButton
          key={list}
          role="radio"
          aria-checked={list === target}
          text={t(WORD_LIST_NAMES[list])}
          appearance={list === target ? 'positive' : 'idle'}
          onPress={() => onSelect(list)}
        />
      ))}
    </Column>
  );
}
