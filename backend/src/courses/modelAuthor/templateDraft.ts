import { isMap } from '@stepwell/domain/core/upgrades';
import type { Question } from '@stepwell/domain/questions/question';
import { drawQuestions } from '@stepwell/domain/templates/draw';
import {
  isTemplate,
  templateFrom,
  writtenTemplateSchema,
  type Askable,
  type Template,
} from '@stepwell/domain/templates/template';
import { templateFaults } from '@stepwell/domain/templates/templateFaults';
import { z } from 'zod';
import type { Reading } from '../../model/readJson';
import type { QuestionSlot } from '../author';
import { questionIdFor } from '../questionSlots';
import { markupFaults } from './replies';

/** A wrong formula can give the right answer once by luck. */
const SAMPLES = 2;

/** The questions that a second reader must solve for this to be accepted. */
export const samplesOf = (askable: Askable): Question[] =>
  isTemplate(askable)
    ? drawQuestions(askable, { pool: 'practice', key: '', sector: null }, SAMPLES)
    : [askable];

/** Firestore cannot store one. */
function hasListInList(node: unknown): boolean {
  if (Array.isArray(node)) return node.some((item) => Array.isArray(item) || hasListInList(item));
  return isMap(node) && Object.values(node).some(hasListInList);
}

/** Turns a draft into a template, with the check that built-in ones pass. */
export function readTemplate(written: object, slot: QuestionSlot): Reading<Template> {
  const { conceptId, difficulty } = slot;
  const id = questionIdFor(slot, written);
  const draft = writtenTemplateSchema.safeParse({ ...written, id, conceptId, difficulty, pool: undefined });
  if (!draft.success) return { problem: z.prettifyError(draft.error) };
  if (hasListInList(written)) return { problem: 'A list is directly inside another list.' };
  const template = templateFrom(draft.data);
  const faults = templateFaults(template);
  const problem = (faults.length > 0 ? faults : markupFaults([template, samplesOf(template)])).join(' ');
  return problem ? { problem } : { value: template };
}
