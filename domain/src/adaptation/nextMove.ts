import type { CourseOutline } from '../courses/outline';
import { isUnaided } from './answerTraits';
import type { HelpKind } from './helpKind';
import { mixUpToRepair } from './mixUps';
import { practiceOn, troubleOn, type PracticeContext } from './practice';
import { prerequisitesOf } from './prerequisites';
import { isWeak } from './revision';
import { ladderFor } from './struggle';

const MISSES_BEFORE_HELP = 2;
/** The next lesson's hardest questions are the real test, so a short run earns the offer. */
const RUN_BEFORE_SKIP = { usual: 2, fixedStructure: 3 };

type Outline = Pick<CourseOutline, 'modules'>;

type NextMove =
  | { kind: 'carryOn' }
  /** The kinds that have not been tried, best first. The session gives the first that it has content for. */
  | { kind: 'help'; kinds: HelpKind[] }
  | { kind: 'offerSkip' };

/** The learner has never got it right, or has just missed it. A skill that a check showed has right answers. */
export function isShaky(conceptId: string, context: PracticeContext): boolean {
  const practice = practiceOn(conceptId, context);
  return practice.right === 0 || isWeak(practice);
}

/** What should follow the session's latest answer. */
export function nextMove(context: PracticeContext, outline: Outline): NextMove {
  const conceptId = context.answers.at(-1)?.conceptId;
  if (!conceptId) return { kind: 'carryOn' };

  const { struggle, mixUps } = troubleOn(conceptId, context);
  const kinds: HelpKind[] = mixUpToRepair(mixUps) ? ['repair'] : [];
  if (struggle.misses >= MISSES_BEFORE_HELP) {
    // Having no record of another course's concept says nothing about it, so that one waits its turn.
    const hasGap = prerequisitesOf(conceptId, outline).some(
      ({ id, elsewhere }) => (!elsewhere || id in context.concepts) && isShaky(id, context),
    );
    const ladder = new Set<HelpKind>([
      ...(hasGap ? ['prerequisite' as const] : []),
      ...ladderFor(context.learner.help),
    ]);
    kinds.push(...[...ladder].filter((kind) => !struggle.tried.includes(kind)));
  }
  if (kinds.length > 0) return { kind: 'help', kinds };

  const run = context.answers
    .filter((answer) => answer.conceptId === conceptId)
    .reduce((length, answer) => (isUnaided(answer) ? length + 1 : 0), 0);
  const needed = RUN_BEFORE_SKIP[context.plan.fixedStructure ? 'fixedStructure' : 'usual'];
  return { kind: run >= needed ? 'offerSkip' : 'carryOn' };
}
