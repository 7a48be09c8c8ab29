import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { fonts, fontSizes, radii, sizes, spacing, useColors } from '../../theme';
import { Row } from './Stack';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** What a screen reader says. */
  label: string;
  leading?: ReactNode;
}

/** A multiline field fills the free height of its parent. */
export function TextField({ label, leading, ...inputProps }: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      isFlexible={inputProps.multiline}
      style={[
        styles.field,
        {
          backgroundColor: colors.surface,
          borderColor: isFocused ? colors.primary : colors.border,
        },
      ]}
    >
      {leading}
      <TextInput
        {...inputProps}
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderRadius: radii.option,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    fontFamily: fonts.regular.family,
    fontSize: fontSizes.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
