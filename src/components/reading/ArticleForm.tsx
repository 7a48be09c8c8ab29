import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  type ArticleDraft,
  type BodyMeasurement,
  MAXIMUM_BODY_LENGTH,
  MAXIMUM_TITLE_LENGTH,
  truncateText,
} from '../../domain/reading/articleDraft';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { Caption } from '../core/Caption';
import { Notice } from '../core/Notice';
import { Column, Row } from '../core/Stack';
import { TextField } from '../core/TextField';
import { useAnnouncement } from '../core/useAnnouncement';

interface ArticleFormProps {
  draft: ArticleDraft;
  measurement: BodyMeasurement;
  onChange: (draft: ArticleDraft) => void;
}

export function ArticleForm({
  draft,
  measurement: { characterCount, missingCount },
  onChange,
}: ArticleFormProps): ReactElement {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  const [isTruncated, setIsTruncated] = useState(false);
  const maximumLength = formatNumber(MAXIMUM_BODY_LENGTH);
  const truncationWarning = isTruncated
    ? t`The text was too long. We kept the first ${maximumLength} characters.`
    : undefined;
  useAnnouncement(truncationWarning);

  function handleBodyChange(text: string): void {
    const body = truncateText(text, MAXIMUM_BODY_LENGTH);
    setIsTruncated(body.length < text.length);
    onChange({ ...draft, body });
  }

  return (
    <Column isFlexible gap="xs" style={styles.form}>
      <Caption weight="semibold">{t`Title`}</Caption>
      <TextField
        label={t`Title`}
        placeholder={t`Optional`}
        value={draft.title}
        onChangeText={(text) =>
          onChange({ ...draft, title: truncateText(text, MAXIMUM_TITLE_LENGTH) })
        }
      />
      <Row justify="space-between" style={styles.bodyLabel}>
        <Caption weight="semibold">{t`Text`}</Caption>
        <Caption>{`${formatNumber(characterCount)} / ${maximumLength}`}</Caption>
      </Row>
      <TextField
        multiline
        label={t`Text`}
        placeholder={t`Paste or type an English text.`}
        value={draft.body}
        onChangeText={handleBodyChange}
      />
      {missingCount > 0 && (
        <Caption>{t`${plural(missingCount, { one: 'Add # more character, not counting spaces.', other: 'Add # more characters, not counting spaces.' })}`}</Caption>
      )}
      {truncationWarning !== undefined && (
        <Notice icon="cut" color="warning" message={truncationWarning} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: spacing.lg },
  bodyLabel: { marginTop: spacing.xs },
});
