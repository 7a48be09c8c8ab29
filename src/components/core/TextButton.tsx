import type { ReactElement } from 'react';

import type { ColorName } from '../../theme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function TextButton({
  label,
  onPress,
  color = 'primaryText',
}: TextButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={() => onPress()}>
      <ThemedText size="small" weight="semibold" color={color}>
        {label}
      </ThemedText>
    </Touchable>
  );
}
