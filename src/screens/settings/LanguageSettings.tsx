import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { IconTile } from '../../components/core/IconTile';
import { RowGroup } from '../../components/core/RowGroup';
import { SelectRow } from '../../components/settings/SelectRow';
import { INTERFACE_LOCALES } from '../../domain/settings/settings';
import { MEANING_LANGUAGES } from '../../domain/words/word';
import { useAppStores } from '../../hooks/useAppStores';
import { useSetting } from '../../hooks/useRecords';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';

export function LanguageSettings(): ReactElement {
  const { t } = useLingui();
  const { actions } = useAppStores();
  const language = useSetting('lang');
  const interfaceLanguage = useSetting('interfaceLanguage');
  return (
    <RowGroup>
      <SelectRow
        title={t`Show meanings in`}
        leading={<IconTile icon="language" color="A1" />}
        options={MEANING_LANGUAGES.map((value) => ({
          value,
          label: value === 'en_only' ? t`English only` : LANGUAGE_NAMES[value],
        }))}
        selectedValue={language}
        onSelect={(value) => actions.updateSetting('lang', value)}
      />
      <SelectRow
        title={t`App language`}
        leading={<IconTile icon="globe" color="A2" />}
        options={(['system', ...INTERFACE_LOCALES] as const).map((value) => ({
          value,
          label: value === 'system' ? t`Same as phone` : LANGUAGE_NAMES[value],
        }))}
        selectedValue={interfaceLanguage}
        onSelect={(value) => actions.updateSetting('interfaceLanguage', value)}
      />
    </RowGroup>
  );
}
