import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { Column } from '../core/Stack';

const DOUBLE_TAP_INTERVAL_MS = 250;

/** Ignores touches just after mounting, so the second tap of a double tap cannot act on new content. */
export function DoubleTapGuard({
  children,
  isFlexible,
}: {
  children: ReactNode;
  isFlexible?: boolean;
}): ReactElement {
  const [isActive, setIsActive] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  // A flattened view would reinsert its children, which takes the focus from a text input.
  return (
    <Column
      collapsable={false}
      isFlexible={isFlexible}
      style={{ pointerEvents: isActive ? 'auto' : 'none' }}
    >
      {children}
    </Column>
  );
}
