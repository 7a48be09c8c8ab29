import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '../../components/core/IconTile';
import { ListRow } from '../../components/core/ListRow';
import { RowGroup } from '../../components/core/RowGroup';
import { ExamPlanRow } from '../../components/profile/ExamPlanRow';
import { useExamProgress } from '../../hooks/useExamProgress';
import type { RootNavigation } from '../../navigation/routeTypes';

export function StudyShortcuts(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation<RootNavigation>();
  const examProgress = useExamProgress();
  return (
    <RowGroup>
      <ListRow
        title={t`Difficult words`}
        subtitle={t`The words you miss most`}
        leading={<IconTile icon="barbell" color="C1" />}
        onPress={() => navigation.navigate('DifficultWords')}
      />
      <ExamPlanRow progress={examProgress} onPress={() => navigation.navigate('ExamPlan')} />
    </RowGroup>
  );
}
