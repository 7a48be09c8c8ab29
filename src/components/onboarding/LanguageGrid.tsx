import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MEANING_LANGUAGES, type MeaningLanguage } from '../../domain/words/word';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { OptionButton } from '../core/OptionButton';
import { Row } from '../core/Stack';

const MINIMUM_OPTION_WIDTH = 130;

interface LanguageGridProps {
  selectedLanguage: MeaningLanguage;
  onSelect: (language: MeaningLanguage) => void;
}

export function LanguageGrid({ selectedLanguage, onSelect }: LanguageGridProps): ReactElement {
  const { t } = useLingui();
  const minWidth = MINIMUM_OPTION_WIDTH * Math.min(2, useWindowDimensions().fontScale);
  return (
    <Row role="radiogroup" isWrapping align="stretch">
      {MEANING_LANGUAGES.map((language) => (
        <OptionButton
          key={language}
          role="radio"
          aria-checked={language === selectedLanguage}
          text={language === 'en_only' ? t`English only` : LANGUAGE_NAMES[language]}
          description={language === 'en_only' ? t`Simple definitions, no translations` : undefined}
          appearance={language === selectedLanguage ? 'positive' : 'idle'}
          onPress={() => onSelect(language)}
          style={language === 'en_only' ? styles.fullWidth : [styles.halfWidth, { minWidth }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
  fullWidth: { flexBasis: '100%' },
});
