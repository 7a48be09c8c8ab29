import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { QuizResponse } from '../../domain/quiz/question';
import { Button } from '../core/Button';
import { Footer } from '../core/Footer';
import { Row } from '../core/Stack';

interface CheckFooterProps {
  /** Null until the learner has built a complete response. */
  response: QuizResponse | null;
  onRespond: (response: QuizResponse) => void;
}

export function CheckFooter({ response, onRespond }: CheckFooterProps): ReactElement {
  const { t } = useLingui();
  return (
    <Footer>
      <Row isWrapping>
        <Button
          isFlexible
          variant="secondary"
          label={t`I don’t know`}
          onPress={() => onRespond({ kind: 'unknown' })}
        />
        <Button
          isFlexible
          label={t`Check`}
          isDisabled={response === null}
          onPress={() => response && onRespond(response)}
        />
      </Row>
    </Footer>
  );
}
