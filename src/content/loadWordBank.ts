import { bundledContent } from '../../content/generated/bundledContent';
import type { WordBank } from '../domain/words/wordBank';
import { createWordBank } from './createWordBank';

export function loadWordBank(): WordBank {
  return createWordBank(bundledContent);
}
