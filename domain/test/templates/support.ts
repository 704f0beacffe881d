import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { load } from 'js-yaml';
import { templateFrom, writtenTemplateSchema } from '../../src/templates/template';

export const aTemplate = (fields: object) =>
  templateFrom(writtenTemplateSchema.parse({ id: 't', conceptId: 'c', difficulty: 1, ...fields }));

const page = readFileSync(join(__dirname, '../../../docs/templates.md'), 'utf8');
export const WRITTEN = [...page.matchAll(/```yaml\n([^`]+)```/g)].flatMap(([, yaml]) => load(yaml ?? ''));

/** The manual's first example, with any changes. */
export const mix = (changes: object = {}) => aTemplate({ ...WRITTEN[0], ...changes });
