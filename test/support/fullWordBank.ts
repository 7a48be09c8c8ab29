import { loadWordBank } from '../../src/content/loadWordBank';

export const fullWordBank = loadWordBank();
