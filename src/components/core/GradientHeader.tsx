import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../theme';
import { BrandGradient } from './BrandGradient';
import { Caption } from './Caption';
import { HeaderButton } from './HeaderButton';
import { Column, Row } from './Stack';
import { ThemedText } from './ThemedText';

interface GradientHeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
  children?: ReactNode;
}

export function GradientHeader({
  title,
  subtitle,
  onBack,
  actions,
  children,
}: GradientHeaderProps): ReactElement {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  return (
    <BrandGradient style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Row gap="md">
        {onBack && <HeaderButton icon="arrow-back" label={t`Back`} onPress={onBack} />}
        <Column isFlexible>
          {title !== undefined && (
            <ThemedText
              role="heading"
              size={onBack ? 'heading' : 'title'}
              weight="bold"
              color="onGradient"
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </ThemedText>
          )}
          {subtitle !== undefined && <Caption color="onGradient">{subtitle}</Caption>}
        </Column>
        <Row>{actions}</Row>
      </Row>
      {children}
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
});
