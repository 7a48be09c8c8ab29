import * as Linking from 'expo-linking';
import * as z from 'zod/mini';

import { QUIZ_MODES } from '../src/domain/quiz/question';
import { LEVELS } from '../src/domain/words/level';
import { MEANING_LANGUAGES } from '../src/domain/words/word';
import { PURCHASE_OUTCOMES } from '../test/fakes/fakeBilling';

/** The launch URL parameters. docs/testing.md describes each. */
const scenarioSchema = z.partial(
  z.object({
    learner: z.enum(['new', 'free', 'freeFinished', 'active', 'absent']),
    lang: z.enum(MEANING_LANGUAGES),
    level: z.enum(LEVELS),
    mode: z.enum([...QUIZ_MODES, 'typed']),
    locale: z.string(),
    now: z.iso.datetime({ local: true }),
    microphone: z.enum(['askable', 'granted', 'blocked']),
    speech: z.string(),
    purchase: z.enum(PURCHASE_OUTCOMES),
    notifications: z.enum(['askable', 'granted', 'blocked']),
    sync: z.enum(['unsupported', 'unreachable', 'refused', 'overQuota']),
    storage: z.enum(['full', 'corrupt', 'unavailable']),
    audio: z.enum(['offline', 'none']),
  }),
);

export type Scenario = z.infer<typeof scenarioSchema>;

export async function readScenario(): Promise<Scenario> {
  const launchUrl = await Linking.getInitialURL();
  return scenarioSchema.parse((launchUrl && Linking.parse(launchUrl).queryParams) ?? {});
}
