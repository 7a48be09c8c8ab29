import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useColors } from '../../theme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

export interface SelectProps<Value> {
  options: readonly SelectOption<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  selectedValue,
  onSelect,
}: SelectProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.border }]}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            label={label}
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              { borderColor: colors.border },
              isSelected && { backgroundColor: colors.surface },
            ]}
          >
            <ThemedText
              size="small"
              weight="semibold"
              align="center"
              color={isSelected ? 'primaryText' : 'text'}
            >
              {label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.sheet },
  segment: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    borderWidth: 3,
    borderRadius: radii.sheet,
  },
});
