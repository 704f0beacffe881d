import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprint } from '@stepwell/backend/core/fingerprint';
import { memoized } from '../catalogue/collections';

const CACHE = join(__dirname, '../../node_modules/.cache/stepwell-content');

/** The source of one of the domain's features, for the input of a result that its rules decide. */
export const codeOf = memoized((feature: string) => {
  const folder = join(__dirname, '../../domain/src', feature);
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts'))
    .map((file) => readFileSync(join(folder, file), 'utf8'));
});

/** The cache only saves time, so one that is damaged or cannot be written is no fault. */
function ifPossible<Result>(work: () => Result): Result | undefined {
  try {
    return work();
  } catch {
    return undefined;
  }
}

/** Keeps the last result under each name as JSON, and works it out again only when `input` has changed. */
export function cached<Result>(name: string, input: unknown, work: () => Result): Result {
  const stamp = fingerprint(input, 20);
  const copy = join(CACHE, fingerprint(name, 20));
  const kept = ifPossible(() => JSON.parse(readFileSync(copy, 'utf8')) as { stamp: string; data: Result });
  if (kept?.stamp === stamp) return kept.data;

  const json = JSON.stringify({ stamp, data: work() });
  ifPossible(() => {
    mkdirSync(CACHE, { recursive: true });
    writeFileSync(copy, json);
  });
  return JSON.parse(json).data;
}
