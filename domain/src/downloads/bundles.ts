import { addDays, type LocalDate } from '../core/dates';
import { clamp, sum } from '../core/numbers';
import { conceptsOf, type AssessmentOutline } from '../courses/outline';
import type { Journey } from '../pathways/journey';
import type { RouteLesson, RouteModule } from '../pathways/route';
import { sessionsOn } from '../pathways/schedule';
import { revisionKeys } from '../session/parts';
import { courseOf, lessonStage } from '../session/start';

const SEGMENTS_AHEAD = 2;
const FORTNIGHT_DAYS = 14;

/** One file on the device: a course part, or a quiz's questions. */
export interface Download {
  kind: 'lesson' | 'bank' | 'brief' | 'quiz';
  id: string;
}

/** What is downloaded together. */
export interface Bundle {
  /** Its lessons, their question banks and its assessments. */
  own: Download[];
  /** Earlier lessons and banks that its sessions go back to. They come with it, and belong to their own modules. */
  revision: Download[];
}

function bundleOf(
  journey: Journey,
  lessons: RouteLesson[],
  assessed: AssessmentOutline[],
  conceptIds: string[],
): Bundle {
  // A bank comes before its lessons, because a lesson's list of questions is drawn from it.
  const taught = [...new Set(lessons.map(({ conceptId }) => conceptId))].flatMap((concept): Download[] => [
    { kind: 'bank', id: concept },
    ...lessons.flatMap(({ id, conceptId }): Download[] =>
      conceptId === concept ? [{ kind: 'lesson', id }] : [],
    ),
  ]);
  const assessments = assessed.map(({ id, type }): Download => ({
    kind: type === 'quiz' ? 'quiz' : 'brief',
    id,
  }));
  const stages = [{ kind: 'warmUp' as const, conceptIds }, ...lessons.map(lessonStage)];
  const revision = revisionKeys({ stages }, courseOf(journey)).filter(
    (key) => !taught.some(({ kind, id }) => kind === key.kind && id === key.id),
  );
  return { own: [...taught, ...assessments], revision };
}

/** Any concept may fall due while the learner is offline. */
const everyConcept = ({ outline }: Journey) => conceptsOf(outline).map(({ id }) => id);

const lessonsOfNext = ({ segments }: Journey, count: number) =>
  segments.slice(0, count).flatMap(({ lessons }) => lessons);

/** The modules that the learner has studied, or will have after these lessons. */
function studiedBy({ route }: Journey, coming: RouteLesson[]): RouteModule[] {
  return route.modules.filter(({ lessons }) =>
    lessons.some((lesson) => lesson.state === 'done' || coming.includes(lesson)),
  );
}

const stillToPass = ({ progress }: Journey, modules: RouteModule[]) =>
  modules.flatMap(({ assessments }) => assessments).filter(({ id }) => !progress.assessments[id]?.passedOn);

export function moduleBundle(journey: Journey, module: RouteModule): Bundle {
  // The model is never asked to write a lesson that the learner will skip.
  const lessons = module.lessons.filter(({ state }) => state !== 'held' || journey.outline.builtIn);
  return bundleOf(journey, lessons, module.assessments, everyConcept(journey));
}

function sessionsInFortnight({ dueToday, pathway, segments }: Journey, today: LocalDate): number {
  const later = Array.from({ length: FORTNIGHT_DAYS - 1 }, (_, day) =>
    sessionsOn(addDays(today, day + 1), pathway),
  );
  return clamp(dueToday + sum(later), SEGMENTS_AHEAD, segments.length);
}

export function fortnightBundle(journey: Journey, today: LocalDate): Bundle {
  const lessons = lessonsOfNext(journey, sessionsInFortnight(journey, today));
  return bundleOf(journey, lessons, stillToPass(journey, studiedBy(journey, lessons)), everyConcept(journey));
}

/** What downloads unasked. Writing a part spends the learner's allowance, so assessments wait for their module's end. */
export function nextSessionsBundle(journey: Journey, dueConceptIds: string[] = []): Bundle {
  const coming = lessonsOfNext(journey, SEGMENTS_AHEAD);
  const finished = studiedBy(journey, coming).filter(({ lessons }) =>
    lessons.every((lesson) => lesson.state !== 'toLearn' || coming.includes(lesson)),
  );
  return bundleOf(journey, coming, stillToPass(journey, finished), dueConceptIds);
}
