import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { GradientHeader } from '../../components/core/GradientHeader';
import { HeroBanner } from '../../components/core/HeroBanner';
import { IconTile } from '../../components/core/IconTile';
import { ListRow } from '../../components/core/ListRow';
import { Notice } from '../../components/core/Notice';
import { RowGroup } from '../../components/core/RowGroup';
import { ScrollScreen } from '../../components/core/ScrollScreen';
import { SectionHeading } from '../../components/core/SectionHeading';
import { useAppStores } from '../../hooks/useAppStores';
import type { RootScreenProps } from '../../navigation/routeTypes';

const CREDITS = [
  { subject: msg`Word selection`, attribution: 'SCOWL · Kevin Atkinson' },
  { subject: msg`Word frequency`, attribution: 'SUBTLEX-US · Marc Brysbaert, Boris New' },
  {
    subject: msg`Pronunciation`,
    attribution: 'CMU Pronouncing Dictionary · Carnegie Mellon University',
  },
  { subject: msg`Word forms`, attribution: 'LemmInflect · Brad Jascob' },
  { subject: msg`Parts of speech`, attribution: 'WordNet 3.0 · Princeton University' },
  { subject: msg`Font and icons`, attribution: 'Inter · Rasmus Andersson; Ionicons · Ionic' },
];

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  const { t } = useLingui();
  const { appVersion } = useAppStores().services.device;
  return (
    <ScrollScreen
      header={
        <GradientHeader onBack={navigation.goBack}>
          <HeroBanner isRaised title="Wordstair" subtitle={t`Version ${appVersion}`} />
        </GradientHeader>
      }
    >
      <SectionHeading title={t`Privacy`} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="shield-checkmark" color="A1" />}
          title={t`We collect no data`}
          subtitle={t`No account, no ads, no tracking. Your progress stays on your phone, in its backups and in your own iCloud.`}
        />
        <ListRow
          leading={<IconTile icon="volume-high" color="B1" />}
          title={t`Audio`}
          subtitle={t`The app downloads recordings of our words and articles. Our server keeps no record of who asked. Text that you paste is never sent to it.`}
        />
        <ListRow
          leading={<IconTile icon="mic" color="C2" />}
          title={t`Your voice`}
          subtitle={t`Your phone turns speech into text. When it can’t do this by itself, it may send your speech to Apple or Google.`}
        />
      </RowGroup>
      <SectionHeading title={t`Credits`} />
      <Notice
        icon="sparkles"
        color="B2"
        message={t`Definitions, examples, translations and articles are model-written, and levels are model-labelled: an AI model made them, so they can have mistakes.`}
      />
      <RowGroup>
        {CREDITS.map(({ subject, attribution }) => (
          <ListRow key={attribution} title={t(subject)} subtitle={attribution} />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
