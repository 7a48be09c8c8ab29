import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Chip } from '../../components/core/Chip';
import { IconTile } from '../../components/core/IconTile';
import { ListRow } from '../../components/core/ListRow';
import { useAppStores } from '../../hooks/useAppStores';
import { joinDetails } from '../../i18n/joinDetails';
import { useFormatters } from '../../i18n/useFormatters';

interface DateTimeRowProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
}

export function DateTimeRow({ title, ...fieldProps }: DateTimeRowProps): ReactElement {
  const { i18n } = useLingui();
  const { formatDate } = useFormatters();
  const { DateTimeField } = useAppStores().services;
  const isDate = fieldProps.mode === 'date';
  const valueText = formatDate(fieldProps.value, isDate ? 'fullDate' : 'time');
  return (
    <ListRow
      title={title}
      leading={<IconTile icon={isDate ? 'calendar' : 'time'} color="C2" />}
      trailing={
        <DateTimeField
          {...fieldProps}
          locale={i18n.locale}
          accessibilityLabel={title}
          renderButton={(openPicker) => (
            <Chip text={valueText} label={joinDetails(title, valueText)} onPress={openPicker} />
          )}
        />
      }
    />
  );
}
