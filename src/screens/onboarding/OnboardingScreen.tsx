import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '../../components/core/Button';
import { GradientHeader } from '../../components/core/GradientHeader';
import { HeroBanner } from '../../components/core/HeroBanner';
import { ScrollScreen } from '../../components/core/ScrollScreen';
import { SectionHeading } from '../../components/core/SectionHeading';
import { LanguageGrid } from '../../components/onboarding/LanguageGrid';
import { suggestMeaningLanguage } from '../../domain/settings/deviceLanguage';
import { useAppStores } from '../../hooks/useAppStores';
import { useIsOnboarded } from '../../hooks/useRecords';
import { HOME_STATE, type RootScreenProps } from '../../navigation/routeTypes';

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>): ReactElement {
  const { t } = useLingui();
  const { actions, services } = useAppStores();
  const [language, setLanguage] = useState(() =>
    suggestMeaningLanguage(services.device.getLanguageTags()),
  );
  const isOnboarded = useIsOnboarded();
  const isFocused = useIsFocused();

  // The first sync can bring the choices that the learner made on another device.
  useEffect(() => {
    if (isOnboarded && isFocused) navigation.reset(HOME_STATE);
  }, [isOnboarded, isFocused, navigation]);

  function startLevelTest(): void {
    actions.updateSetting('lang', language);
    navigation.navigate('AdaptiveTest', { kind: 'placement' });
  }

  function openLevelChoice(): void {
    actions.updateSetting('lang', language);
    navigation.navigate('StartLevel');
  }

  return (
    <ScrollScreen
      header={
        <GradientHeader>
          <HeroBanner
            title="Wordstair"
            titleSize="headword"
            subtitle={t`English words, one step at a time.`}
          />
        </GradientHeader>
      }
      footer={
        <>
          <Button label={t`Find my level · 3 min`} onPress={startLevelTest} />
          <Button variant="secondary" label={t`Choose a level myself`} onPress={openLevelChoice} />
        </>
      }
    >
      <SectionHeading title={t`Show meanings in`} />
      <LanguageGrid selectedLanguage={language} onSelect={setLanguage} />
    </ScrollScreen>
  );
}
