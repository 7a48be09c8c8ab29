import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { PurchaseStatus } from '../../domain/entitlement/entitlement';
import { Notice, type NoticeProps } from '../core/Notice';
import { useAnnouncement } from '../core/useAnnouncement';

const NOTICES: Record<
  PurchaseStatus,
  Pick<NoticeProps, 'icon' | 'color'> & { text: MessageDescriptor }
> = {
  purchased: {
    icon: 'checkmark-circle',
    color: 'primaryText',
    text: msg`Everything is unlocked. Thank you!`,
  },
  pending: {
    icon: 'time',
    color: 'info',
    text: msg`Your payment is waiting for approval. We will unlock everything when it arrives.`,
  },
  cancelled: {
    icon: 'information-circle',
    color: 'info',
    text: msg`The purchase was canceled. You paid nothing.`,
  },
  notOwned: {
    icon: 'information-circle',
    color: 'info',
    text: msg`We found no purchase on this store account.`,
  },
  failed: {
    icon: 'alert-circle',
    color: 'error',
    text: msg`The purchase failed. Please try again.`,
  },
  unavailable: {
    icon: 'cloud-offline',
    color: 'error',
    text: msg`The store is not available. Check your connection and try again.`,
  },
};

export function PurchaseNotice({ status }: { status: PurchaseStatus }): ReactElement {
  const { t } = useLingui();
  const { icon, color, text } = NOTICES[status];
  const message = t(text);
  useAnnouncement(message);
  return <Notice icon={icon} color={color} message={message} />;
}
