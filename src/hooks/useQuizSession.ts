import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Question, QuizMode } from '../domain/quiz/question';
import type { SessionSource } from '../domain/review/studyQueue';
import { getSpokenText } from '../domain/words/word';
import { createSessionStore, type SessionState } from '../store/sessionStore';
import { useAppStores } from './useAppStores';

function getQuestionAudioText({ kind, word }: Question): string {
  return kind === 'arrange' || kind === 'speaking' ? word.examples[1] : getSpokenText(word);
}

export function useQuizSession(source: SessionSource, mode: QuizMode): SessionState {
  const stores = useAppStores();
  const { playback, sync } = stores;
  const [store] = useState(() => createSessionStore(stores, source, mode));
  const session = useStore(store);
  const isComplete = session.questionIndex === session.questions.length;

  useEffect(() => {
    void playback.prefetchTexts(session.questions.map(getQuestionAudioText));
  }, [playback, session.questions]);

  // The cleanup syncs when the session is completed or left.
  useEffect(() => {
    if (isComplete) return;
    return () => {
      sync.setPaused(false);
      void sync.requestSync();
    };
  }, [sync, isComplete]);

  return session;
}
