import { z } from 'zod';

export type Reading<T> = { value: T } | { problem: string };

/**
 * With single backslashes, LaTeX is valid JSON: \frac parses as a form feed and "rac", and \times as
 * a tab and "imes". Tabs and line breaks are otherwise allowed, because a quoted answer can have them.
 */
const MANGLED_LATEX =
  /[^\P{Cc}\t\n\r]|\t(?:imes|ext[a-z]*|heta|herefore|riangle|frac|an|au)(?![a-z])|\n(?:eq|abla)(?![a-z])|\r(?:ight|ho)/u;

export const NO_LATEX = 'Do not use LaTeX. Write maths in plain text, such as 3/4 × 8.';

/** Every string inside a JSON value. */
export function stringsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(stringsIn) : [];
}

/** Reads the JSON object in a reply, which may stand in a code fence or among other words. */
export function readJson<S extends z.ZodType>(reply: string, schema: S): Reading<z.output<S>> {
  const data = candidatesIn(reply)
    .map(parseOrUndefined)
    .find((candidate) => candidate !== undefined);
  if (data === undefined) return { problem: 'It was not one whole, valid JSON object.' };
  if (stringsIn(data).some((text) => MANGLED_LATEX.test(text))) return { problem: NO_LATEX };
  const result = schema.safeParse(data);
  return result.success ? { value: result.data } : { problem: z.prettifyError(result.error) };
}

function candidatesIn(reply: string): string[] {
  // Some open models put their reasoning first, and it can hold drafts of the answer.
  const text = reply.replace(/^\s*<think>[\s\S]*?<\/think>/, '');
  const fenced = /```(?:json)?([\s\S]*)```/i.exec(text)?.[1] ?? '';
  return [text, fenced].map((part) => part.slice(part.indexOf('{'), part.lastIndexOf('}') + 1));
}

function parseOrUndefined(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
