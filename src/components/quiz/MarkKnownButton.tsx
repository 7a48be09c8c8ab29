import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { TextButton } from '../core/TextButton';

/** Keeps its space while hidden, so that the options below it do not move. */
export function MarkKnownButton({
  isHidden,
  onPress,
}: {
  isHidden: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useLingui();
  return (
    <View aria-hidden={isHidden} style={[styles.container, isHidden && styles.hidden]}>
      <TextButton label={t`I already know this`} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', marginVertical: -spacing.sm },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
