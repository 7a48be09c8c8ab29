import * as z from 'zod/mini';

import { timestampSchema } from '../common/dates';
import type { Article } from '../reading/article';
import type { Level } from '../words/level';
import type { Word } from '../words/word';

const FREE_ARTICLE_LEVELS: readonly Level[] = ['A1', 'A2'];

export const entitlementSchema = z.object({
  id: z.literal('unlock'),
  unlocked: z.boolean(),
  purchaseId: z.nullable(z.string()),
  purchasedAt: z.nullable(timestampSchema),
  updatedAt: timestampSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export type PurchaseStatus =
  'purchased' | 'notOwned' | 'pending' | 'cancelled' | 'failed' | 'unavailable';

export interface Purchase {
  purchaseId: string;
  purchasedAt: string;
}

/** Creates the entitlement for `purchase`, or the locked entitlement for null. */
export function createEntitlement(purchase: Purchase | null, now: Date): Entitlement {
  return {
    id: 'unlock',
    unlocked: purchase !== null,
    purchaseId: purchase?.purchaseId ?? null,
    purchasedAt: purchase?.purchasedAt ?? null,
    updatedAt: now.toISOString(),
  };
}

export function isWordLocked(word: Word, isUnlocked: boolean): boolean {
  return !isUnlocked && !word.freeTier;
}

export function isArticleLocked(level: Level, isUnlocked: boolean): boolean {
  return !isUnlocked && !FREE_ARTICLE_LEVELS.includes(level);
}

/** A pasted article's quiz tests words outside the free set. */
export function isArticleQuizLocked(article: Article, isUnlocked: boolean): boolean {
  return !isUnlocked && article.source === 'user';
}
