import type { ConceptOutline, CourseOutline } from '../courses/outline';
import type { MarkedAnswer } from '../progress/event';
import { isUnaided } from './learnerModel';
import { isSecure, practiceOn, type PracticeContext } from './practice';
import { isWeak } from './revision';

const MISSES_BEFORE_HELP = 2;
const RUN_BEFORE_SKIP = { usual: 3, early: 2 };

type Outline = Pick<CourseOutline, 'modules'>;

export type NextMove =
  | { kind: 'carryOn' }
  /** Show the explanation's `anotherWay`. */
  | { kind: 'anotherWay' }
  /** Go back over an earlier concept that this one builds on. */
  | { kind: 'prerequisite'; concept: ConceptOutline }
  | { kind: 'offerSkip' };

/** What should follow the session's latest answer. */
export function nextMove(context: PracticeContext, outline: Outline): NextMove {
  const conceptId = context.answers.at(-1)?.conceptId;
  if (!conceptId) return { kind: 'carryOn' };
  const own = context.answers.filter((answer) => answer.conceptId === conceptId);
  const runOf = (matches: (answer: MarkedAnswer) => boolean) =>
    own.reduce((run, answer) => (matches(answer) ? run + 1 : 0), 0);

  const isEarly = !context.plan.fixedStructure && isSecure(conceptId, context);
  if (runOf(isUnaided) >= RUN_BEFORE_SKIP[isEarly ? 'early' : 'usual']) return { kind: 'offerSkip' };
  const misses = runOf(({ right }) => !right);
  if (misses === 0 || misses % MISSES_BEFORE_HELP !== 0) return { kind: 'carryOn' };

  const missing = prerequisitesOf(conceptId, outline).find(({ id }) => {
    const practice = practiceOn(id, context);
    return practice.right === 0 || isWeak(practice);
  });
  const isFirstHelp = misses === MISSES_BEFORE_HELP;
  return missing && isFirstHelp ? { kind: 'prerequisite', concept: missing } : { kind: 'anotherWay' };
}

/** The related concepts that the course puts first, closest first. */
function prerequisitesOf(conceptId: string, { modules }: Outline): ConceptOutline[] {
  return modules.flatMap(({ concepts, requires }) => {
    const place = concepts.findIndex(({ id }) => id === conceptId);
    const required = modules.filter(({ id }) => requires.includes(id)).flatMap((module) => module.concepts);
    const earlier = [...concepts.slice(0, place), ...required];
    return concepts[place]?.related.flatMap((id) => earlier.find((concept) => concept.id === id) ?? []) ?? [];
  });
}
