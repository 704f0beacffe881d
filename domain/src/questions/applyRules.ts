import type { Response, ShownBase } from './fields';
import { slipped, type Marking, type Mix, type Rules } from './kind';
import { lettered } from './letters';

type AnyAsk = Pick<ShownBase, 'prompt' | 'diagram' | 'marks'> & {
  type: string;
  feedback?: string;
  misconception?: string;
};

const worthOf = <Ask extends AnyAsk>(rules: Pick<Rules<Ask, ShownBase>, 'worth'>, ask: Ask) =>
  rules.worth?.(ask) ?? ask.marks ?? 1;

/** Marks a question, or one part of one. Part marks round down. */
export function markBy<Ask extends AnyAsk, Shown>(
  rules: Rules<Ask, Shown>,
  ask: Ask,
  response: Response,
): Marking {
  const general = slipped([ask]);
  const { share, notes = [], misconception, parts } = rules.judge(ask, response);
  const outOf = worthOf(rules, ask);
  if (share === 1) return { right: true, marks: outOf, outOf, notes: [], ...(parts && { parts }) };
  // No answer shows no misconception.
  const isGeneral = response.length > 0 && !misconception;
  const named = isGeneral ? general.misconception : misconception;
  return {
    right: false,
    marks: Math.floor(Number((share * outOf).toFixed(6))),
    outOf,
    notes: isGeneral ? [...notes, ...general.notes] : notes,
    ...(named && { misconception: named }),
    ...(parts && { parts }),
  };
}

/** The shown form of a question, or of one part of one. */
export function showBy<Ask extends AnyAsk, Shown>(rules: Rules<Ask, Shown>, ask: Ask, mix: Mix): Shown {
  const { type, prompt, diagram } = ask;
  const marks = worthOf(rules, ask);
  const common = { type, prompt, choices: [], lefts: [], unit: '' };
  return {
    ...common,
    ...(diagram && { diagram }),
    ...(marks > 1 && { marks }),
    ...rules.show(ask, mix),
  } as Shown;
}

/** What there is to choose from or to work on, as it is read aloud. */
export function spokenBy<Ask, Shown extends ShownBase>(rules: Rules<Ask, Shown>, shown: Shown): string[] {
  return [...(rules.spoken?.(shown) ?? []), ...lettered(shown.choices)];
}
