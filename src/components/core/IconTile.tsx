import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint, radii, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color: ColorName;
  size?: 'medium' | 'large' | 'feature';
}

export function IconTile({ icon, color, size = 'medium' }: IconTileProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: getTint(colors, color) }]}>
      <Icon name={icon} color={color} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  medium: { width: 42, height: 42 },
  large: { width: 54, height: 54 },
  feature: { width: 88, height: 88, borderRadius: radii.sheet },
});
