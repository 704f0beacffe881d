import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { load } from 'js-yaml';
import { z } from 'zod';

export const CONTENT_FOLDER = join(__dirname, '../../content');

export interface Fault {
  /** Within the content folder. */
  file: string;
  /** Such as `questions[q4].hints`. Empty for the whole file. */
  field: string;
  message: string;
}

export const describeFaults = (faults: Fault[]) =>
  [
    ...new Set(
      faults.map(({ file, field, message }) => `content/${file}: ${field && `${field}: `}${message}`),
    ),
  ].join('\n');

export const nameSchema = z
  .string()
  .regex(/^[a-z][a-z0-9-]*$/, 'Use small letters, digits and hyphens, and begin with a letter.');

const isObject = (value: unknown): value is Record<PropertyKey, unknown> =>
  typeof value === 'object' && value !== null;

/** An item of a list is named by its id, or else by its place from 1. */
function fieldAt(start: string, data: unknown, [key, ...rest]: PropertyKey[]): string {
  if (key === undefined) return start;
  const value = isObject(data) ? data[key] : undefined;
  const id = isObject(value) && typeof value.id === 'string' ? value.id : null;
  const step = typeof key === 'number' ? `[${id ?? key + 1}]` : `${start && '.'}${String(key)}`;
  return fieldAt(start + step, value, rest);
}

/** An item of a list that is written as "this: that". Its schema turns it into named fields. */
const isOneLine = (list: unknown, item: unknown) =>
  Array.isArray(list) && isObject(item) && Object.keys(item).length === 1;

/** Fields that a schema has dropped: a misspelt name, or the end of a text that a comma cut short. */
function droppedFields(written: unknown, kept: unknown): PropertyKey[][] {
  if (!isObject(written) || !isObject(kept) || Array.isArray(written) !== Array.isArray(kept)) return [];
  return Object.entries(written).flatMap(([name, value]) => {
    const key = Array.isArray(written) ? Number(name) : name;
    if (isOneLine(written, value)) return [];
    return key in kept ? droppedFields(value, kept[key]).map((path) => [key, ...path]) : [[key]];
  });
}

const UNKNOWN_FIELD =
  'There is no such field. If this is part of a text with a comma, put the text in quotes.';

/** A fault for each field that a schema has dropped. */
export const unknownFields = (written: unknown, kept: unknown) =>
  droppedFields(written, kept).map((path) => `${fieldAt('', written, path)}: ${UNKNOWN_FIELD}`);

/** Reads content files, and collects their faults so that all can be reported at once. */
export function openContentFolder(root = CONTENT_FOLDER) {
  const faults: Fault[] = [];
  const has = (path: string) => existsSync(join(root, path));

  function open(file: string) {
    const fault = (field: string, message: string) => void faults.push({ file, field, message });
    return {
      path: file,
      fault,

      /** Null if it cannot be read. */
      read(): Record<string, unknown> | null {
        try {
          const data = load(readFileSync(join(root, file), 'utf8'));
          if (isObject(data) && !Array.isArray(data)) return data;
          fault('', 'The file has no fields.');
        } catch (error) {
          fault('', has(file) ? (error as Error).message.replace(/:?\n[^]*/, '') : 'There is no such file.');
        }
        return null;
      },

      /** Null if it does not fit. */
      check<Schema extends z.ZodType>(schema: Schema, data: unknown, field = ''): z.output<Schema> | null {
        const result = schema.safeParse(data);
        for (const { path, message } of result.error?.issues ?? [])
          fault(fieldAt(field, data, path), message);
        for (const path of droppedFields(data, result.data)) fault(fieldAt(field, data, path), UNKNOWN_FIELD);
        return result.success ? result.data : null;
      },
    };
  }

  return {
    root,
    faults,
    has,
    open,
    courseSlugs: () =>
      readdirSync(root)
        .filter((name) => has(`${name}/course.yaml`))
        .sort(),
    namesIn: (folder: string) =>
      (has(folder) ? readdirSync(join(root, folder)) : [])
        .filter((file) => file.endsWith('.yaml'))
        .map((file) => basename(file, '.yaml')),
  };
}
export type ContentFolder = ReturnType<typeof openContentFolder>;
export type ContentFile = ReturnType<ContentFolder['open']>;
