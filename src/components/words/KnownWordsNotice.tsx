import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { Notice } from '../core/Notice';
import { TextButton } from '../core/TextButton';
import { useAnnouncement } from '../core/useAnnouncement';

export function KnownWordsNotice({
  wordCount,
  onUndo,
}: {
  wordCount: number;
  onUndo: () => void;
}): ReactElement | null {
  const { t } = useLingui();
  const message =
    wordCount > 0
      ? t`${plural(wordCount, { one: '# word marked as known', other: '# words marked as known' })}`
      : undefined;
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Notice icon="checkmark-circle" message={message}>
      <TextButton label={t`Undo`} onPress={onUndo} />
    </Notice>
  );
}
