import type { ReactElement } from 'react';

import type { IconSize } from '../../theme';
import { Icon } from './Icon';

export function ResultIcon({
  isCorrect,
  size = 'large',
}: {
  isCorrect: boolean;
  size?: IconSize;
}): ReactElement {
  return (
    <Icon
      name={isCorrect ? 'checkmark-circle' : 'close-circle'}
      color={isCorrect ? 'primaryText' : 'error'}
      size={size}
    />
  );
}
