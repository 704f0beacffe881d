import { groupBy } from '../core/lists';
import { entryOf, forLearner, ladderTo } from './ladder';
import type { LearnerStep, Leg, RouteContext } from './route';
import { landmark, levelGiven, resolveStep, stepsOfWay, youngestFor, type Step } from './steps';
import { skillsStepId } from './study';

export function guideNamed(id: string, { guides }: RouteContext) {
  const guide = guides.find((other) => other.id === id);
  if (!guide) throw new Error(`A route goes through "${id}", but that guide was not given.`);
  return guide;
}

function preparation({ guide }: Leg, { framework, courses }: RouteContext): Step[] {
  const resolve = (id: string) => resolveStep(id, guide, framework);
  const skills = {
    ...resolve(framework.everyRoute.skills),
    id: skillsStepId(guide.id),
    taughtBy: guide.taughtBy,
  };
  const others = [...guide.prepare, framework.everyRoute.prepare].map(resolve);
  // Lessons are started before self-study, so they are drawn before it too.
  return guide.taughtBy.some((course) => courses.has(course)) ? [skills, ...others] : [...others, skills];
}

function experience({ way: { from } }: Leg, context: RouteContext): Step[] {
  if (!from) return [];
  const earlier = guideNamed(from.job, context);
  const { months } = from;
  const title = `Gain experience: ${earlier.title}`;
  const step = resolveStep(
    { type: 'work', id: `experience-${months}`, title, months },
    earlier,
    context.framework,
  );
  return [{ ...step, after: [], age: youngestFor(earlier) }];
}

/** Applying for an earlier job names it, so that it is not taken for applying for the goal. */
function stepsOfLeg({ way, guide }: Leg, goal: Leg, { framework }: RouteContext): Step[] {
  const applying = guide === goal.guide ? null : resolveStep(framework.everyRoute.apply, guide, framework);
  return stepsOfWay(way, guide, framework).map((step) =>
    step.id === applying?.id ? { ...step, title: `${step.title}: ${guide.title}` } : step,
  );
}

/** Nobody holds a lorry licence without a car licence, so what a finished step needed is finished too. */
function withImplied(steps: LearnerStep[]): LearnerStep[] {
  const implied = new Set<string>();
  for (const step of [...steps].reverse()) {
    if (step.doneBy || implied.has(step.id)) step.after.forEach((id) => implied.add(id));
  }
  return steps.map((step) => (!step.doneBy && implied.has(step.id) ? { ...step, doneBy: 'implied' } : step));
}

/** Every step from the learner's starting point, through any earlier jobs, to the goal. */
export function sequence(earlier: Leg[], goal: Leg, context: RouteContext): LearnerStep[] {
  const { framework } = context;
  const steps: LearnerStep[] = [];
  for (const [place, leg] of [...earlier, goal].entries()) {
    const entries = earlier.slice(0, place).map((other) => entryOf(other, framework));
    const ladder = ladderTo(leg, { entries, level: Math.max(0, ...steps.map(levelGiven)) }, context);
    // Preparation can start today, so it comes straight after English and maths.
    const isBasic = ({ alongside, kind, level }: Step) => alongside && kind !== 'application' && !level;
    const own = (list: Step[]) => list.map((step) => forLearner(step, context));
    steps.push(
      ...ladder.filter(isBasic),
      ...own(place === 0 ? preparation(goal, context) : []),
      ...own(experience(leg, context)),
      ...ladder.filter((step) => !isBasic(step)),
      ...own(stepsOfLeg(leg, goal, context)),
    );
  }

  const { id, title, about } = goal.guide;
  const job = landmark({
    id: `${id}_job`,
    kind: 'job',
    title,
    detail: about,
    months: 0,
    age: youngestFor(goal.guide),
  });
  const once = [...groupBy(steps, (step) => step.id).values()].map(([first]) => first);
  return withImplied([...once, forLearner(job, context)]);
}
