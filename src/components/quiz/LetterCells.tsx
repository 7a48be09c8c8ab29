import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import { radii, sizes, spacing, useColors } from '../../theme';
import { Row } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';

const MAXIMUM_ANSWER_LENGTH = 40;
const CELL_WIDTH = 28;

interface LetterCellsProps {
  value: string;
  /** Sets the number of cells. A longer spelling adds cells. */
  expectedText: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

/** Spreads the cells evenly over the fewest rows that fit, so that no cell wraps alone. */
function calculateRowWidth(cellCount: number, cellWidth: number, availableWidth: number): number {
  const columnWidth = cellWidth + spacing.xs;
  const rowCount = Math.ceil(cellCount / Math.floor(availableWidth / columnWidth));
  return Math.ceil(cellCount / rowCount) * columnWidth;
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
  const cellCount = Math.max(letters.length, expectedText.length);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const cellWidth = Math.round(CELL_WIDTH * fontScale);
  const rowWidth = calculateRowWidth(cellCount, cellWidth, windowWidth - 2 * spacing.lg);
  return (
    <View>
      <Row
        aria-hidden
        gap="xs"
        isWrapping
        justify="center"
        style={[styles.cells, { maxWidth: rowWidth }]}
      >
        {Array.from({ length: cellCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              {
                width: cellWidth,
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
  cells: { alignSelf: 'center' },
  cell: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.badge,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, outlineStyle: 'solid', outlineWidth: 0 },
});
