import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { BackupOutcome } from '../../domain/sync/backup';
import type { Labels } from '../../i18n/labels';
import { Dialog } from '../core/Dialog';

const OUTCOME_MESSAGES: Labels<BackupOutcome> = {
  exported: msg`Your backup is saved. Keep the file in a safe place.`,
  imported: msg`The backup was added to your progress.`,
  writeFailed: msg`We couldn’t save the data. Free some space and try again.`,
  readFailed: msg`We couldn’t read this file. Nothing was changed.`,
  notBackup: msg`This file is not a Wordstair backup. Nothing was changed.`,
  damaged: msg`This backup is incomplete or damaged. Nothing was changed.`,
  newerVersion: msg`This backup is from a newer Wordstair. Update the app and try again.`,
  tooLarge: msg`This file is over 100 MB, which is too large. Nothing was changed.`,
};

export function BackupDialog({
  outcome,
  onClose,
}: {
  outcome: BackupOutcome;
  onClose: () => void;
}): ReactElement {
  const { t } = useLingui();
  const message = t(OUTCOME_MESSAGES[outcome]);
  if (outcome === 'exported' || outcome === 'imported')
    return (
      <Dialog icon="checkmark-circle" title={t`All done`} message={message} onClose={onClose} />
    );
  return (
    <Dialog
      icon="alert-circle"
      color="error"
      title={t`That didn’t work`}
      message={message}
      onClose={onClose}
    />
  );
}
