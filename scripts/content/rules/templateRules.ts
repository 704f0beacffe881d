import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { markupFaults } from '@stepwell/backend/courses/modelAuthor/replies';
import { drawQuestions } from '@stepwell/domain/templates/draw';
import { readDrawnId } from '@stepwell/domain/templates/drawnId';
import { render } from '@stepwell/domain/templates/render';
import type { Template } from '@stepwell/domain/templates/template';
import { templateFaults } from '@stepwell/domain/templates/templateFaults';
import { memoized } from '../../catalogue/collections';
import { cached } from '../cache';
import { unknownFields } from '../contentFolder';

const RULES_FOLDER = join(__dirname, '../../../domain/src/templates');
const codeIn = memoized((folder: string) =>
  readdirSync(folder).map((file) => readFileSync(join(folder, file), 'utf8')),
);

function faultsOf(template: Template): string[] {
  const faults = templateFaults(template);
  if (faults.length > 0) return faults;
  return drawQuestions(template, { pool: template.pool ?? 'practice', key: '', sector: null }, 1)
    .flatMap(({ id }) => readDrawnId(id) ?? [])
    .map((draw) => render(template, draw))
    .flatMap(({ written, question }) => [...unknownFields(written, question), ...markupFaults(question)]);
}

/** A template is tried again only when it, or the code that works it, has changed. */
export const checkTemplate = (template: Template) =>
  cached(`template/${template.id}`, [template, codeIn(RULES_FOLDER)], () => faultsOf(template));
