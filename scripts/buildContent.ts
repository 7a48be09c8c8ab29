import path from 'node:path';

import { createWordBank } from '../src/content/createWordBank';
import { compileContent } from './content/compileContent';
import { CONTENT_DIRECTORY, readSource } from './content/readSource';
import { validateSource } from './content/validateSource';
import { formatFault } from './content/validationError';
import { writeGeneratedFiles } from './content/writeGeneratedFiles';

const source = readSource(CONTENT_DIRECTORY);
const content = compileContent(
  source.entries.map(({ value }) => value),
  source.articles.map(({ value }) => value),
);
const errors = validateSource(source, createWordBank(content));

if (errors.length > 0) {
  console.error(errors.map(formatFault).join('\n'));
  console.error(`Content build failed with ${errors.length} errors.`);
  process.exitCode = 1;
} else {
  writeGeneratedFiles(content, path.join(CONTENT_DIRECTORY, 'generated'));
  console.log(`Built ${source.entries.length} entries and ${source.articles.length} articles.`);
}
