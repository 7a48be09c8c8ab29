import { useLingui } from '@lingui/react/macro';
import { type NavigationAction, StackActions } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { Button } from '../../components/core/Button';
import { Dialog } from '../../components/core/Dialog';
import { Footer } from '../../components/core/Footer';
import { IconButton } from '../../components/core/IconButton';
import { PlainScreen } from '../../components/core/PlainScreen';
import { SectionHeading } from '../../components/core/SectionHeading';
import { Row } from '../../components/core/Stack';
import { ArticleForm } from '../../components/reading/ArticleForm';
import { measureBody } from '../../domain/reading/articleDraft';
import { useAppStores } from '../../hooks/useAppStores';
import { useArticle } from '../../hooks/useArticles';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { useIsCompact } from '../../theme';

export function ArticleEditorScreen({
  navigation,
  route,
}: RootScreenProps<'ArticleEditor'>): ReactElement {
  const { t } = useLingui();
  const { actions } = useAppStores();
  const isCompact = useIsCompact();
  const { articleId } = route.params;
  const article = useArticle(articleId);
  const [initialDraft] = useState({ title: article?.title ?? '', body: article?.body ?? '' });
  const [draft, setDraft] = useState(initialDraft);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  // Navigation waits for a render, in which the leave confirmation is switched off.
  const [exitAction, setExitAction] = useState<NavigationAction>();
  const measurement = useMemo(() => measureBody(draft.body), [draft.body]);
  const hasChanges = draft.title !== initialDraft.title || draft.body !== initialDraft.body;
  const leaveConfirmation = useLeaveConfirmation(hasChanges && !exitAction);

  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [navigation, exitAction]);

  function saveDraft(): void {
    const savedId = actions.saveArticle(draft, articleId);
    setExitAction(
      articleId ? StackActions.pop() : StackActions.replace('Reader', { articleId: savedId }),
    );
  }

  function deleteArticle(): void {
    setIsConfirmingDeletion(false);
    if (articleId) actions.deleteArticle(articleId);
    setExitAction(StackActions.popToTop());
  }

  const toolbar = (
    <>
      <IconButton icon="close" label={t`Close`} onPress={navigation.goBack} />
      <Row isFlexible>
        {!isCompact && <SectionHeading title={articleId ? t`Edit article` : t`Paste article`} />}
      </Row>
      {articleId && (
        <IconButton
          icon="trash-outline"
          label={t`Delete article`}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      <Button
        label={t`Save`}
        isDisabled={measurement.missingCount > 0 || exitAction !== undefined}
        onPress={saveDraft}
      />
    </>
  );

  return (
    <PlainScreen toolbar={toolbar}>
      <ArticleForm draft={draft} measurement={measurement} onChange={setDraft} />
      <Footer />
      {leaveConfirmation.isConfirming && (
        <Dialog
          icon="document-text"
          title={t`Discard your changes?`}
          message={t`Your changes are not saved yet.`}
          destructiveAction={{ label: t`Discard`, onPress: leaveConfirmation.confirm }}
          onClose={leaveConfirmation.cancel}
        />
      )}
      {isConfirmingDeletion && (
        <Dialog
          icon="trash"
          title={t`Delete this article?`}
          message={t`This can’t be undone.`}
          destructiveAction={{ label: t`Delete`, onPress: deleteArticle }}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </PlainScreen>
  );
}
