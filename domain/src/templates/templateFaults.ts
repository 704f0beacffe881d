import { groupBy } from '../core/lists';
import { shortened } from '../core/wording';
import { answerOf } from '../questions/feedback';
import { poolOfVariant, poolsOf } from './draw';
import { drawFaults, falseSumIn } from './drawFaults';
import { render } from './render';
import { tablesOf } from './rows';
import { NoValue } from './scope';
import { TemplateFault, type Template } from './template';
import { chooseValues, type Values } from './values';

const SEEDS = 200;
const FEWEST_VARIANTS = 8;

interface Trial {
  values?: Values;
  faults: string[];
  example?: string;
}

function trial(template: Template, seed: number, tried: Map<number, Trial>): Trial {
  const draw = { seed, sector: null };
  let values: Values | undefined;
  try {
    values = chooseValues(template.source, draw);
    const known = tried.get(values.variant);
    if (known) return known;
    const rendered = render(template, draw, values);
    const { question } = rendered;
    const falseSum = falseSumIn([question.explanation, ...question.hints].join('\n'));
    if (falseSum) throw new TemplateFault(`"${falseSum}" is not true.`);
    const faults = drawFaults(rendered);
    const example =
      faults[0] && ` It asks "${shortened(question.prompt, 200)}", and the answer is ${answerOf(question)}.`;
    tried.set(values.variant, { values, faults, example });
    return { values, faults, example };
  } catch (fault) {
    if (fault instanceof TemplateFault && !(fault instanceof NoValue)) throw fault;
    return { values, faults: [(fault as Error).message] };
  }
}

/** The commonest faults, each with its count and one example. */
function summaryOf(trials: Trial[]): string[] {
  const found = trials.flatMap(({ faults, example = '' }) => faults.map((fault) => ({ fault, example })));
  return [...groupBy(found, ({ fault }) => fault.replace(/".*"|\d+/g, '')).values()]
    .sort((a, b) => b.length - a.length)
    .slice(0, 2)
    .map((same) =>
      `In ${same.length} of ${trials.length} seeds: ${same[0].fault}${same[0].example}`.replace(/\s+/g, ' '),
    );
}

function faultsAcross(template: Template, trials: Trial[]): string[] {
  const sound = trials.flatMap(({ values, faults }) => (values && faults.length === 0 ? values : []));
  // A fault in fewer seeds is chance, as when a step happens to equal the answer. Such a seed is never asked.
  if (sound.length < SEEDS / 2) return summaryOf(trials);

  const lostRows = tablesOf(template.source).flatMap((table, place) =>
    table.flatMap(({ line }) => {
      const own = trials.filter(({ values }) => values?.rows[place]?.line === line);
      const isLost = own.length > 0 && own.every(({ faults }) => faults.length > 0);
      return isLost ? `The row "${shortened(line, 60)}" never gives a question. ${summaryOf(own)[0]}` : [];
    }),
  );
  if (lostRows.length > 0) return lostRows;

  const variants = [...new Set(sound.map(({ variant }) => variant))];
  const isDealt = poolsOf(template).every((pool) =>
    variants.some((each) => poolOfVariant(template, each) === pool),
  );
  if (variants.length >= FEWEST_VARIANTS && isDealt) return [];
  return [
    `It gives only ${variants.length} different questions, not counting names. Add rows, or widen a range.`,
  ];
}

/** What is wrong with a template, from trying 200 seeds. */
export function templateFaults(template: Template): string[] {
  const tried = new Map<number, Trial>();
  try {
    return faultsAcross(
      template,
      Array.from({ length: SEEDS }, (_, seed) => trial(template, seed, tried)),
    );
  } catch (fault) {
    if (fault instanceof TemplateFault) return [fault.message];
    throw fault;
  }
}
