import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { Level } from '../../domain/words/level';
import { joinDetails } from '../../i18n/joinDetails';
import { LEVEL_NAMES } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import { LevelBadge } from '../core/Badge';
import { Caption } from '../core/Caption';
import { Icon } from '../core/Icon';
import { Row } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';
import { Touchable } from '../core/Touchable';

interface LevelSectionHeaderProps {
  level: Level;
  note: string;
  isExpanded: boolean;
  onToggle: () => void;
}

export function LevelSectionHeader({
  level,
  note,
  isExpanded,
  onToggle,
}: LevelSectionHeaderProps): ReactElement {
  const { t } = useLingui();
  const { formatLevel } = useFormatters();
  return (
    <Touchable
      label={joinDetails(formatLevel(level), note)}
      aria-expanded={isExpanded}
      onPress={onToggle}
    >
      <Row>
        <LevelBadge level={level} />
        <Row isFlexible isWrapping gap="none" justify="space-between">
          <ThemedText size="lead" weight="bold">
            {t(LEVEL_NAMES[level])}
          </ThemedText>
          <Caption>{note}</Caption>
        </Row>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Row>
    </Touchable>
  );
}
