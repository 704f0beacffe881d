import { forLearner } from './ladder';
import type { LearnerStep, RouteContext, TimedStep } from './route';
import { ageInMonths } from './startingPoint';
import { landmark } from './steps';

function waitUntil(age: number, months: number, context: RouteContext): LearnerStep {
  const detail = `You need to be ${age} for the next step. Your birthday may come sooner than we have allowed.`;
  return forLearner(
    landmark({ id: `age-${age}`, kind: 'wait', title: `Turn ${age}`, detail, months }),
    context,
  );
}

/** Preparation, and confirming what you hold, go on beside everything else. */
const holdsNothingUp = ({ kind, alongside }: LearnerStep) =>
  kind === 'preparation' || (kind === 'check' && alongside);

/** Dates each step, and adds a wait wherever the learner would be too young for the next one. */
export function timeline(steps: LearnerStep[], context: RouteContext): TimedStep[] {
  const ageToday = ageInMonths(context.start, context.today);
  const ends = new Map<string, number>();
  const timed: TimedStep[] = [];
  let byMonth = 0;

  const add = (step: LearnerStep, start: number) => {
    const end = step.doneBy || holdsNothingUp(step) ? 0 : start + step.months;
    ends.set(step.id, end);
    byMonth = Math.max(byMonth, end);
    timed.push({ ...step, byMonth, ageAtStart: Math.floor((ageToday + start) / 12) });
  };

  for (const step of steps) {
    let oldEnoughAt = 0;
    if (step.age && !step.doneBy) {
      const birthday = step.age * 12 - ageToday;
      const wait = waitUntil(step.age, birthday - byMonth, context);
      if (wait.months > 0 && !ends.has(wait.id)) add(wait, byMonth);
      if (!wait.doneBy) oldEnoughAt = birthday;
    }
    const earliest = Math.max(0, oldEnoughAt, ...step.after.map((id) => ends.get(id) ?? 0));
    add(step, step.alongside ? earliest : byMonth);
  }
  return timed;
}
