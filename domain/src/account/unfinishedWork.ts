import { z } from 'zod';
import { writtenWorkSchema } from '../assessments/attempt';
import { quizDraftSchema } from '../assessments/quizDraft';
import { stagedDraftSchema } from '../assessments/scenarioDrafts';
import { countOf } from '../core/wording';
import { mockDraftSchema, openSectionOf } from '../exams/mockDraft';
import { isWritten, writingPaperSchema } from '../exams/writingPaper';
import { sessionLogSchema } from '../progress/sessionLog';
import { sessionSchema } from '../session/state';

const anyOf = (...lists: unknown[][]) =>
  lists.flat().some((entry) => typeof entry !== 'string' || entry.trim() !== '');

/** Each matches a draft only once the learner has put something into it. Opening a screen is not work. */
const KINDS: { names: [one: string, many: string]; begun: z.ZodType }[] = [
  {
    names: ['session', 'sessions'],
    begun: sessionSchema.refine(({ asked, finishedLessonIds, messages, past, step }) => {
      const notes = [...past, step].flatMap((one) => (one.kind === 'block' ? one.notes : []));
      return anyOf(asked, finishedLessonIds, messages, notes);
    }),
  },
  {
    names: ['quiz', 'quizzes'],
    begun: quizDraftSchema
      .pick({ responses: true })
      .refine(({ responses }) => anyOf(...Object.values(responses))),
  },
  {
    names: ['written assessment', 'written assessments'],
    begun: writtenWorkSchema
      .extend({ note: z.string() })
      .refine(({ texts, stepsDone, evidence, note }) => anyOf(texts, stepsDone, evidence, [note])),
  },
  {
    names: ['mock paper', 'mock papers'],
    begun: mockDraftSchema.refine((draft) =>
      openSectionOf(draft)?.questions.some(({ id }) =>
        anyOf(draft.given[id] ?? [], [draft.working[id] ?? '']),
      ),
    ),
  },
  {
    names: ['writing paper', 'writing papers'],
    begun: writingPaperSchema.refine(({ finished, tasks }) => !finished && tasks.some(isWritten)),
  },
  { names: ['scenario', 'scenarios'], begun: stagedDraftSchema.refine(({ answers }) => anyOf(answers)) },
  {
    names: ['skills check', 'skills checks'],
    begun: sessionLogSchema.pick({ startedAt: true, answers: true }).refine(({ answers }) => anyOf(answers)),
  },
];

/** What would be lost with these drafts, such as ["1 session", "2 quizzes"]. */
export function unfinishedWorkIn(drafts: unknown[]): string[] {
  return KINDS.flatMap(({ names, begun }) => {
    const count = drafts.filter((draft) => begun.safeParse(draft).success).length;
    return count > 0 ? countOf(count, ...names) : [];
  });
}
