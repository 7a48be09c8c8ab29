import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { IconTile } from '../../components/core/IconTile';
import { ListenButton } from '../../components/core/ListenButton';
import { ListRow } from '../../components/core/ListRow';
import { RowGroup } from '../../components/core/RowGroup';
import { SpeedSlider } from '../../components/core/SpeedSlider';
import { Column } from '../../components/core/Stack';
import { getItemAt } from '../../domain/common/arrays';
import { useAppStores } from '../../hooks/useAppStores';
import { usePlayback } from '../../hooks/usePlayback';
import { useFormatters } from '../../i18n/useFormatters';

export function SpeechSettings(): ReactElement {
  const { t } = useLingui();
  const { formatRate } = useFormatters();
  const { actions, wordBank } = useAppStores();
  const playback = usePlayback();
  // The sample is an example from the bank, so it plays in the server's voice.
  const [sampleSentence] = wordBank.getWord(
    getItemAt(wordBank.listWordIds({ isFreeOnly: true }), 0),
  ).examples;
  return (
    <RowGroup>
      <Column>
        <ListRow
          title={t`Speech speed`}
          subtitle={formatRate(playback.rate)}
          leading={<IconTile icon="speedometer" color="C1" />}
          trailing={<ListenButton text={sampleSentence} playback={playback} />}
        />
        <SpeedSlider
          rate={playback.rate}
          onChange={(rate) => actions.updateSetting('speechRate', rate)}
        />
      </Column>
    </RowGroup>
  );
}
