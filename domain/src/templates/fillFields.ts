import type { z } from 'zod';
import { isMap, type Stored } from '../core/upgrades';
import { parseNumber } from '../questions/number';
import { questionSchema } from '../questions/question';
import { fillBlanks, type Reader } from './blanks';
import { workOut, type Scope } from './scope';

const MOST_REPEATS = 100;
/** Fields whose text is parsed, where the comma in 1,200 would mean something else. */
const READERS = new Map<string, Reader>([
  ...['answer', 'given', 'points', 'line', 'corners', 'reflect'].map((field) => [field, 'schema'] as const),
  ['carry', 'formula'],
  ['sum', 'formula'],
]);

/** A list's item with `repeat: n` stands for n of itself. */
function repeated(item: unknown, scope: Scope): unknown[] {
  if (!isMap(item) || !('repeat' in item)) return [item];
  const { repeat, ...rest } = item;
  const length = Math.min(MOST_REPEATS, workOut(String(repeat), scope).valueOf());
  return Array.from({ length }, () => rest);
}

function asData(text: string, scope: Scope): unknown {
  const list = scope.lists.get(text.slice(1));
  if (list) return list.map(Number);
  const bare = fillBlanks(text, scope, 'schema');
  return parseNumber(bare) ?? bare;
}

const pathsIn = (issues: readonly z.core.$ZodIssue[], from = ''): string[] =>
  issues.flatMap((issue) => {
    const path = [from, ...issue.path].join('/');
    return [path, ...(issue.code === 'invalid_union' ? pathsIn(issue.errors.flat(), path) : [])];
  });

/**
 * Fills the blanks in any question's fields, and parses it. A blank becomes text, unless the question's schema
 * refuses text there. So no type of question or diagram needs to know about templates.
 */
export function fillFields(fields: Stored, finished: Stored, scope: Scope) {
  const toData = new Map<string, () => void>();

  function filled(node: unknown, path: string): unknown {
    if (typeof node !== 'object' || node === null) return node;
    const copy = (Array.isArray(node) ? [] : {}) as Stored;
    const items = Array.isArray(node) ? node.flatMap((item) => repeated(item, scope)) : node;
    for (const [name, value] of Object.entries(items)) {
      const key = fillBlanks(name, scope);
      if (typeof value === 'string' && value.includes('$')) {
        copy[key] = fillBlanks(value, scope, READERS.get(key));
        toData.set(`${path}/${key}`, () => (copy[key] = asData(value, scope)));
      } else copy[key] = filled(value, `${path}/${key}`);
    }
    return copy;
  }

  const own = filled(fields, '') as Stored;
  for (;;) {
    const written = { ...finished, ...own };
    const parsed = questionSchema.safeParse(written);
    const refused = pathsIn(parsed.error?.issues ?? []).filter((path) => toData.has(path));
    if (refused.length === 0) return { written, parsed };
    for (const path of refused) {
      toData.get(path)?.();
      toData.delete(path);
    }
  }
}
