import { z } from 'zod';
import { addDays, type LocalDate } from '../core/dates';
import { conceptsOf, type AssessmentOutline } from '../courses/outline';
import { mockBanksOf, mockBriefsOf } from '../exams/exam';
import type { LivePathway } from '../pathways/livePathway';
import type { MappedLesson, MappedModule } from '../pathways/courseMap';
import { revisionKeys } from '../session/parts';
import { courseOf, lessonStage } from '../session/start';

const SEGMENTS_AHEAD = 2;
const FORTNIGHT_DAYS = 14;

/** One file on the device: a course part, or a quiz's questions. */
const downloadSchema = z.object({ kind: z.enum(['lesson', 'bank', 'brief', 'quiz']), id: z.string() });
export type Download = z.infer<typeof downloadSchema>;

/** What is downloaded together. */
export const bundleSchema = z.object({
  /** Its lessons, their question banks and its assessments. */
  own: z.array(downloadSchema),
  /** Earlier lessons and banks that its sessions go back to, and the banks and tasks for mocks. They belong to their own modules. */
  revision: z.array(downloadSchema),
});
export type Bundle = z.infer<typeof bundleSchema>;

function bundleOf(
  livePathway: LivePathway,
  lessons: MappedLesson[],
  assessed: AssessmentOutline[],
  conceptIds: string[],
): Bundle {
  // A bank comes before its lessons, so that a download which stops leaves no lesson without its questions.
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
  const earlier = revisionKeys({ stages }, courseOf(livePathway));
  const forMocks = mockBanksOf(livePathway.outline.exam).filter(
    (bank) => !earlier.some(({ kind, id }) => kind === 'bank' && id === bank.id),
  );
  const own = [...taught, ...assessments];
  const revision = [...earlier, ...forMocks, ...mockBriefsOf(livePathway.outline.exam)].filter(
    (key) => !own.some(({ kind, id }) => kind === key.kind && id === key.id),
  );
  return { own, revision };
}

/** Any concept may fall due while the learner is offline. */
const everyConcept = ({ outline }: LivePathway) => conceptsOf(outline).map(({ id }) => id);

const lessonsOfNext = ({ segments }: LivePathway, count: number) =>
  segments.slice(0, count).flatMap(({ lessons }) => lessons);

/** The modules that the learner has studied, or will have after these lessons. */
function studiedBy({ courseMap }: LivePathway, coming: MappedLesson[]): MappedModule[] {
  return courseMap.modules.filter(({ lessons }) =>
    lessons.some((lesson) => lesson.state === 'done' || coming.includes(lesson)),
  );
}

const stillToPass = ({ progress }: LivePathway, modules: MappedModule[]) =>
  modules.flatMap(({ assessments }) => assessments).filter(({ id }) => !progress.assessments[id]?.passedOn);

export function moduleBundle(livePathway: LivePathway, module: MappedModule): Bundle {
  // A lesson that the learner will skip is not worth ordering from the model.
  const lessons = module.lessons.filter(({ state }) => state !== 'held' || livePathway.outline.builtIn);
  return bundleOf(livePathway, lessons, module.assessments, everyConcept(livePathway));
}

function sessionsInFortnight({ timetable }: LivePathway, today: LocalDate): number {
  const end = addDays(today, FORTNIGHT_DAYS);
  return Math.max(
    SEGMENTS_AHEAD,
    timetable.filter(({ kind, date }) => kind === 'lessons' && date < end).length,
  );
}

export function fortnightBundle(livePathway: LivePathway, today: LocalDate): Bundle {
  const lessons = lessonsOfNext(livePathway, sessionsInFortnight(livePathway, today));
  return bundleOf(
    livePathway,
    lessons,
    stillToPass(livePathway, studiedBy(livePathway, lessons)),
    everyConcept(livePathway),
  );
}

/** What downloads unasked. Writing a part spends the learner's allowance, so assessments wait for their module's end. */
export function nextSessionsBundle(livePathway: LivePathway, dueConceptIds: string[] = []): Bundle {
  const coming = lessonsOfNext(livePathway, SEGMENTS_AHEAD);
  const finished = studiedBy(livePathway, coming).filter(({ lessons }) =>
    lessons.every((lesson) => lesson.state !== 'toLearn' || coming.includes(lesson)),
  );
  const practiceIds = livePathway.timetable
    .slice(0, SEGMENTS_AHEAD)
    .flatMap((session) => (session.kind === 'practice' ? session.concepts.map(({ id }) => id) : []));
  return bundleOf(livePathway, coming, stillToPass(livePathway, finished), [
    ...dueConceptIds,
    ...practiceIds,
  ]);
}
