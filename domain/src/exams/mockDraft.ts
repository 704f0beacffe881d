import { z } from 'zod';
import { withExtraTime } from '../assessments/quizDraft';
import { localDateOf, MINUTE_MS } from '../core/dates';
import { countSchema, idSchema, instantSchema } from '../core/fields';
import { clamp, sumBy } from '../core/numbers';
import type { Pathway } from '../pathways/pathway';
import type { MockChoices } from '../profile/mockChoices';
import { MAX_SESSION_MINUTES, type SessionLog } from '../progress/sessionLog';
import { questionSchema, responseSchema, type Question } from '../questions/question';
import { marksIn } from './drawPaper';
import { mockMinutesOf, type ExamPart } from './exam';
import { roundsIn } from './results';

export const MAX_WORKING_LENGTH = 1000;
/** A longer gap between two changes is time away, and not study. */
const LONGEST_THOUGHT_MS = 5 * MINUTE_MS;

/** A paper on the device. It stays after it is finished, so that its answers can be gone over. */
export const mockDraftSchema = z.object({
  id: idSchema,
  partId: idSchema,
  sections: z.array(z.object({ questions: z.array(questionSchema), minutes: countSchema })),
  /** How many sections have been handed in. */
  handedIn: countSchema,
  /** Questions that the learner had met before. */
  repeats: countSchema,
  /** By question id. */
  given: z.record(z.string(), responseSchema),
  working: z.record(z.string(), z.string()),
  flagged: z.array(idSchema),
  /** In the open section. One past its last question is the review page. */
  place: countSchema,
  extraPercent: countSchema,
  /** A running timer holds its end, so it is still right after the app has been closed. A stopped one holds what is left. */
  timer: z.union([z.object({ endsAt: instantSchema }), z.object({ msLeft: countSchema })]).nullable(),
  workedMs: countSchema,
  touchedAt: instantSchema,
});
export type MockDraft = z.infer<typeof mockDraftSchema>;

export const openSectionOf = ({ sections, handedIn }: MockDraft) => sections[handedIn];

/** Runs of questions with about the same marks in each. */
function split(questions: Question[], count: number): Question[][] {
  const sections = Array.from({ length: count }, (): Question[] => []);
  const total = marksIn(questions);
  let before = 0;
  for (const question of questions) {
    sections[Math.floor((before * count) / total)]?.push(question);
    before += marksIn([question]);
  }
  return sections.filter(({ length }) => length > 0);
}

/** A stopped timer with the whole of the open section's time. */
export const freshTimer = (draft: MockDraft) => ({
  msLeft: withExtraTime(openSectionOf(draft)?.minutes ?? 0, draft.extraPercent) * MINUTE_MS,
});

type Timer = MockDraft['timer'];
export const running = (timer: Timer, now: number): Timer =>
  timer && 'msLeft' in timer ? { endsAt: now + timer.msLeft } : timer;
export const stopped = (timer: Timer, now: number): Timer =>
  timer && 'endsAt' in timer ? { msLeft: Math.max(0, timer.endsAt - now) } : timer;

interface Start {
  id: string;
  part: ExamPart;
  questions: Question[];
  askedIds: readonly string[];
  now: number;
}

export function startMock({ id, part, questions, askedIds, now }: Start, choices: MockChoices): MockDraft {
  const count = choices.inSections ? roundsIn(mockMinutesOf(part, marksIn(questions))) : 1;
  const draft: MockDraft = {
    id,
    partId: part.id,
    sections: split(questions, count).map((own) => ({
      questions: own,
      minutes: mockMinutesOf(part, marksIn(own)),
    })),
    handedIn: 0,
    repeats: questions.filter((question) => askedIds.includes(question.id)).length,
    given: {},
    working: {},
    flagged: [],
    place: 0,
    extraPercent: choices.extraPercent,
    timer: null,
    workedMs: 0,
    touchedAt: now,
  };
  return choices.timed ? { ...draft, timer: running(freshTimer(draft), now) } : draft;
}

export const touched = ({ workedMs, touchedAt }: MockDraft, now: number) => ({
  workedMs: workedMs + clamp(now - touchedAt, 0, LONGEST_THOUGHT_MS),
  touchedAt: now,
});

/** The open section, as it is handed in. It holds no marks, and its id is the same however often it is sent. */
export function sectionLogOf(draft: MockDraft, pathway: Pathway, now: Date): SessionLog {
  const { id: paperId, partId, sections, handedIn, given, workedMs } = draft;
  return {
    v: 1,
    id: `${paperId}-${handedIn + 1}`,
    userId: pathway.userId,
    kind: 'mock',
    mock: { paperId, partId, minutesLeft: sumBy(sections.slice(handedIn + 1), ({ minutes }) => minutes) },
    pathwayId: pathway.id,
    courseId: pathway.courseId,
    segmentId: null,
    characterId: pathway.characterId,
    startedAt: now.getTime() - workedMs,
    endedAt: now.getTime(),
    localDate: localDateOf(now),
    localHour: now.getHours(),
    minutes: clamp(Math.round(workedMs / MINUTE_MS), 1, MAX_SESSION_MINUTES),
    completed: true,
    lessonIds: [],
    revisitedConceptIds: [],
    // A paper can be answered in any order, so no one answer has a time of its own.
    answers: (openSectionOf(draft)?.questions ?? []).map(({ id, conceptId }) => ({
      questionId: id,
      conceptId,
      response: given[id] ?? [],
      seconds: 0,
      hints: 0,
      afterExample: false,
      atMinute: 0,
    })),
    messages: [],
    pendingSync: true,
  };
}

export function afterHandingIn(draft: MockDraft): MockDraft {
  const next = { ...draft, handedIn: draft.handedIn + 1, place: 0, workedMs: 0 };
  return { ...next, timer: draft.timer && freshTimer(next) };
}
