import * as z from 'zod';

import { ARTICLE_TOPICS, type CuratedArticle } from '../../src/domain/reading/article';
import { LEVELS } from '../../src/domain/words/level';
import {
  PARTS_OF_SPEECH,
  TRANSLATION_LANGUAGES,
  type WordEntry,
} from '../../src/domain/words/word';

const textSchema = z
  .string()
  .regex(
    /^[^\s|>]+( [^\s|>]+)*$/,
    'must be non-empty, single-spaced, and free of the shard separators "|" and ">"',
  );

export const wordEntrySchema: z.ZodType<WordEntry> = z.strictObject({
  id: textSchema,
  headword: textSchema,
  pos: z.enum(PARTS_OF_SPEECH),
  level: z.enum(LEVELS),
  frequencyRank: z.int().positive(),
  ipa: textSchema,
  definition: textSchema,
  translations: z.record(z.enum(TRANSLATION_LANGUAGES), textSchema),
  examples: z.tuple([textSchema, textSchema]),
  blankDistractors: z.array(textSchema).length(3),
  collocations: z.array(z.strictObject({ good: textSchema, bad: textSchema.nullable() })).max(2),
  lookupForms: z.array(textSchema),
  familyIds: z.array(textSchema),
  synonyms: z.array(textSchema),
  spokenText: textSchema.optional(),
  core3000: z.boolean(),
  common5000: z.boolean(),
  freeTier: z.boolean(),
});

export const articleSchema: z.ZodType<CuratedArticle> = z.strictObject({
  id: textSchema,
  title: textSchema,
  level: z.enum(LEVELS),
  topic: z.enum(ARTICLE_TOPICS),
  body: z.string(),
  questions: z
    .array(
      z.strictObject({
        prompt: textSchema,
        options: z.array(textSchema).length(4),
        answerIndex: z.int().min(0).max(3),
      }),
    )
    .length(5),
});
