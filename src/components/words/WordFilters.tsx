import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { toggleItem } from '../../domain/common/arrays';
import { WORD_STATUSES, type WordStatus } from '../../domain/review/reviewCard';
import type { Level } from '../../domain/words/level';
import { WORD_STATUS_NAMES } from '../../i18n/labels';
import { spacing } from '../../theme';
import { LevelChips } from '../core/LevelChips';
import { SegmentedControl } from '../core/SegmentedControl';
import { Column } from '../core/Stack';

interface Filters {
  levels: readonly Level[];
  status: WordStatus | null;
}

export function WordFilters({
  filters: { levels, status },
  onChange,
}: {
  filters: Filters;
  onChange: (filters: Filters) => void;
}): ReactElement {
  const { t } = useLingui();
  const statusOptions = WORD_STATUSES.map((value) => ({
    value,
    label: t(WORD_STATUS_NAMES[value]),
  }));
  return (
    <Column gap="sm" style={styles.filters}>
      <LevelChips
        selectedLevels={levels}
        onPress={(level) => onChange({ status, levels: toggleItem(levels, level) })}
      />
      <SegmentedControl
        options={[{ value: null, label: t`All` }, ...statusOptions]}
        selectedValue={status}
        onSelect={(value) => onChange({ levels, status: value })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
