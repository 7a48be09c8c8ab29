import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { getSpokenText, type Word } from '../../domain/words/word';
import { joinDetails } from '../../i18n/joinDetails';
import { PART_OF_SPEECH_NAMES, WORD_LIST_NAMES } from '../../i18n/labels';
import { Badge, LevelBadge } from '../core/Badge';
import { GradientHeader } from '../core/GradientHeader';
import { Headword } from '../core/Headword';
import { ListenButton, type PlaybackControls } from '../core/ListenButton';
import { SpeedSlider } from '../core/SpeedSlider';
import { Column, Row } from '../core/Stack';
import { ThemedText } from '../core/ThemedText';

export function WordHeader({
  word,
  playback,
  onBack,
}: {
  word: Word;
  playback: PlaybackControls;
  onBack: () => void;
}): ReactElement {
  const { t } = useLingui();
  const badges = (
    <>
      <LevelBadge level={word.level} />
      {word.common5000 && (
        <Badge
          color="primaryText"
          text={t(WORD_LIST_NAMES[word.core3000 ? 'core3000' : 'common5000'])}
        />
      )}
    </>
  );
  return (
    <GradientHeader onBack={onBack} actions={badges}>
      <Column>
        <Row>
          <Column isFlexible>
            <Headword text={word.headword} color="onGradient" />
            <ThemedText color="onGradient">
              {joinDetails(`/${word.ipa}/`, t(PART_OF_SPEECH_NAMES[word.pos]))}
            </ThemedText>
          </Column>
          <ListenButton
            text={getSpokenText(word)}
            playback={playback}
            variant="onGradient"
            size="large"
          />
        </Row>
        <SpeedSlider isOnGradient rate={playback.rate} onChange={playback.setRate} />
      </Column>
    </GradientHeader>
  );
}
