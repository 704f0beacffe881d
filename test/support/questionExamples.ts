import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { questionSchema } from '@stepwell/domain/questions/question';
import { load } from 'js-yaml';

/** A whole question, from the fields that matter to a test. */
export const ask = (fields: object) =>
  questionSchema.parse({
    id: 'q',
    conceptId: 'c',
    difficulty: 1,
    prompt: 'Which?',
    explanation: 'Secret reason.',
    hints: ['Secret 1', 'Secret 2', 'Secret 3'],
    ...fields,
  });

const page = readFileSync(join(__dirname, '../../docs/questions.md'), 'utf8');

/** The manual's example of each type. */
export const EXAMPLES = [...page.matchAll(/```yaml\n([^`]+)```/g)]
  .flatMap(([, yaml]) => load(yaml ?? '') as { type: string }[])
  .map((fields) => ask({ id: fields.type, ...fields }));
