import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type ColorName,
  iconSizes,
  radii,
  sizes,
  spacing,
  useColors,
  useIsCompact,
} from '../../theme';
import { Caption } from './Caption';
import { ResultIcon } from './ResultIcon';
import { Column } from './Stack';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

const APPEARANCES = {
  idle: { background: 'surface', border: 'border', text: 'text' },
  dimmed: { background: 'surface', border: 'border', text: 'textMuted' },
  positive: { background: 'primaryTint', border: 'primary', text: 'primaryText' },
  negative: { background: 'errorTint', border: 'error', text: 'error' },
} satisfies Record<string, Record<'background' | 'border' | 'text', ColorName>>;

export type OptionAppearance = keyof typeof APPEARANCES;

interface OptionButtonProps extends Omit<TouchableProps, 'label'> {
  text: string;
  appearance: OptionAppearance;
  /** What a screen reader says, if not `text`. */
  label?: string;
  description?: string;
  leading?: ReactNode;
}

/** A bordered choice. Its size is the same in every appearance, so a list of them never moves. */
export function OptionButton({
  text,
  appearance,
  label,
  description,
  leading,
  style,
  ...touchableProps
}: OptionButtonProps): ReactElement {
  const colors = useColors();
  const isCompact = useIsCompact();
  const { background, border, text: textColor } = APPEARANCES[appearance];
  const hasIcon = appearance === 'positive' || appearance === 'negative';
  return (
    <Touchable
      {...touchableProps}
      label={label ?? text}
      accessibilityHint={description}
      style={[
        styles.option,
        isCompact && styles.compactOption,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {leading}
      <Column isFlexible>
        <ThemedText size={isCompact ? 'body' : 'lead'} weight="medium" color={textColor}>
          {text}
        </ThemedText>
        {description !== undefined && <Caption>{description}</Caption>}
      </Column>
      <View style={styles.iconSlot}>
        {hasIcon && <ResultIcon isCorrect={appearance === 'positive'} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.option,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.option,
  },
  compactOption: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  iconSlot: { width: iconSizes.large, marginLeft: -spacing.sm },
});
