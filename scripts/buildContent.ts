import path from 'node:path';

import { createWordBank } from '../src/content/createWordBank';
import { compileContent } from './content/compileContent';
import { formatFault } from './content/fault';
import { CONTENT_DIRECTORY, readSource } from './content/readSource';
import { validateSource } from './content/validateSource';
import { writeGeneratedFiles } from './content/writeGeneratedFiles';

const source = readSource(CONTENT_DIRECTORY);
const content = compileContent(
  source.entries.map(({ value }) => value),
  source.articles.map(({ value }) => value),
);
const faults = validateSource(source, createWordBank(content));

if (faults.length > 0) {
  console.error(faults.map(formatFault).join('\n'));
  console.error(`Content build failed with ${faults.length} faults.`);
  process.exitCode = 1;
} else {
  writeGeneratedFiles(content, path.join(CONTENT_DIRECTORY, 'generated'));
  console.log(`Built ${source.entries.length} entries and ${source.articles.length} articles.`);
}
