import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint, radii, spacing, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { ThemedText } from './ThemedText';

export interface NoticeProps {
  icon: IconName;
  message: string;
  color?: ColorName;
  /** Text buttons below the message. */
  children?: ReactNode;
}

export function Notice({
  icon,
  message,
  color = 'primaryText',
  children,
}: NoticeProps): ReactElement {
  const colors = useColors();
  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: getTint(colors, color) }]}>
      <Icon name={icon} color={color} />
      <Column isFlexible>
        <ThemedText size="small" weight="medium">
          {message}
        </ThemedText>
        {children && <View style={styles.actions}>{children}</View>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.option },
  actions: {
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
  },
});
