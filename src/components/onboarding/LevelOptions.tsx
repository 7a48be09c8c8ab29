import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { type Level, LEVELS } from '../../domain/words/level';
import { LEVEL_DESCRIPTIONS, LEVEL_NAMES } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import { LevelBadge } from '../core/Badge';
import { OptionButton } from '../core/OptionButton';
import { Column } from '../core/Stack';

export function LevelOptions({
  selectedLevel,
  onSelect,
}: {
  selectedLevel: Level;
  onSelect: (level: Level) => void;
}): ReactElement {
  const { t } = useLingui();
  const { formatLevel } = useFormatters();
  return (
    <Column role="radiogroup" gap="sm">
      {LEVELS.map((level) => (
        <OptionButton
          key={level}
          role="radio"
          aria-checked={level === selectedLevel}
          label={formatLevel(level)}
          leading={<LevelBadge level={level} />}
          text={t(LEVEL_NAMES[level])}
          description={t(LEVEL_DESCRIPTIONS[level])}
          appearance={level === selectedLevel ? 'positive' : 'idle'}
          onPress={() => onSelect(level)}
        />
      ))}
    </Column>
  );
}
