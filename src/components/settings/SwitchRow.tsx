import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useColors } from '../../theme';
import { ListRow, type ListRowProps } from '../core/ListRow';
import { Touchable } from '../core/Touchable';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({
  isOn,
  isDisabled = false,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  const indicator = (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={isOn}
        disabled={isDisabled}
        trackColor={{ false: colors.textMuted, true: colors.primary }}
        thumbColor={colors.onGradient}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}
