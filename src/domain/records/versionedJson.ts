export type FormatProblem = 'unreadable' | 'newerVersion';

type VersionedDocument =
  { problem: null; fields: Record<string, unknown> } | { problem: FormatProblem };

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Parses a JSON object whose `version` field must equal `supportedVersion`. */
export function parseVersionedJson(text: string, supportedVersion: number): VersionedDocument {
  const fields = parseJson(text);
  if (typeof fields !== 'object' || fields === null || !('version' in fields))
    return { problem: 'unreadable' };
  if (fields.version === supportedVersion) return { problem: null, fields };
  const isNewer = typeof fields.version === 'number' && fields.version > supportedVersion;
  return { problem: isNewer ? 'newerVersion' : 'unreadable' };
}

export function isArrayOfArrays(value: unknown): value is unknown[][] {
  return Array.isArray(value) && value.every(Array.isArray);
}
