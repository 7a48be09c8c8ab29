import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { radii, sizes, useColors } from '../../theme';
import { Row } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';

const MAXIMUM_ANSWER_LENGTH = 40;

interface LetterCellsProps {
  value: string;
  /** Sets the number of cells. A longer spelling adds cells. */
  expectedText: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

/** One cell per letter, under an invisible text input that takes the touches and the keys. */
export function LetterCells({
  value,
  expectedText,
  onChange,
  onSubmit,
}: LetterCellsProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const letters = Array.from(value);
  const firstLetter = expectedText.charAt(0);
  return (
    <View>
      <Row aria-hidden gap="xs" isWrapping justify="center">
        {Array.from({ length: Math.max(letters.length, expectedText.length) }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              {
                backgroundColor: colors.surface,
                borderColor: index === letters.length ? colors.primary : colors.border,
              },
            ]}
          >
            <ThemedText size="heading" weight="semibold">
              {letters[index] ?? ' '}
            </ThemedText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t`Your answer. It starts with ${firstLetter}`}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        maxLength={MAXIMUM_ANSWER_LENGTH}
        autoFocus
        keyboardType="ascii-capable"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        caretHidden
        enterKeyHint="done"
        style={[StyleSheet.absoluteFill, styles.input, { color: colors.background }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    minWidth: 30,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.badge,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, outlineStyle: 'solid', outlineWidth: 0 },
});
