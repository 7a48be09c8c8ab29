import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';

import { Button } from '../../components/core/Button';
import { Footer } from '../../components/core/Footer';
import { IconButton } from '../../components/core/IconButton';
import { NoVoiceNotice } from '../../components/core/NoVoiceNotice';
import { PlainScreen } from '../../components/core/PlainScreen';
import { SpeedChip } from '../../components/core/SpeedChip';
import { Row } from '../../components/core/Stack';
import { ArticleHeading } from '../../components/reading/ArticleHeading';
import { ArticleText } from '../../components/reading/ArticleText';
import { isArticleQuizLocked } from '../../domain/entitlement/entitlement';
import type { Article } from '../../domain/reading/article';
import type { Paragraph } from '../../domain/reading/layOutArticle';
import { type LookupResult, lookUpToken } from '../../domain/reading/lookUpToken';
import { estimateReadingMinutes } from '../../domain/reading/vocabularyProfile';
import { useAppStores } from '../../hooks/useAppStores';
import { useArticlePlayback } from '../../hooks/useArticlePlayback';
import { useArticleText } from '../../hooks/useArticleText';
import { useIsUnlocked } from '../../hooks/useRecords';
import type { RootNavigation } from '../../navigation/routeTypes';
import { WordSheet } from './WordSheet';

export function ArticleReader({ article }: { article: Article }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation<RootNavigation>();
  const { wordBank, library } = useAppStores();
  const isCurated = article.source === 'curated';
  const isQuizLocked = isArticleQuizLocked(article, useIsUnlocked());
  const { text, paragraphs, learningKeys } = useArticleText(article);
  const playback = useArticlePlayback(text, isCurated);
  const { isPlaying, setIsPlaying } = playback;
  const [lookup, setLookup] = useState<LookupResult>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const handlePressWord = useCallback(
    (paragraph: Paragraph, tokenIndex: number) => {
      setIsPlaying(false);
      setLookup(lookUpToken(paragraph.tokens, tokenIndex, wordBank));
      setIsSheetVisible(true);
    },
    [setIsPlaying, wordBank],
  );

  const toolbar = (
    <>
      <Row isFlexible>
        <IconButton icon="arrow-back" label={t`Back`} onPress={navigation.goBack} />
      </Row>
      {!isCurated && (
        <IconButton
          icon="create-outline"
          label={t`Edit article`}
          onPress={() => navigation.navigate('ArticleEditor', { articleId: article.id })}
        />
      )}
      <SpeedChip rate={playback.rate} onChange={playback.setRate} />
      <IconButton
        variant="tinted"
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? t`Pause` : t`Play`}
        onPress={() => setIsPlaying(!isPlaying)}
      />
    </>
  );

  return (
    <PlainScreen toolbar={toolbar}>
      <ArticleText
        paragraphs={paragraphs}
        learningKeys={learningKeys}
        highlight={isSheetVisible && lookup ? lookup.range : playback.highlight}
        followedIndex={playback.sentenceStartIndex}
        onPressWord={handlePressWord}
        header={
          <ArticleHeading
            article={article}
            minutes={estimateReadingMinutes(library.getProfile(article.body))}
          />
        }
        footer={
          <Button
            icon={isQuizLocked ? 'lock-closed' : undefined}
            label={t`Take quiz`}
            onPress={() =>
              isQuizLocked
                ? navigation.navigate('Unlock')
                : navigation.navigate('ArticleQuiz', { article })
            }
          />
        }
      />
      {playback.hasFailed && (
        <Footer>
          <NoVoiceNotice />
        </Footer>
      )}
      {lookup && (
        <WordSheet
          words={lookup.words}
          tappedText={text.slice(lookup.range.startIndex, lookup.range.endIndex)}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </PlainScreen>
  );
}
