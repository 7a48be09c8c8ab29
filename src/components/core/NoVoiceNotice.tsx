import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Notice } from './Notice';

export function NoVoiceNotice(): ReactElement {
  const { t } = useLingui();
  return (
    <Notice
      icon="volume-mute"
      color="warning"
      message={t`No English voice is available. Go online, or add one in your phone’s settings.`}
    />
  );
}
