import type { ReactElement, ReactNode } from 'react';

import { Card } from '../core/Card';
import { ThemedText } from '../core/ThemedText';

const LONG_PROMPT_LENGTH = 90;

export function TextPrompt({ text, header }: { text: string; header?: ReactNode }): ReactElement {
  return (
    <Card gap="sm">
      {header}
      <ThemedText
        accessibilityLanguage="en-US"
        size={text.length > LONG_PROMPT_LENGTH ? 'lead' : 'heading'}
        weight="medium"
      >
        {text}
      </ThemedText>
    </Card>
  );
}
