import { useLingui } from '@lingui/react/macro';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAXIMUM_SPEECH_RATE, MINIMUM_SPEECH_RATE } from '../../domain/settings/settings';
import { useFormatters } from '../../i18n/useFormatters';
import { sizes, useColors } from '../../theme';
import { Caption } from './Caption';
import { Row } from './Stack';

interface SpeedSliderProps {
  rate: number;
  onChange: (rate: number) => void;
  isOnGradient?: boolean;
}

export function SpeedSlider({
  rate,
  onChange,
  isOnGradient = false,
}: SpeedSliderProps): ReactElement {
  const { t } = useLingui();
  const { formatRate } = useFormatters();
  const colors = useColors();
  const textColor = isOnGradient ? 'onGradient' : 'textMuted';
  const fillColor = isOnGradient ? colors.onGradient : colors.primary;
  return (
    <Row>
      <Caption color={textColor}>{formatRate(MINIMUM_SPEECH_RATE)}</Caption>
      <Slider
        accessibilityLabel={t`Speech speed`}
        value={rate}
        minimumValue={MINIMUM_SPEECH_RATE}
        maximumValue={MAXIMUM_SPEECH_RATE}
        step={0.1}
        onValueChange={(value) => onChange(Number(value.toFixed(1)))}
        minimumTrackTintColor={fillColor}
        maximumTrackTintColor={isOnGradient ? colors.gradientOutline : colors.border}
        thumbTintColor={fillColor}
        style={styles.slider}
      />
      <Caption color={textColor}>{formatRate(MAXIMUM_SPEECH_RATE)}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: sizes.touchTarget },
});
