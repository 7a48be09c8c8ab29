import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, spacing } from '../../theme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  /** What `leading` and `trailing` show, for a screen reader. */
  statusLabel?: string;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  statusLabel,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <Row gap="md" style={styles.row}>
      {leading}
      <Column isFlexible>
        <ThemedText weight="semibold" color={titleColor}>
          {title}
        </ThemedText>
        {subtitle !== undefined && (
          <ThemedText size="small" color="textMuted">
            {subtitle}
          </ThemedText>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" />)}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable
      {...touchableProps}
      label={[title, subtitle, statusLabel].filter(Boolean).join(', ')}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
