import type { ReactElement } from 'react';

import { ThemedText } from './ThemedText';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <ThemedText role="heading" size="lead" weight="bold">
      {title}
    </ThemedText>
  );
}
