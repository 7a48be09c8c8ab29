import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type * as z from 'zod';

import type { CuratedArticle } from '../../src/domain/reading/article';
import type { WordEntry } from '../../src/domain/words/word';
import { articleSchema, wordEntrySchema } from './sourceSchemas';
import type { Located, ValidationError } from './validationError';

export const CONTENT_DIRECTORY = path.resolve(__dirname, '../../content');

export interface ContentSource {
  entries: Located<WordEntry>[];
  articles: Located<CuratedArticle>[];
  /** Invalid JSON and schema violations. The affected items are not in the lists above. */
  syntaxErrors: ValidationError[];
}

function readFiles(
  contentDirectory: string,
  subdirectory: string,
  extension: string,
): Located<string>[] {
  return readdirSync(path.join(contentDirectory, subdirectory))
    .filter((fileName) => fileName.endsWith(extension))
    .sort()
    .map((fileName) => {
      const file = `${subdirectory}/${fileName}`;
      return {
        file,
        line: 1,
        value: new TextDecoder().decode(readFileSync(path.join(contentDirectory, file))),
      };
    });
}

function splitLines({ file, value }: Located<string>): Located<string>[] {
  return value
    .split('\n')
    .map((text, index) => ({ file, line: index + 1, value: text }))
    .filter((item) => item.value.trim() !== '');
}

function parseItems<Value>(
  texts: readonly Located<string>[],
  schema: z.ZodType<Value>,
): { items: Located<Value>[]; errors: ValidationError[] } {
  const items: Located<Value>[] = [];
  const errors: ValidationError[] = [];
  for (const { file, line, value: text } of texts) {
    try {
      const result = schema.safeParse(JSON.parse(text));
      if (result.success) items.push({ file, line, value: result.data });
      else
        errors.push(
          ...result.error.issues.map((issue) => ({
            file,
            line,
            field: issue.path.join('.') || 'json',
            message: issue.message,
          })),
        );
    } catch (error) {
      errors.push({ file, line, field: 'json', message: String(error) });
    }
  }
  return { items, errors };
}

export function readSource(contentDirectory: string): ContentSource {
  const entries = parseItems(
    readFiles(contentDirectory, 'words', '.jsonl').flatMap(splitLines),
    wordEntrySchema,
  );
  const articles = parseItems(readFiles(contentDirectory, 'articles', '.json'), articleSchema);
  return {
    entries: entries.items,
    articles: articles.items,
    syntaxErrors: [...entries.errors, ...articles.errors],
  };
}
