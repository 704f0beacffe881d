import type { z } from 'zod';
import { isMap, type Stored } from '../core/upgrades';
import { hasParts, rulesFor, rulesNamed } from '../questions/kinds';
import type { Question } from '../questions/question';
import { isAboutNumbers } from '../questions/shown';
import { fillBlanks } from './blanks';
import { drawnId, type Draw } from './drawnId';
import { fillFields } from './fillFields';
import { isFormula, NoValue, setNumber, workOut, type Scope } from './scope';
import { TemplateFault, type Template } from './template';
import { chooseValues } from './values';
import { helpFrom, sumOf, workSteps } from './working';

const NOT_FIELDS = ['rows', 'rows2', 'rows3', 'let', 'if', 'working', 'picture'];

/** The formula in "a * b", "$a" or "$(a * b)". */
function formulaIn(written: unknown): string | null {
  const formula = String(written).replace(/^£? *(?:\$(?=\w+$|\())?/, '');
  return written !== undefined && isFormula(formula) ? formula : null;
}

function withKeysWorked(ask: Stored, scope: Scope): Stored {
  const { type = 'number', answer, mistakes, parts } = ask;
  if (Array.isArray(parts))
    return { ...ask, parts: parts.map((part) => (isMap(part) ? withKeysWorked(part, scope) : part)) };
  const formulaKey = rulesNamed(type)?.formulaKey;
  if (!formulaKey) return ask;

  const valueOf = (written: unknown, isMistake = false) => {
    const formula = formulaIn(written);
    return formula ? formulaKey.stored(workOut(formula, scope), isMistake) : written;
  };
  const worked = (mistake: unknown) => {
    const [[key, said] = [], ...others] = isMap(mistake) ? Object.entries(mistake) : [];
    return key && others.length === 0 ? { [String(valueOf(key, true))]: said } : mistake;
  };
  return {
    ...ask,
    answer: valueOf(answer),
    ...(Array.isArray(mistakes) && { mistakes: mistakes.map(worked) }),
  };
}

function describeIssue({ path, message }: z.core.$ZodIssue): string {
  const field = path.map((key) => (typeof key === 'number' ? `[${key + 1}]` : `.${String(key)}`)).join('');
  const advice = /^\.(?:hints|explanation)$/.test(field)
    ? ' Give a working, or else hints and an explanation.'
    : '';
  const isUnlisted = field.endsWith('.feedback') && message.includes('undefined');
  return `${field.slice(1)}: ${isUnlisted ? 'Give a sentence, or the id of a listed misconception.' : message}${advice}`;
}

/** The question that a template gives for one draw, and how it came about. Throws a `TemplateFault`. */
export function render(template: Template, draw: Draw, { scope } = chooseValues(template.source, draw)) {
  const { source, type, conceptId, difficulty } = template;
  const fields: Stored = Object.fromEntries(
    Object.entries(source).filter(([name]) => !NOT_FIELDS.includes(name)),
  );
  const unit = typeof source.unit === 'string' ? fillBlanks(source.unit, scope) : '';
  const { formulaKey } = rulesFor(template);
  const style = formulaKey?.style ?? (unit === '£' ? 'money' : undefined);
  const steps = workSteps(source, scope, style);
  const last = steps.at(-1);

  const formula = formulaKey && formulaIn(source.answer ?? (last?.value && last.shows));
  if (formula) {
    const answer = workOut(formula, scope);
    if (last?.value && !last.value.equals(answer))
      throw new TemplateFault(`The working ends at ${last.value}, but the answer is ${answer}.`);
    setNumber(scope, 'answer', answer, style);
    fields.answer = 'answer';
  } else if (typeof source.answer === 'string' && !scope.words.has('answer'))
    scope.words.set('answer', source.answer);

  const help = helpFrom(steps, scope, {
    unit: formulaKey?.unitIsOfWhole ? '' : unit,
    hasParts: hasParts(template),
  });
  if (source.picture && !help) throw new TemplateFault('A picture needs a working.');
  if (source.picture) fields.scaffold = { diagram: source.picture, steps: help?.instructions };
  const finished = {
    id: drawnId(template, draw),
    conceptId,
    difficulty,
    hints: help?.hints,
    explanation: help?.explanation,
  };
  const { written, parsed } = fillFields(withKeysWorked({ ...fields, type }, scope), finished, scope);
  if (!parsed.success) throw new NoValue(parsed.error.issues.map(describeIssue).join(' '));

  const question: Question = parsed.data;
  const needsScaffold =
    rulesFor(question).needsScaffold?.(question) ?? (hasParts(question) && isAboutNumbers(question));
  if (help && needsScaffold) question.scaffold ??= { diagram: help.chart, steps: help.instructions };
  return { question, written, isCalculated: !!last && sumOf(last, scope) !== '' };
}
export type Rendered = ReturnType<typeof render>;
