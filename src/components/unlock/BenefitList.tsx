import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { IconTile } from '../core/IconTile';
import { ListRow } from '../core/ListRow';
import { RowGroup } from '../core/RowGroup';

export function BenefitList({ wordCount }: { wordCount: number }): ReactElement {
  const { t } = useLingui();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="albums" color="A1" />}
        title={t`Every word, A1 to C2`}
        subtitle={t`${plural(wordCount, { one: '# meaning, with examples', other: '# meanings, with examples' })}`}
      />
      <ListRow
        leading={<IconTile icon="book" color="B1" />}
        title={t`Every article`}
        subtitle={t`And quizzes on your own texts`}
      />
      <ListRow
        leading={<IconTile icon="mic" color="C2" />}
        title={t`All six ways to practice`}
        subtitle={t`On every word, speaking included`}
      />
      <ListRow
        leading={<IconTile icon="ribbon" color="B2" />}
        title={t`Core 3000 and Common 5000`}
        subtitle={t`The words that matter most in exams`}
      />
    </RowGroup>
  );
}
