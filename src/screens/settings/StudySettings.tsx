import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { IconTile } from '../../components/core/IconTile';
import { RowGroup } from '../../components/core/RowGroup';
import { SelectRow } from '../../components/settings/SelectRow';
import { SwitchRow } from '../../components/settings/SwitchRow';
import { removeDuplicates } from '../../domain/common/arrays';
import { LEVELS } from '../../domain/words/level';
import { useAppStores } from '../../hooks/useAppStores';
import { useSetting } from '../../hooks/useRecords';
import { useFormatters } from '../../i18n/useFormatters';

const DAILY_GOALS = [5, 10, 15, 20, 30, 50];

export function StudySettings(): ReactElement {
  const { t } = useLingui();
  const { formatLevel } = useFormatters();
  const { actions } = useAppStores();
  const studyLevel = useSetting('studyLevel');
  const dailyGoal = useSetting('dailyGoal');
  // An exam plan can set a goal outside the usual ones.
  const goals = removeDuplicates([...DAILY_GOALS, dailyGoal]).sort(
    (first, second) => first - second,
  );
  const typedAnswers = useSetting('typedAnswers');
  return (
    <RowGroup>
      <SelectRow
        title={t`Your level`}
        leading={<IconTile icon="trending-up" color="B1" />}
        options={LEVELS.map((value) => ({ value, label: formatLevel(value) }))}
        selectedValue={studyLevel}
        onSelect={(value) => actions.updateSetting('studyLevel', value)}
      />
      <SelectRow
        title={t`Daily goal`}
        leading={<IconTile icon="trophy" color="C2" />}
        options={goals.map((wordCount) => ({
          value: wordCount,
          label: t`${plural(wordCount, { one: '# new word', other: '# new words' })}`,
        }))}
        selectedValue={dailyGoal}
        onSelect={(value) => actions.updateSetting('dailyGoal', value)}
      />
      <SwitchRow
        title={t`Type answers`}
        subtitle={t`Spell the word in Fill blank`}
        leading={<IconTile icon="create" color="B2" />}
        isOn={typedAnswers}
        onChange={(isOn) => actions.updateSetting('typedAnswers', isOn)}
      />
    </RowGroup>
  );
}
