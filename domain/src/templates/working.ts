import type Fraction from 'fraction.js';
import { numbered, shortened } from '../core/wording';
import { WORKING_CHART } from '../questions/scaffold';
import { fillBlanks } from './blanks';
import { numeral } from './numerals';
import { isFormula, setNumber, workOut, type Scope, type Style } from './scope';
import { TemplateFault, type Source } from './template';

/** In markdown. A sum is hard to read when it starts at the end of a line and wraps. */
const LINE_BREAK = '  \n';
const LONGEST_LABEL = 58;
const SIGNS: Record<string, string> = { '*': ' × ', '/': ' ÷ ', '-': ' − ', '+': ' + ' };

/** One step as it is written. `shows` is a formula if there is a `value`, and otherwise text with blanks. */
interface Step {
  says: string;
  shows: string;
  name?: string;
  value?: Fraction;
  style?: Style;
}

/** Works out each step that is a formula, and adds its name to the scope. */
export function workSteps({ working = [] }: Source, scope: Scope, lastStyle?: Style): Step[] {
  return working.map((written, place) => {
    const [says = '', shows = ''] =
      typeof written === 'string' ? [written] : (Object.entries(written)[0] ?? []);
    if (!shows || shows.includes('$')) return { says, shows };
    const [, name, pound, formula = ''] = /^(?:([a-z]\w*) *= *)?(£?) *([^]*)$/.exec(shows) ?? [];
    if (!isFormula(formula))
      throw new TemplateFault(`"${shows}" is not a formula. A step in words alone has no colon.`);
    const value = workOut(formula, scope);
    const known = name && scope.numbers[name];
    if (known && !known.equals(value))
      throw new TemplateFault(`"${shows}" gives ${value}, but ${name} is ${known}.`);
    const usual = scope.styles.get(name ?? formula) ?? (place === working.length - 1 ? lastStyle : undefined);
    const style = pound ? 'money' : usual;
    if (name) setNumber(scope, name, value, style);
    return { says, shows: formula, name, value, style };
  });
}

/** A formula as a learner would write it. Empty if it is a lone name, or uses what has no sign, such as `ceil`. */
export function sumOf({ shows, value }: Step, scope: Scope, hidden: Step[] = []): string {
  if (!value || !/[-+*/^(×÷−]/.test(shows) || /(?<!sqrt)(?<=\w)\(|[?%<>=]/.test(shows)) return '';
  return shows
    .replace(/(?<=[\w)]) *([-+*/^]) */g, (_, sign: string) => SIGNS[sign] ?? sign)
    .replaceAll('-', '−')
    .replace(/[a-z]\w*/gi, (name, place: number, whole: string) => {
      const step = hidden.findIndex((earlier) => earlier.name === name);
      if (step >= 0) return `(step ${step + 1})`;
      const known = scope.numbers[name];
      if (!known) return name === 'pi' ? 'π' : '√';
      const text = numeral(known, scope.styles.get(name));
      const isRaised = /^ *\^/.test(whole.slice(place + name.length));
      return (known.lt(0) && place > 0) || (isRaised && /[−/]/.test(text)) ? `(${text})` : text;
    })
    .replaceAll('^(step', ' to the power of (step');
}

const sentence = (says: string, maths = '', gap = ' ') =>
  (maths ? `${says.replace(/\.$/, '')}${says.endsWith('?') ? '' : ':'}${gap}${maths}` : says).replace(
    /(?<![.?!…])$/,
    '.',
  );

/** The explanation, hints and scaffold that one working gives. In several parts, every result may be an answer. */
export function helpFrom(
  steps: Step[],
  scope: Scope,
  { unit, hasParts }: { unit: string; hasParts: boolean },
) {
  const lines = steps.map((step, place) => {
    const says = fillBlanks(step.says, scope);
    const isAnswer = place === steps.length - 1 && !!unit && unit !== '£';
    const after = isAnswer ? `${/^(?:[°%]|p$)/.test(unit) ? '' : ' '}${unit}` : '';
    const maths = step.value
      ? [sumOf(step, scope), numeral(step.value, step.style) + after].filter(Boolean).join(' = ')
      : fillBlanks(step.shows, scope);
    return {
      says: sentence(says),
      open: sentence(says, maths.includes(' = ') ? `${maths.split(' = ')[0]} = ?` : ''),
      worked: sentence(says, maths, LINE_BREAK),
      result: maths && sentence(says, maths),
      label: shortened(sumOf(step, scope, steps.slice(0, place)) || says, LONGEST_LABEL),
    };
  });
  const [first, second] = lines;
  if (!first || !second) return null;
  const instructions = lines.map(({ says }) => says);
  const later = hasParts
    ? [first.open === first.says ? [second.open] : [first.open], instructions.slice(1)]
    : [
        [first.result, second.says],
        [...lines.slice(1, -1).map(({ result }) => result), lines.at(-1)?.open],
      ];
  return {
    explanation: numbered(lines.map(({ worked }) => worked)),
    hints: [first.says, ...later.map((pieces) => pieces.filter(Boolean).join(' '))],
    instructions,
    chart: {
      kind: 'steps' as const,
      title: WORKING_CHART,
      steps: lines.map(({ label }) => ({ label })),
      cycle: false,
    },
  };
}
