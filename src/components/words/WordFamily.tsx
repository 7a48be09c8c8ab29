import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { isWordLocked } from '../../domain/entitlement/entitlement';
import type { Word } from '../../domain/words/word';
import { joinDetails } from '../../i18n/joinDetails';
import { LevelBadge } from '../core/Badge';
import { Caption } from '../core/Caption';
import { Chip } from '../core/Chip';
import { Icon } from '../core/Icon';
import { Column, Row } from '../core/Stack';

interface WordFamilyProps {
  members: readonly Word[];
  isUnlocked: boolean;
  onOpenWord: (word: Word) => void;
}

export function WordFamily({ members, isUnlocked, onOpenWord }: WordFamilyProps): ReactElement {
  const { t } = useLingui();
  return (
    <Column gap="sm">
      <Caption role="heading" weight="semibold">{t`Word family`}</Caption>
      <Row isWrapping>
        {members.map((member) => {
          const isLocked = isWordLocked(member, isUnlocked);
          return (
            <Chip
              key={member.id}
              text={member.headword}
              label={joinDetails(member.headword, isLocked && t`Locked`)}
              trailing={
                isLocked ? (
                  <Icon name="lock-closed" size="small" />
                ) : (
                  <LevelBadge level={member.level} />
                )
              }
              onPress={() => onOpenWord(member)}
            />
          );
        })}
      </Row>
    </Column>
  );
}
