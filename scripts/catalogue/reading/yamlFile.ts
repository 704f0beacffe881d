import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { load } from 'js-yaml';
import { z } from 'zod';
import { fileProblem, parseFile } from './files';

export function readYaml<Schema extends z.ZodType>(file: string, schema: Schema): z.output<Schema> {
  const result = schema.safeParse(parseFile(file, 'YAML', (text) => load(text)));
  if (!result.success) throw fileProblem(file, z.prettifyError(result.error));
  return result.data;
}

export function readYamlFolder<Schema extends z.ZodType>(folder: string, schema: Schema): z.output<Schema>[] {
  const names = readdirSync(folder).filter((name) => name.endsWith('.yaml'));
  return names.sort().map((name) => readYaml(join(folder, name), schema));
}

/** A regular expression, written as text, that ignores case. */
export const patternSchema = z.string().transform((source) => new RegExp(source, 'i'));
