import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { WordStatus } from '../../domain/review/reviewCard';
import { Button } from '../core/Button';

interface AddToReviewButtonProps {
  status: WordStatus;
  isLocked: boolean;
  onPress: () => void;
}

export function AddToReviewButton({
  status,
  isLocked,
  onPress,
}: AddToReviewButtonProps): ReactElement {
  const { t } = useLingui();
  if (status === 'new')
    return (
      <Button
        isFlexible
        icon={isLocked ? 'lock-closed' : 'add'}
        label={t`Add to review`}
        onPress={onPress}
      />
    );
  return (
    <Button
      isFlexible
      isDisabled
      icon="checkmark"
      label={status === 'mastered' ? t`Mastered` : t`In review`}
      onPress={onPress}
    />
  );
}
