import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { MAXIMUM_SPEECH_RATE } from '../../domain/settings/settings';
import { useFormatters } from '../../i18n/useFormatters';
import { Chip } from './Chip';

/** Each press moves to the next slower rate, which is what a learner usually needs. */
const DESCENDING_RATES = [1.25, 1, 0.75, 0.5];

export function SpeedChip({
  rate,
  onChange,
}: {
  rate: number;
  onChange: (rate: number) => void;
}): ReactElement {
  const { t } = useLingui();
  const speed = useFormatters().formatRate(rate);
  const nextRate = DESCENDING_RATES.find((candidate) => candidate < rate) ?? MAXIMUM_SPEECH_RATE;
  return <Chip text={speed} label={t`Speed: ${speed}`} onPress={() => onChange(nextRate)} />;
}
