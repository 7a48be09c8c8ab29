import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { SyncFailure, SyncState } from '../../domain/sync/syncState';
import type { Labels } from '../../i18n/labels';
import { Icon } from '../core/Icon';
import { IconTile } from '../core/IconTile';
import { ListRow } from '../core/ListRow';

const FAILURE_MESSAGES: Labels<SyncFailure> = {
  unreachable: msg`iCloud can’t be reached. Your progress is safe on this phone.`,
  refused: msg`Sign in to iCloud in your phone’s settings.`,
  overQuota: msg`Wordstair’s space in iCloud is full.`,
  newerVersion: msg`Another device has a newer Wordstair. Update this app.`,
};

export function SyncStatusRow({
  state,
  onSync,
}: {
  state: SyncState;
  onSync: () => void;
}): ReactElement {
  const { t } = useLingui();
  const retryProps = { onPress: onSync, trailing: <Icon name="refresh" /> };

  switch (state.status) {
    case 'unsupported':
      return (
        <ListRow
          title={t`Not synced`}
          subtitle={t`This phone has no iCloud. Use a backup to move your progress.`}
          leading={<IconTile icon="cloud-offline" color="textMuted" />}
        />
      );
    case 'failed':
      return (
        <ListRow
          {...retryProps}
          title={t`Not synced`}
          subtitle={t(FAILURE_MESSAGES[state.cause])}
          leading={<IconTile icon="cloud-offline" color="warning" />}
        />
      );
    case 'syncing':
    case 'paused':
      return (
        <ListRow
          title={t`Syncing…`}
          subtitle={t`With iCloud`}
          leading={<IconTile icon="cloud" color="B1" />}
        />
      );
    case 'synced': {
      const articleCount = state.omittedArticleCount;
      const omissionNote = t`${plural(articleCount, { one: '# article did not fit in iCloud.', other: '# articles did not fit in iCloud.' })}`;
      return (
        <ListRow
          {...retryProps}
          title={t`Synced`}
          subtitle={articleCount > 0 ? omissionNote : t`With iCloud`}
          leading={<IconTile icon="cloud-done" color="B1" />}
        />
      );
    }
  }
}
