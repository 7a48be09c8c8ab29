import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SoundConfusion } from '../../domain/speaking/soundConfusions';
import type { WordDifference } from '../../domain/speaking/wordDifferences';
import type { Labels } from '../../i18n/labels';
import { radii, spacing, useColors } from '../../theme';
import { Icon } from '../core/Icon';
import { ListRow } from '../core/ListRow';

const PRONUNCIATION_TIPS: Labels<SoundConfusion> = {
  r: msg`For /r/, keep your tongue away from the roof of your mouth.`,
  l: msg`For /l/, touch the tip of your tongue just behind your top teeth.`,
  th: msg`For “th”, put your tongue between your teeth and blow gently.`,
  v: msg`For /v/, rest your top teeth on your lower lip and use your voice.`,
  b: msg`For /b/, close both lips, then open them quickly.`,
  f: msg`For /f/, rest your top teeth on your lower lip and blow.`,
  sh: msg`For “sh”, round your lips and let the air flow without a stop.`,
  shortI: msg`Keep /ɪ/ short and relaxed, as in “ship”.`,
  longE: msg`Make /iː/ long, with a small smile, as in “sheep”.`,
  finalConsonant: msg`Say the last sound of the word clearly.`,
};

export function WordDifferenceNote({
  difference: { expected, recognized, confusion },
}: {
  difference: WordDifference;
}): ReactElement {
  const { t } = useLingui();
  const colors = useColors();

  function describeDifference(): string {
    if (expected === null) return t`Extra word: “${recognized}”`;
    return recognized === null
      ? t`We didn’t hear “${expected}”`
      : t`“${expected}” sounded like “${recognized}”`;
  }

  return (
    <View style={[styles.note, { backgroundColor: colors.background }]}>
      <ListRow
        leading={<Icon name={confusion ? 'bulb' : 'ear'} color="C2" />}
        title={describeDifference()}
        subtitle={confusion ? t(PRONUNCIATION_TIPS[confusion]) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.md, borderRadius: radii.option },
});
