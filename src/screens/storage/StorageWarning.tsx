import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Notice } from '../../components/core/Notice';
import { TextButton } from '../../components/core/TextButton';
import { useAnnouncement } from '../../components/core/useAnnouncement';
import type { FormatProblem } from '../../domain/records/versionedJson';
import { useAppStores } from '../../hooks/useAppStores';
import type { Labels } from '../../i18n/labels';
import { radii, spacing, useColors } from '../../theme';

type StorageProblem = FormatProblem | 'unsaved';

const PROBLEM_MESSAGES: Labels<StorageProblem> = {
  unsaved: msg`Your latest progress is not saved yet. Free some space on your phone. We will keep trying.`,
  unreadable: msg`Some saved progress could not be read. We kept it as it is, and the rest is safe.`,
  newerVersion: msg`Some progress was saved by a newer Wordstair. Update the app to see it.`,
};

/** Floats above every screen while a write has failed or a stored value cannot be read. */
export function StorageWarning(): ReactElement | null {
  const { t } = useLingui();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { records } = useAppStores();
  const { hasUnsavedChanges, formatProblem } = useStore(records.status);
  const [dismissedProblem, setDismissedProblem] = useState<StorageProblem | null>(null);
  const problem = hasUnsavedChanges ? 'unsaved' : formatProblem;
  const message =
    problem && problem !== dismissedProblem ? t(PROBLEM_MESSAGES[problem]) : undefined;
  useAnnouncement(message);

  // Once a failed write has succeeded, the next failure is shown again.
  useEffect(() => {
    if (hasUnsavedChanges) return () => setDismissedProblem(null);
  }, [hasUnsavedChanges]);

  if (message === undefined) return null;
  return (
    <View
      role="alert"
      style={[styles.warning, { top: insets.top + spacing.sm, borderColor: colors.error }]}
    >
      <Notice icon="warning" color="error" message={message}>
        {hasUnsavedChanges && (
          <TextButton
            color="error"
            label={t`Retry`}
            onPress={() => records.retryUnsavedChanges()}
          />
        )}
        <TextButton color="text" label={t`OK`} onPress={() => setDismissedProblem(problem)} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.option + 1,
  },
});
