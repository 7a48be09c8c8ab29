import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';

import type { DiffCharacter, DiffStatus } from '../../domain/common/diffCharacters';
import { fonts, useColors } from '../../theme';
import { Column, Row } from './Stack';
import { ThemedText } from './ThemedText';

interface DiffSegment {
  text: string;
  status: DiffStatus;
}

function mergeCharacters(diff: readonly DiffCharacter[]): DiffSegment[] {
  const segments: DiffSegment[] = [];
  for (const { char, status: characterStatus } of diff) {
    // An underlined space would look like part of the word before it.
    const status = char === ' ' ? 'match' : characterStatus;
    const lastSegment = segments.at(-1);
    if (lastSegment?.status === status) lastSegment.text += char;
    else segments.push({ text: char, status });
  }
  return segments;
}

/** Weight and underline tell the three statuses apart without colour. */
export function CharacterDiff({ diff }: { diff: readonly DiffCharacter[] }): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const statusStyles: Record<DiffStatus, TextStyle> = {
    match: { color: colors.primaryText, fontFamily: fonts.semibold.family },
    miss: {
      color: colors.textMuted,
      textDecorationLine: 'underline',
      textDecorationStyle: 'dotted',
    },
    wrong: {
      color: colors.error,
      backgroundColor: colors.errorTint,
      fontFamily: fonts.bold.family,
      textDecorationLine: 'underline',
    },
  };
  return (
    <Column gap="sm">
      <ThemedText size="heading">
        {mergeCharacters(diff).map(({ text, status }, index) => (
          <Text key={index} testID={`diff-${status}`} style={statusStyles[status]}>
            {text}
          </Text>
        ))}
      </ThemedText>
      <Row aria-hidden gap="md" isWrapping>
        <ThemedText size="caption" style={statusStyles.match}>{t`Matched`}</ThemedText>
        <ThemedText size="caption" style={statusStyles.miss}>{t`Missing`}</ThemedText>
        <ThemedText size="caption" style={statusStyles.wrong}>{t`Wrong`}</ThemedText>
      </Row>
    </Column>
  );
}
