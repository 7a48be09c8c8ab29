import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '../../theme';
import { Card } from '../core/Card';
import { Icon, type IconName } from '../core/Icon';
import { IconTile } from '../core/IconTile';
import { Row } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';
import { Touchable } from '../core/Touchable';

interface SummaryCardProps {
  title: string;
  icon: IconName;
  color: ColorName;
  onPress: () => void;
  children: ReactNode;
}

/** The whole card takes a tap, but only its heading is a button, so a screen reader reads the rest. */
export function SummaryCard({
  title,
  icon,
  color,
  onPress,
  children,
}: SummaryCardProps): ReactElement {
  return (
    <Pressable accessible={false} onPress={onPress}>
      <Card>
        <Touchable label={title} onPress={onPress}>
          <Row gap="md">
            <IconTile icon={icon} color={color} />
            <ThemedText size="lead" weight="bold" isFlexible>
              {title}
            </ThemedText>
            <Icon name="chevron-forward" />
          </Row>
        </Touchable>
        {children}
      </Card>
    </Pressable>
  );
}
