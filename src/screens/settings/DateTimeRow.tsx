import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/core/Chip';
import { IconTile } from '../../components/core/IconTile';
import { Row } from '../../components/core/Stack';
import { ThemedText } from '../../components/core/ThemedText';
import { useAppStores } from '../../hooks/useAppStores';
import { joinDetails } from '../../i18n/joinDetails';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';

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
    <Row isWrapping justify="space-between" style={styles.row}>
      <Row gap="md" style={styles.label}>
        <IconTile icon={isDate ? 'calendar' : 'time'} color="C2" />
        <ThemedText weight="semibold">{title}</ThemedText>
      </Row>
      <DateTimeField
        {...fieldProps}
        locale={i18n.locale}
        accessibilityLabel={title}
        renderButton={(openPicker) => (
          <Chip text={valueText} label={joinDetails(title, valueText)} onPress={openPicker} />
        )}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  label: { maxWidth: '100%' },
});
