import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/core/Button';
import { GradientHeader } from '../../components/core/GradientHeader';
import { ScrollScreen } from '../../components/core/ScrollScreen';
import { LevelOptions } from '../../components/onboarding/LevelOptions';
import type { Level } from '../../domain/words/level';
import { useAppStores } from '../../hooks/useAppStores';
import { HOME_STATE, type RootScreenProps } from '../../navigation/routeTypes';

export function StartLevelScreen({ navigation }: RootScreenProps<'StartLevel'>): ReactElement {
  const { t } = useLingui();
  const { actions } = useAppStores();
  const [level, setLevel] = useState<Level>('A1');

  function startStudying(): void {
    actions.updateSetting('studyLevel', level);
    navigation.reset(HOME_STATE);
  }

  return (
    <ScrollScreen
      header={
        <GradientHeader
          title={t`Choose your level`}
          subtitle={t`You can change it at any time.`}
          onBack={navigation.goBack}
        />
      }
      footer={<Button label={t`Study at ${level}`} onPress={startStudying} />}
    >
      <LevelOptions selectedLevel={level} onSelect={setLevel} />
    </ScrollScreen>
  );
}
