import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

import { radii, spacing, useColors } from '../../theme';
import { Footer } from './Footer';
import { Touchable } from './Touchable';

interface BottomSheetProps {
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

export function BottomSheet({
  isVisible,
  onClose,
  children,
  footer,
}: BottomSheetProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      isVisible={isVisible}
      statusBarTranslucent
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      backdropOpacity={0.5}
      customBackdrop={
        <Pressable
          aria-hidden
          onPress={onClose}
          style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
        />
      }
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { backgroundColor: colors.surface }]}
      >
        <Touchable label={t`Close`} onPress={onClose} style={styles.handleTarget}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
        </Touchable>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        <Footer>{footer}</Footer>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', margin: 0 },
  backdrop: { flex: 1 },
  sheet: { maxHeight: '88%', borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handleTarget: { alignItems: 'center', marginVertical: -spacing.sm },
  handle: { width: 40, height: 5, borderRadius: radii.pill },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
