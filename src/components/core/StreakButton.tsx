import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { useFormatters } from '../../i18n/useFormatters';
import { HeaderButton } from './HeaderButton';

export function StreakButton({
  streak,
  onPress,
}: {
  streak: number;
  onPress: () => void;
}): ReactElement {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  return (
    <HeaderButton
      icon={streak > 0 ? 'flame' : 'flame-outline'}
      iconColor="gradientStreak"
      text={formatNumber(streak)}
      label={t`${plural(streak, { one: '#-day streak', other: '#-day streak' })}`}
      onPress={onPress}
    />
  );
}
