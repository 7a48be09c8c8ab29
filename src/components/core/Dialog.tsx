import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing, useColors } from '../../theme';
import { Button } from './Button';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

interface DialogProps extends Omit<StatusMessageProps, 'children'> {
  onClose: () => void;
  /** Makes the dialog a confirmation. Without it, the only button closes the dialog. */
  destructiveAction?: { label: string; onPress: () => void };
}

export function Dialog({ onClose, destructiveAction, ...messageProps }: DialogProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <ScrollView
          style={[styles.dialog, { backgroundColor: colors.surface }]}
          contentContainerStyle={styles.content}
        >
          <StatusMessage color={destructiveAction && 'error'} {...messageProps}>
            {destructiveAction && <Button variant="destructive" {...destructiveAction} />}
            <Button
              variant={destructiveAction ? 'plain' : 'primary'}
              label={destructiveAction ? t`Cancel` : t`OK`}
              onPress={onClose}
            />
          </StatusMessage>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.section,
  },
  dialog: { flexGrow: 0, borderRadius: radii.sheet },
  content: { padding: spacing.sm },
});
