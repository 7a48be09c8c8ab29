import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { TestKind } from '../domain/assessment/testResult';
import type { ExamStatus } from '../domain/progress/examPlan';
import type { ArticleTopic } from '../domain/reading/article';
import type { WordStatus } from '../domain/review/reviewCard';
import type { Level } from '../domain/words/level';
import type { PartOfSpeech, WordList } from '../domain/words/word';

export type Labels<Key extends string> = Record<Key, MessageDescriptor>;

export const LEVEL_NAMES: Labels<Level> = {
  A1: msg`Beginner`,
  A2: msg`Elementary`,
  B1: msg`Intermediate`,
  B2: msg`Upper intermediate`,
  C1: msg`Advanced`,
  C2: msg`Proficient`,
};

export const LEVEL_DESCRIPTIONS: Labels<Level> = {
  A1: msg`You know a few everyday words.`,
  A2: msg`You can talk about daily life.`,
  B1: msg`You can manage travel and work.`,
  B2: msg`You can follow news and films.`,
  C1: msg`You can study or work in English.`,
  C2: msg`You understand almost everything.`,
};

export const PART_OF_SPEECH_NAMES: Labels<PartOfSpeech> = {
  noun: msg`noun`,
  verb: msg`verb`,
  adjective: msg`adjective`,
  adverb: msg`adverb`,
  pronoun: msg`pronoun`,
  preposition: msg`preposition`,
  conjunction: msg`conjunction`,
  determiner: msg`determiner`,
  number: msg`number`,
  interjection: msg`interjection`,
  'phrasal verb': msg`phrasal verb`,
  expression: msg`expression`,
};

export const WORD_LIST_NAMES: Labels<WordList> = {
  all: msg`All`,
  core3000: msg`Core 3000`,
  common5000: msg`Common 5000`,
};

export const WORD_STATUS_NAMES: Labels<WordStatus> = {
  new: msg`New`,
  learning: msg`Learning`,
  mastered: msg`Mastered`,
};

export const TEST_NAMES: Labels<TestKind> = {
  placement: msg`Level Test`,
  speaking: msg`Speaking Test`,
};

export const EXAM_STATUS_NAMES: Labels<ExamStatus> = {
  onTrack: msg`On track`,
  behind: msg`Behind plan`,
  complete: msg`Plan complete`,
  expired: msg`Exam date reached`,
};

export const TOPIC_NAMES: Labels<ArticleTopic> = {
  'daily life': msg`Daily life`,
  travel: msg`Travel`,
  food: msg`Food`,
  work: msg`Work`,
  health: msg`Health`,
  nature: msg`Nature`,
  science: msg`Science`,
  technology: msg`Technology`,
  history: msg`History`,
  culture: msg`Culture`,
  society: msg`Society`,
  story: msg`Story`,
};
