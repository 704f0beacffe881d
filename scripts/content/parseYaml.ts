import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprint } from '@stepwell/backend/core/fingerprint';
import { parse } from 'yaml';

const CACHE = join(__dirname, '../../node_modules/.cache/stepwell-content');

/** The cache only saves time, so one that is damaged or cannot be written is no fault. */
function ifPossible<Result>(work: () => Result): Result | undefined {
  try {
    return work();
  } catch {
    return undefined;
  }
}

/** Parsing is most of the time that content takes to load, so each file's last result is kept as JSON. */
export function parseYamlFile(root: string, file: string): unknown {
  const text = readFileSync(join(root, file), 'utf8');
  const stamp = fingerprint(text, 20);
  const copy = join(CACHE, fingerprint(file, 20));
  const kept = ifPossible(() => JSON.parse(readFileSync(copy, 'utf8')) as { stamp: string; data: unknown });
  if (kept?.stamp === stamp) return kept.data;

  const json = JSON.stringify({ stamp, data: parse(text) });
  ifPossible(() => {
    mkdirSync(CACHE, { recursive: true });
    writeFileSync(copy, json);
  });
  return JSON.parse(json).data;
}
