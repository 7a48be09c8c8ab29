import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Level, LEVELS } from '../../domain/words/level';
import { radii, useColors } from '../../theme';
import { Row } from './Stack';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface LevelChipsProps {
  selectedLevels: readonly Level[];
  onPress: (level: Level) => void;
  role?: 'checkbox' | 'radio';
}

export function LevelChips({
  selectedLevels,
  onPress,
  role = 'checkbox',
}: LevelChipsProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap="xs">
      {LEVELS.map((level) => {
        const isSelected = selectedLevels.includes(level);
        const backgroundColor = isSelected ? colors[level] : colors.surface;
        return (
          <Touchable
            key={level}
            role={role}
            aria-checked={isSelected}
            label={level}
            onPress={() => onPress(level)}
            style={[
              styles.chip,
              { backgroundColor, borderColor: isSelected ? backgroundColor : colors.border },
            ]}
          >
            <ThemedText
              size="small"
              weight="semibold"
              color={isSelected ? 'surface' : level}
              maxFontSizeMultiplier={1.6}
            >
              {level}
            </ThemedText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flex: 1, alignItems: 'center', borderWidth: 1, borderRadius: radii.pill },
});
