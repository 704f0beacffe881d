import { z } from 'zod';

export type Reading<T> = { value: T } | { problem: string };

/**
 * With single backslashes, LaTeX is valid JSON: \frac parses as a form feed and "rac", and \times as
 * a tab and "imes". Tabs and line breaks are otherwise allowed, because a quoted answer can have them.
 */
const MANGLED_LATEX =
  /[^\P{Cc}\t\n\r]|\t(?:imes|ext[a-z]*|heta|herefore|riangle|frac|an|au)(?![a-z])|\n(?:eq|abla)(?![a-z])|\r(?:ight|ho)/u;

const NOT_JSON = 'It was not one whole, valid JSON object.';
export const NO_LATEX = 'Do not use LaTeX. Write maths in plain text, such as 3/4 × 8.';

/** Every string inside a JSON value. */
export function stringsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(stringsIn) : [];
}

/** Reads the first object that fits the schema. It may stand in a code fence, or among words and other objects. */
export function readJson<S extends z.ZodType>(reply: string, schema: S): Reading<z.output<S>> {
  const fenced = /```(?:json)?([\s\S]*)```/i.exec(reply)?.[1] ?? '';
  let likeliest = { size: 0, problem: NOT_JSON };
  for (const text of [...objectsIn(reply), ...objectsIn(fenced)]) {
    const reading = readObject(text, schema);
    if ('value' in reading) return reading;
    if (text.length > likeliest.size) likeliest = { size: text.length, ...reading };
  }
  return { problem: likeliest.problem };
}

function readObject<S extends z.ZodType>(text: string, schema: S): Reading<z.output<S>> {
  const data = parseOrUndefined(text);
  if (data === undefined) return { problem: NOT_JSON };
  if (stringsIn(data).some((words) => MANGLED_LATEX.test(words))) return { problem: NO_LATEX };
  const result = schema.safeParse(data);
  return result.success ? { value: result.data } : { problem: z.prettifyError(result.error) };
}

/** The text of each outermost object, so that a piece of a broken one is never taken for the reply. */
function* objectsIn(text: string): Generator<string> {
  const opening = /\{\s*"/g;
  const stringOrBrace = /"(?:[^"\\]|\\.)*"?|[{}]/gs;
  for (let start = opening.exec(text); start; start = opening.exec(text)) {
    stringOrBrace.lastIndex = start.index + 1;
    for (let depth = 1; depth > 0;) {
      const token = stringOrBrace.exec(text)?.[0];
      if (!token) return;
      depth += Number(token === '{') - Number(token === '}');
    }
    opening.lastIndex = stringOrBrace.lastIndex;
    yield text.slice(start.index, opening.lastIndex);
  }
}

export function parseOrUndefined(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
