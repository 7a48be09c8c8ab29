import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';

/** Compares the messages in the source with each catalog, without changing a file. */
async function findCatalogErrors(): Promise<string[]> {
  const errors: string[] = [];
  for (const catalog of await getCatalogs(getConfig())) {
    const sourceMessages = (await catalog.collect()) ?? {};
    for (const [locale, entries] of Object.entries(await catalog.readAll())) {
      const missingIds = Object.keys(sourceMessages).filter((id) => !entries[id]?.translation);
      const unusedIds = Object.keys(entries).filter((id) => !(id in sourceMessages));
      errors.push(
        ...missingIds.map((id) => `${locale}: no translation of "${sourceMessages[id]?.message}"`),
        ...unusedIds.map((id) => `${locale}: unused message "${entries[id]?.message}"`),
      );
    }
  }
  return errors;
}

void findCatalogErrors().then((errors) => {
  if (errors.length === 0) return;
  console.error(
    [...errors, 'Run "npm run i18n:extract", then translate the new messages.'].join('\n'),
  );
  process.exitCode = 1;
});
