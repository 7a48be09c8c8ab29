import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Level } from '../../domain/words/level';
import { spacing } from '../../theme';
import { LevelChart } from './LevelChart';
import { Column } from './Stack';
import { ThemedText } from './ThemedText';

interface HeroBannerProps {
  title: string;
  subtitle: string;
  titleSize?: 'title' | 'headword';
  reachedLevel?: Level;
  /** Lets the tall bars rise beside a back button that has no title next to it. */
  isRaised?: boolean;
}

/** The level chart above a large title, for the gradient header. */
export function HeroBanner({
  title,
  subtitle,
  titleSize = 'title',
  reachedLevel,
  isRaised = false,
}: HeroBannerProps): ReactElement {
  return (
    <Column gap="md" style={[styles.banner, isRaised && styles.raised]}>
      <LevelChart reachedLevel={reachedLevel} />
      <Column gap="xs">
        <ThemedText role="heading" size={titleSize} weight="bold" color="onGradient">
          {title}
        </ThemedText>
        <ThemedText color="onGradient">{subtitle}</ThemedText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: spacing.sm },
  raised: { marginTop: -spacing.xxl, pointerEvents: 'box-none' },
});
