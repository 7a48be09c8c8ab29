import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { QUIZ_MODES, type QuizMode } from '../../domain/quiz/question';
import { type ColorName, radii, spacing, useColors } from '../../theme';
import type { IconName } from '../core/Icon';
import { IconTile } from '../core/IconTile';
import { ResultIcon } from '../core/ResultIcon';
import { Column, Row } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';
import { Touchable } from '../core/Touchable';

const MINIMUM_TILE_WIDTH = 88;
const MODE_DETAILS: Record<
  QuizMode,
  { name: MessageDescriptor; icon: IconName; color: ColorName }
> = {
  wt: { name: msg`Meaning`, icon: 'language', color: 'A1' },
  dw: { name: msg`Definition`, icon: 'reader', color: 'A2' },
  blank: { name: msg`Fill blank`, icon: 'create', color: 'B1' },
  arrange: { name: msg`Arrange`, icon: 'extension-puzzle', color: 'B2' },
  listen: { name: msg`Listening`, icon: 'headset', color: 'C1' },
  speak: { name: msg`Speaking`, icon: 'mic', color: 'C2' },
};

export function ModePicker({
  selectedMode,
  onSelect,
}: {
  selectedMode: QuizMode;
  onSelect: (mode: QuizMode) => void;
}): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const minWidth = MINIMUM_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row role="radiogroup" isWrapping align="stretch">
      {QUIZ_MODES.map((mode) => {
        const { name, icon, color } = MODE_DETAILS[mode];
        const isSelected = mode === selectedMode;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            label={t(name)}
            onPress={() => onSelect(mode)}
            style={[
              styles.tile,
              {
                minWidth,
                backgroundColor: colors.surface,
                borderColor: isSelected ? colors.primary : colors.border,
              },
            ]}
          >
            <IconTile icon={icon} color={color} />
            <ThemedText size="small" weight="semibold" align="center">
              {t(name)}
            </ThemedText>
            {isSelected && (
              <Column style={styles.checkmark}>
                <ResultIcon isCorrect size="small" />
              </Column>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
    borderWidth: 2,
    borderRadius: radii.option,
  },
  checkmark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
