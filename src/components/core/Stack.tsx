import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { type Spacing, spacing } from '../../theme';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Fills the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'none',
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  isWrapping = false,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <Column
      gap="sm"
      align="center"
      {...stackProps}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
