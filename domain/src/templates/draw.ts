import type { Sector } from '../catalogue/sectors';
import { hashText } from '../core/random';
import { answerOf } from '../questions/feedback';
import type { Question } from '../questions/question';
import { showQuestion } from '../questions/shown';
import { spokenQuestion } from '../questions/spoken';
import { drawFaults } from './drawFaults';
import { readDrawnId } from './drawnId';
import { render } from './render';
import { isTemplate, type Askable, type Pool, type Template } from './template';
import { chooseValues } from './values';

const SEEDS_FOR_EACH = 150;
const DEAL: Pool[] = ['practice', 'practice', 'quiz', 'practice', 'mock'];

export const poolsOf = ({ pool }: Template): Pool[] => (pool ? [pool] : [...new Set(DEAL)]);

/** Each variant belongs to one pool, so a quiz never holds the rows and numbers of a practice question. */
export const poolOfVariant = ({ pool }: Template, variant: number) => pool ?? DEAL[variant % DEAL.length];

/** A template that this app cannot work, such as one with a newer diagram, gives no question. */
function ifWorkable<Result>(work: () => Result): Result | null {
  try {
    return work();
  } catch {
    return null;
  }
}

export interface Occasion {
  pool: Pool;
  /** Any text. The same one gives the same questions. */
  key: string;
  sector: Sector | null;
}

/** Up to `count` different questions. A seed that gives a faulty one by chance is passed over. */
export function drawQuestions(
  template: Template,
  { pool, key, sector }: Occasion,
  count: number,
  askedIds: readonly string[] = [],
): Question[] {
  if (!poolsOf(template).includes(pool)) return [];
  const asked = askedIds.flatMap((id) => readDrawnId(id) ?? []).filter(({ id }) => id === template.id);
  const met = new Set(asked.map((draw) => ifWorkable(() => chooseValues(template.source, draw).variant)));
  const questions: Question[] = [];
  for (let turn = 0; turn < SEEDS_FOR_EACH * count && questions.length < count; turn += 1) {
    const draw = { seed: hashText(`${turn}/${key}/${template.id}`), sector };
    const values = ifWorkable(() => chooseValues(template.source, draw));
    if (!values || poolOfVariant(template, values.variant) !== pool || met.has(values.variant)) continue;
    met.add(values.variant);
    const rendered = ifWorkable(() => render(template, draw, values));
    if (rendered && drawFaults(rendered).length === 0) questions.push(rendered.question);
  }
  return questions;
}

/** A fixed question itself, or a fresh one from a template. A variant comes again only when all have been asked. */
export function questionFrom(
  askable: Askable,
  occasion: Occasion,
  askedIds: readonly string[] = [],
): Question | null {
  if (!isTemplate(askable)) return askable;
  return drawQuestions(askable, occasion, 1, askedIds)[0] ?? drawQuestions(askable, occasion, 1)[0] ?? null;
}

/** The question that an id names. A drawn one is made again, and only by the version that made it. */
export function questionNamed(questionId: string, sources: readonly Askable[]): Question | null {
  const drawn = readDrawnId(questionId);
  const source = sources.find((each) =>
    isTemplate(each) ? each.id === drawn?.id && each.version === drawn.version : each.id === questionId,
  );
  if (!source || !isTemplate(source)) return source ?? null;
  return drawn && ifWorkable(() => render(source, drawn).question);
}

/**
 * A question that was asked, after any correction. Null if it has been withdrawn, or if its seed now gives both
 * another wording and another answer.
 */
export function asItStandsNow(asked: Question, sources: readonly Askable[]): Question | null {
  const drawn = readDrawnId(asked.id);
  const template = sources.filter(isTemplate).find(({ id }) => id === drawn?.id);
  if (!drawn || !template) return questionNamed(asked.id, sources);
  if (template.version === drawn.version) return asked;
  const now = ifWorkable(() => ({ ...render(template, drawn).question, id: asked.id }));
  const wordingOf = (question: Question) => spokenQuestion(showQuestion(question, ''));
  return now && [wordingOf, answerOf].some((read) => read(now) === read(asked)) ? now : null;
}
