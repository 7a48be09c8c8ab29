import { useMemo } from 'react';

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
  const selection = useSetting('levelSelection');
  const filter = useMemo(
    () => ({
      list,
      levels: selection?.studyLevel === studyLevel ? selection.levels : [studyLevel],
    }),
    [list, selection, studyLevel],
  );

  function selectLevels(selectedLevels: readonly Level[]): void {
    const levels = LEVELS.filter((level) => selectedLevels.includes(level));
    if (levels.length > 0) actions.updateSetting('levelSelection', { studyLevel, levels });
  }

  return {
    filter,
    setFilter(nextFilter) {
      selectLevels(nextFilter.levels);
      actions.updateSetting('filter', nextFilter.list);
    },
    toggleLevel: (level) => selectLevels(toggleItem(filter.levels, level)),
  };
}
