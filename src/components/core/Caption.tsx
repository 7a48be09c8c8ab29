import type { ReactElement } from 'react';

import { ThemedText, type ThemedTextProps } from './ThemedText';

/** Small secondary text. */
export function Caption(props: ThemedTextProps): ReactElement {
  return <ThemedText size="small" color="textMuted" {...props} />;
}
