import * as z from 'zod/mini';

import { timestampSchema } from '../common/dates';
import { examPlanSchema } from '../progress/examPlan';
import { QUIZ_MODES } from '../quiz/question';
import { LEVELS } from '../words/level';
import { MEANING_LANGUAGES, TRANSLATION_LANGUAGES, WORD_LISTS } from '../words/word';

export const MINIMUM_SPEECH_RATE = 0.5;
export const MAXIMUM_SPEECH_RATE = 1.5;
export const INTERFACE_LOCALES = ['en', ...TRANSLATION_LANGUAGES] as const;

const settingsSchema = z.object({
  lang: z.enum(MEANING_LANGUAGES),
  interfaceLanguage: z.enum(['system', ...INTERFACE_LOCALES]),
  speechRate: z.number().check(z.gte(MINIMUM_SPEECH_RATE), z.lte(MAXIMUM_SPEECH_RATE)),
  reminderOn: z.boolean(),
  reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
  studyLevel: z.enum(LEVELS),
  /** The level chips, with the study level at which they were chosen. */
  levelSelection: z.nullable(
    z.object({ studyLevel: z.enum(LEVELS), levels: z.array(z.enum(LEVELS)) }),
  ),
  filter: z.enum(WORD_LISTS),
  quizMode: z.enum(QUIZ_MODES),
  dailyGoal: z.int().check(z.positive()),
  typedAnswers: z.boolean(),
  examPlan: z.nullable(examPlanSchema),
});

/** Each setting that the learner has chosen is one record, so a default never overwrites a choice. */
export const settingRecordSchema = z
  .object({ id: z.keyof(settingsSchema), value: z.unknown(), updatedAt: timestampSchema })
  .check(z.refine(({ id, value }) => settingsSchema.shape[id].safeParse(value).success));

export type Settings = z.infer<typeof settingsSchema>;
export type SettingRecord = z.infer<typeof settingRecordSchema>;
export type InterfaceLocale = (typeof INTERFACE_LOCALES)[number];

export const DEVICE_ONLY_SETTINGS: readonly (keyof Settings)[] = ['reminderOn', 'reminderTime'];

const DEFAULT_SETTINGS: Settings = {
  lang: 'en_only',
  interfaceLanguage: 'system',
  speechRate: 1,
  reminderOn: false,
  reminderTime: '19:00',
  studyLevel: 'A1',
  levelSelection: null,
  filter: 'all',
  quizMode: 'wt',
  dailyGoal: 10,
  typedAnswers: false,
  examPlan: null,
};

export function getSetting<Name extends keyof Settings>(
  records: ReadonlyMap<string, SettingRecord>,
  name: Name,
): Settings[Name] {
  const record = records.get(name);
  // settingRecordSchema has validated the value against the schema of this name.
  return record ? (record.value as Settings[Name]) : DEFAULT_SETTINGS[name];
}
