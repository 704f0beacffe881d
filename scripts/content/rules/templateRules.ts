import { markupFaults } from '@stepwell/backend/courses/modelAuthor/replies';
import { drawQuestions } from '@stepwell/domain/templates/draw';
import { readDrawnId } from '@stepwell/domain/templates/drawnId';
import { render } from '@stepwell/domain/templates/render';
import type { Template } from '@stepwell/domain/templates/template';
import { templateFaults } from '@stepwell/domain/templates/templateFaults';
import { cached, codeOf } from '../cache';
import { unknownFields } from '../contentFolder';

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
  cached(`template/${template.id}`, [template, codeOf('templates')], () => faultsOf(template));
