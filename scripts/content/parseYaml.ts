import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';
import { cached } from './cache';

/** Parsing is most of the time that content takes to load. */
export function parseYamlFile(root: string, file: string): unknown {
  const text = readFileSync(join(root, file), 'utf8');
  return cached(file, text, () => parse(text));
}
