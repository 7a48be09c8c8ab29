import { useMemo, useState } from 'react';

import { toggleItem } from '../domain/common/arrays';
import type { StudyFilter } from '../domain/review/studyQueue';
import { type Level, LEVELS } from '../domain/words/level';
import { useAppStores } from './useAppStores';
import { useSetting } from './useRecords';

interface StudyFilterControls {
  filter: StudyFilter;
  setFilter: (filter: StudyFilter) => void;
  /** Keeps at least one level selected. */
  toggleLevel: (level: Level) => void;
}

/** The level selection starts at the study level, and again whenever that changes. */
export function useStudyFilter(): StudyFilterControls {
  const { actions } = useAppStores();
  const studyLevel = useSetting('studyLevel');
  const list = useSetting('filter');
  const [selection, setSelection] = useState<{ studyLevel: Level; levels: readonly Level[] }>();
  const filter = useMemo(
    () => ({
      list,
      levels: selection?.studyLevel === studyLevel ? selection.levels : [studyLevel],
    }),
    [list, selection, studyLevel],
  );

  return {
    filter,
    setFilter(nextFilter) {
      setSelection({ studyLevel, levels: nextFilter.levels });
      actions.updateSetting('filter', nextFilter.list);
    },
    toggleLevel(toggledLevel) {
      const levels = toggleItem(filter.levels, toggledLevel);
      if (levels.length > 0)
        setSelection({ studyLevel, levels: LEVELS.filter((level) => levels.includes(level)) });
    },
  };
}
