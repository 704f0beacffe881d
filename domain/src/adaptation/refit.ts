import { z } from 'zod';
import { countSchema } from '../core/fields';
import { groupBy } from '../core/lists';
import { sum } from '../core/numbers';
import {
  beliefAfter,
  DAY_ONE_BELIEF,
  offsetBeliefSchema,
  weightsOf,
  type Belief,
  type FeatureBelief,
} from './fit';
import type { Weights } from './predictor';
import type { PastAnswer } from './replay';

/** However much a learner answers, they count for no more than this many answers in a refit. */
const MOST_ANSWERS_WORTH = 200;
/** Each try at a question counts for this share of the try before, and all of them for one answer at most. */
const REPEAT_WORTH = 0.25;
/** A figure is shared only when this many learners are behind it, so it tells nothing of any one of them. */
const FEWEST_LEARNERS = 5;
/** More than any course has. It stops withdrawn questions from piling up. */
const MOST_ENTRIES = 5000;

const entriesSchema = z.record(z.string(), offsetBeliefSchema.extend({ learners: countSchema }));
type Entries = z.infer<typeof entriesSchema>;

/** What every refit so far has learned about one course. It stays on the server. */
export const ledgerSchema = z.object({
  learners: countSchema,
  concepts: entriesSchema,
  questions: entriesSchema,
});
type Ledger = z.infer<typeof ledgerSchema>;

const NO_LEDGER: Ledger = { learners: 0, concepts: {}, questions: {} };

interface Learned {
  features: FeatureBelief;
  /** By course id. */
  ledgers: Map<string, Ledger>;
}

export interface CourseAnswer extends PastAnswer {
  courseId: string;
  /** An earlier refit has counted it, so it only shows where the learner stood. */
  wasCounted?: boolean;
}

// Two courses can give one id to different things.
const inCourse = (courseId: string, id: string) => `${courseId}/${id}`;

/** Adds some learners' answers to what was learned before. Each history is one learner's, oldest first. */
export function refit(
  histories: readonly CourseAnswer[][],
  { features = DAY_ONE_BELIEF.features, ledgers = new Map() }: Partial<Learned> = {},
): Learned {
  const known = (kind: 'concepts' | 'questions') =>
    Object.fromEntries(
      [...ledgers].flatMap(([courseId, ledger]) =>
        Object.entries(ledger[kind]).map(([id, entry]) => [inCourse(courseId, id), entry]),
      ),
    );
  const belief = beliefAfter(
    { features, concepts: known('concepts'), questions: known('questions') },
    histories.flatMap(weighted),
  );
  const changed = [...groupBy(histories.flat(), ({ courseId }) => courseId)].map(
    ([courseId, answers]) =>
      [courseId, ledgerAfter(ledgers.get(courseId) ?? NO_LEDGER, courseId, answers, belief)] as const,
  );
  return { features: belief.features, ledgers: new Map([...ledgers, ...changed]) };
}

/** The weights that phones may read, for each course that has enough learners. */
export function publishable({ features, ledgers }: Learned): Map<string, Weights> {
  const isWide = ([, { learners }]: [string, { learners: number }]) => learners >= FEWEST_LEARNERS;
  const wide = (entries: Entries) => Object.fromEntries(Object.entries(entries).filter(isWide));
  return new Map(
    [...ledgers]
      .filter(isWide)
      .map(([courseId, { concepts, questions }]) => [
        courseId,
        weightsOf({ features, concepts: wide(concepts), questions: wide(questions) }),
      ]),
  );
}

function weighted(history: CourseAnswer[]) {
  const tries = new Map<string, number>();
  const answers = history.map((answer) => {
    const questionId = inCourse(answer.courseId, answer.questionId);
    const before = tries.get(questionId) ?? 0;
    tries.set(questionId, before + 1);
    const weight = answer.wasCounted ? 0 : (1 - REPEAT_WORTH) * REPEAT_WORTH ** before;
    return { ...answer, questionId, conceptId: inCourse(answer.courseId, answer.conceptId), weight };
  });
  const share = Math.min(1, MOST_ANSWERS_WORTH / sum(answers.map(({ weight }) => weight)));
  for (const answer of answers) answer.weight *= share;
  return answers;
}

/** The learners behind these answers whom no earlier refit has counted. */
function newLearnersIn(answers: CourseAnswer[]): number {
  const countOf = (some: CourseAnswer[]) => new Set(some.map(({ learnerId }) => learnerId)).size;
  return countOf(answers) - countOf(answers.filter(({ wasCounted }) => wasCounted));
}

function ledgerAfter(ledger: Ledger, courseId: string, answers: CourseAnswer[], belief: Belief): Ledger {
  function entriesAfter(kind: 'concepts' | 'questions', field: 'conceptId' | 'questionId'): Entries {
    const groups = groupBy(answers, (answer) => answer[field]);
    const answered = [...groups].flatMap(([id, group]) => {
      const fitted = belief[kind][inCourse(courseId, id)];
      const learners = (ledger[kind][id]?.learners ?? 0) + newLearnersIn(group);
      return fitted ? [[id, { ...fitted, learners }] as const] : [];
    });
    const others = Object.entries(ledger[kind]).filter(([id]) => !groups.has(id));
    return Object.fromEntries([...others, ...answered].slice(-MOST_ENTRIES));
  }
  return {
    learners: ledger.learners + newLearnersIn(answers),
    concepts: entriesAfter('concepts', 'conceptId'),
    questions: entriesAfter('questions', 'questionId'),
  };
}
