import type { Entry, Framework } from '../careers/framework';
import type { Guide } from '../careers/guide';
import { finishedBy, isLevel1Result } from './marks';
import type { DoneBy, LearnerStep, Leg, RouteContext } from './route';
import { HIGHEST_ANSWERS, statedAge, SUBJECT_ANSWERS, type Answer } from './startingPoint';
import { resolveStep, withLeadIns, type Step } from './steps';

type Subject = 'english' | 'maths';
const GCSE_RANK = SUBJECT_ANSWERS.gcsePass.rank;
const rankOf = (need: Entry[Subject]) => (need === 'gcse' ? GCSE_RANK : need);

/** What a way needs at entry: its own word, else its kind's, else what is usual at its first step's level. */
export function entryOf({ guide, way }: Leg, framework: Framework): Entry {
  const level = way.steps.map((ref) => resolveStep(ref, guide, framework).level).find(Boolean);
  const usual = framework.wayKinds[way.kind].entry ?? framework.entryByLevel[level ?? 0];
  return { english: 0, maths: 0, science: false, level: 0, ...usual, ...way.entry };
}

function heldBy(id: string, { marks, start }: RouteContext): DoneBy | null {
  return finishedBy(marks[id]) ?? (start.holds.includes(id) ? 'said' : null);
}

export function forLearner(step: Step, context: RouteContext, otherwise: DoneBy | null = null): LearnerStep {
  return { ...step, doneBy: heldBy(step.id, context) ?? otherwise };
}

/** The highest full level that the learner has stated or finished since. */
export function levelHeld({ start, marks, framework }: RouteContext): number {
  return Math.max(
    HIGHEST_ANSWERS[start.highest].rank,
    ...start.holds.map((id) => framework.milestones[id]?.level ?? 0),
    ...Object.values(marks).map((mark) => (finishedBy(mark) ? mark.level : 0)),
  );
}

function confirming({ doubt }: Answer, guide: Guide, context: RouteContext): LearnerStep[] {
  const { framework } = context;
  return doubt ? [forLearner(resolveStep(framework.ladder[doubt], guide, framework), context)] : [];
}

function subjectRungs(subject: Subject, need: number, guide: Guide, context: RouteContext): LearnerStep[] {
  const ids = context.framework.ladder[subject];
  const answer: Answer = SUBJECT_ANSWERS[context.start[subject]];
  const reached = Math.max(
    ...ids.map((id, place) => (heldBy(id, context) ? place + 1 : Number(isLevel1Result(context.marks[id])))),
  );
  const rung = (rank: number) => {
    const step = resolveStep(ids[rank - 1] ?? ids[0], guide, context.framework);
    if (answer.rank >= rank) return forLearner(step, context, 'said');
    return forLearner(step, context, reached >= rank ? 'implied' : null);
  };

  const top = rung(need);
  // Someone who is unsure is not sent back to level 1 before they have found out.
  if (answer.doubt) return top.doneBy ? [top] : [...confirming(answer, guide, context), top];
  if (need === 1 || answer.rank > 0) return [top];
  const first = rung(1);
  return [first, { ...top, after: [first.id] }];
}

function scienceRung(guide: Guide, context: RouteContext): LearnerStep {
  const { start, framework, marks } = context;
  // Science is compulsory at GCSE, so five passes with maths nearly always include it.
  const likely = start.maths === 'gcsePass' && HIGHEST_ANSWERS[start.highest].rank >= 2;
  const assumed = likely && start.science === null && !marks[framework.ladder.science]?.result;
  const step = resolveStep(framework.ladder.science, guide, framework);
  if (start.science) return forLearner(step, context, 'said');
  return forLearner(step, context, assumed ? 'assumed' : null);
}

function levelRungs(need: number, reached: number, guide: Guide, context: RouteContext): LearnerStep[] {
  const { framework, start } = context;
  const answer: Answer = HIGHEST_ANSWERS[start.highest];
  if (need <= reached) return [];
  const held = Math.max(reached, levelHeld(context));
  const rungs = framework.ladder[statedAge(start) < 19 ? 'under19' : 'adult']
    .map((id) => resolveStep(id, guide, framework))
    // A rung that the learner ticked stays on the route, as progress.
    .filter(({ id, level = 0 }) => level <= need && (level > held || heldBy(id, context)))
    .flatMap((step) => withLeadIns(step, guide, framework))
    .map((step) => forLearner(step, context));
  const restsOnTheAnswer = held < need || answer.rank >= need;
  return [...(restsOnTheAnswer ? confirming(answer, guide, context) : []), ...rungs];
}

/** The milestones that fill the gap below a way's entry needs, after `earlier` jobs' needs and level. */
export function ladderTo(
  leg: Leg,
  earlier: { entries: Entry[]; level: number },
  context: RouteContext,
): LearnerStep[] {
  const entry = entryOf(leg, context.framework);
  const subjects = (['english', 'maths'] as const).flatMap((subject) => {
    const need = rankOf(entry[subject]);
    const met = Math.max(0, ...earlier.entries.map((other) => rankOf(other[subject])));
    return need > met ? subjectRungs(subject, need, leg.guide, context) : [];
  });
  return [
    ...subjects,
    ...(entry.science ? [scienceRung(leg.guide, context)] : []),
    ...levelRungs(entry.level, earlier.level, leg.guide, context),
  ];
}
