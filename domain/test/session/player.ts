import { STANDARD_PLAN } from '@stepwell/domain/adaptation/planTeaching';
import { DAY_ONE_WEIGHTS } from '@stepwell/domain/adaptation/predictor';
import type { TeachingPlan } from '@stepwell/domain/adaptation/teachingPlan';
import { newPathway } from '@stepwell/domain/pathways/newPathway';
import { courseMapOf } from '@stepwell/domain/pathways/courseMap';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { segmentsLeft } from '@stepwell/domain/pathways/segments';
import { applyEvent } from '@stepwell/domain/progress/reducer';
import { sessionEventOf } from '@stepwell/domain/progress/sessionEvent';
import { NO_PROGRESS, progressOn, type Progress } from '@stepwell/domain/progress/state';
import { rightResponse, wrongResponse } from '@stepwell/domain/questions/score';
import { whenReady } from '@stepwell/domain/session/advance';
import { logsOf } from '@stepwell/domain/session/log';
import { act, type Action } from '@stepwell/domain/session/machine';
import type { SessionContext } from '@stepwell/domain/session/context';
import { courseOf, lessonStages, newSession } from '@stepwell/domain/session/start';
import type { Stage, Step } from '@stepwell/domain/session/state';
import { summaryAfter, summaryOf } from '@stepwell/domain/session/summary';
import type { TutorId } from '@stepwell/domain/tutors/tutorId';
import { loadCourse } from '../../../scripts/content/loadCourse';

export const FOOD = loadCourse('food-safety');
export const NOON = new Date(2027, 1, 1, 12).getTime();

export const pathwayOn = ({ outline }: Pick<typeof FOOD, 'outline'>, today = '2027-02-01') =>
  newPathway({
    id: 'pathway',
    userId: 'sam',
    goal: { goalType: 'qualification', goalRef: 'food', title: outline.title },
    outline,
    heldConceptIds: [],
    createdAt: NOON,
    today,
  });

interface Scene {
  content?: Pick<typeof FOOD, 'outline' | 'parts'>;
  /** Takes the pathway and its next lessons from here, as the app does. */
  live?: LivePathway;
  tutor?: TutorId;
  plan?: Partial<TeachingPlan>;
  minutes?: number;
  progress?: Progress;
  now?: number;
  stages?: Stage[];
  context?: Partial<SessionContext>;
}

/** A block's type, a question's purpose, an aside's reason, or else the step's kind. */
function nameOf(step: Step): string {
  if (step.kind === 'block') return step.block.type;
  if (step.kind === 'aside') return step.why;
  return step.kind === 'question' ? step.purpose : step.kind;
}

/** A learner at the start of their next segment, which is of food safety unless the scene says otherwise. */
export function sit({ minutes = 10, progress = NO_PROGRESS, now = NOON, ...scene }: Scene = {}) {
  const plan = { ...STANDARD_PLAN, ...scene.plan };
  const { content = FOOD, live, tutor = 'navigator' } = scene;
  const { outline } = content;
  const pathway = live?.pathway ?? pathwayOn(content);
  const own = progressOn(progress, pathway.id);
  const courseMap = courseMapOf(outline, pathway, own);
  const segments = live?.segments ?? segmentsLeft(courseMap, minutes);
  const course = courseOf({ outline, courseMap, progress: own, segments });
  const { concepts, summary } = progress;
  const stages = scene.stages ?? lessonStages(segments[0]?.lessons ?? [], { course, plan, concepts, now });
  const parts = content.parts.map(({ part }) => part);
  const context: SessionContext = {
    ...course,
    plan,
    concepts,
    parts,
    learner: summary.learner,
    weights: DAY_ONE_WEIGHTS,
    awaitsRevision: false,
    ...scene.context,
  };
  const fresh = newSession(
    { kind: 'lesson', pathwayId: pathway.id, courseId: outline.id, characterId: tutor, stages },
    `log-${now}`,
    now,
  );

  const learner = {
    context,
    fresh,
    session: whenReady(fresh, context),
    at: () => nameOf(learner.session.step),
    do(action: Action | Exclude<Action['type'], 'respond' | 'note' | 'switchTutor'>, seconds = 10) {
      const { session } = learner;
      learner.session = act(
        session,
        typeof action === 'string' ? { type: action } : action,
        context,
        session.lastActiveAt + seconds * 1000,
      );
    },
    asking() {
      const { step } = learner.session;
      if (step.kind !== 'question') throw new Error(`Expected a question, not ${nameOf(step)}.`);
      return step;
    },
    answer(how: 'right' | 'wrong', seconds = 10) {
      learner.do(
        {
          type: 'respond',
          response: (how === 'right' ? rightResponse : wrongResponse)(learner.asking().question),
        },
        seconds,
      );
      learner.do('next', 0);
    },
    /** Turns down every offer, and returns the names of the steps on the way. */
    playUntil(name: string, how: 'right' | 'wrong' = 'right') {
      const seen: string[] = [];
      const position = () => `${learner.session.place}/${learner.session.past.length}`;
      while (learner.at() !== name) {
        if (['end', 'waiting'].includes(learner.at()))
          throw new Error(`No ${name} came after ${seen.join(', ')}.`);
        seen.push(learner.at());
        if (learner.session.step.kind === 'question' && !learner.asking().marked) {
          learner.answer(how);
          learner.do('giveUp');
        }
        const from = position();
        while (position() === from) learner.do(learner.at().startsWith('offer') ? 'decline' : 'next');
      }
      return seen;
    },
    count() {
      const questions = learner.session.asked.map(({ question }) => question);
      const events = logsOf(learner.session, 'sam').map((log) =>
        sessionEventOf(log, { outline, pathway, questions }),
      );
      let after = progress;
      let summary;
      for (const event of events) {
        const before = after;
        after = applyEvent(before, event, { outline, pathway });
        summary = summaryAfter(summary, summaryOf({ event, before, after }, 0));
      }
      return { event: events[0], events, after, summary };
    },
  };
  return learner;
}

export function progressAfter(scene: Scene): Progress {
  const learner = sit(scene);
  learner.playUntil('end');
  return learner.count().after;
}
