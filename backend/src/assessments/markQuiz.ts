import { attemptSchema, isWaiting, verdictOf, type Attempt } from '@stepwell/domain/assessments/attempt';
import { markQuiz } from '@stepwell/domain/assessments/callables';
import { drawQuiz } from '@stepwell/domain/assessments/draw';
import { markPaper } from '@stepwell/domain/assessments/markQuiz';
import { Failure } from '@stepwell/domain/core/failure';
import { asItStandsNow } from '@stepwell/domain/templates/draw';
import type { Firestore } from 'firebase-admin/firestore';
import { endpoint, type CorePorts } from '../core/endpoint';
import { readSources } from '../courses/answeredQuestions';
import { attemptsAt, readAttempt, readAttemptContext, type AttemptContext } from './attempts';
import { settleSealed, SPENT } from './markSealed';
import { bankKeys, readIssuedBank } from './quizBanks';
import { findPaper, paperAnswered, questionsOn } from './sealedPapers';
import { settle } from './settle';

const MOST_WAITING = 20;
const NOT_THE_DRAW =
  'These are not the questions that Stepwell set for this attempt. Please take the quiz again.';
const OUT_OF_TURN = 'An earlier attempt at this quiz has not arrived yet. Send that one first.';

/** The questions that Stepwell set: a sealed paper, or the phone's draw from a bank that it was given whole. */
async function questionsSet(
  db: Firestore,
  { userId, number, bankVersion }: Attempt,
  context: AttemptContext,
) {
  const { pathway, outline, assessment } = context;
  const maySeal = pathway.assignment !== null || pathway.wasAssigned;
  const paper = maySeal && paperAnswered(await findPaper(db, context), bankVersion);
  if (paper) return { asked: await questionsOn(db, paper), sealed: true, fromWholeBank: false };
  const bank = bankVersion === null ? null : await readIssuedBank(db, outline.id, bankVersion);
  if (bank?.assessmentId !== assessment.id || bank.byPaper) return null;
  const isAllowed = bank.sealed ? maySeal : pathway.assignment === null;
  return {
    asked: isAllowed ? drawQuiz(bank.questions, userId, number) : [],
    sealed: bank.sealed,
    fromWholeBank: true,
  };
}

async function mark(ports: CorePorts, attempt: Attempt): Promise<Attempt> {
  const { db } = ports;
  const { number, answers } = attempt;
  const context = await readAttemptContext(db, attempt);
  const { pathway, outline, assessment } = context;
  const notCounted = (problem: string) =>
    settle(ports, attempt, () => ({ verdict: verdictOf({ status: 'notCounted', problem }) }));
  const set = await questionsSet(db, attempt, context);
  if (!set) return notCounted(pathway.assignment ? SPENT : NOT_THE_DRAW);
  const { asked, sealed } = set;
  if (
    asked.length === 0 ||
    asked.map(({ id }) => id).join() !== answers.map(({ questionId }) => questionId).join()
  )
    return notCounted(NOT_THE_DRAW);

  // A concept may have moved to another module since these were drawn.
  const conceptIds = [...new Set(asked.map(({ conceptId }) => conceptId))];
  const sources = await readSources(db, outline.id, bankKeys({ conceptIds }, sealed));
  const current = asked.flatMap((question) => asItStandsNow(question, sources) ?? []);
  const verdict = markPaper({ asked, answers, current, passMark: assessment.passMark, sealed });
  if (sealed) return settleSealed(ports, attempt, context, { ...set, verdict });
  return settle(ports, attempt, (nextNumber) => {
    if (number > nextNumber) throw new Failure('conflict', OUT_OF_TURN);
    // If another device took this number first, this counts as the next attempt.
    return { verdict: number === nextNumber ? verdict : { ...verdict, drawnAs: number } };
  });
}

/** Attempts that were sent before this one, but whose own call never arrived. */
async function waitingBefore(db: Firestore, attempt: Attempt) {
  const { docs } = await attemptsAt(db, attempt).where('status', '==', 'submitted').limit(MOST_WAITING).get();
  return docs
    .flatMap((snapshot) => attemptSchema.safeParse(snapshot.data()).data ?? [])
    .filter((other) => other.number < attempt.number)
    .sort((a, b) => a.number - b.number);
}

export const makeMarkQuiz = (ports: CorePorts) =>
  endpoint(markQuiz, async ({ uid }, { attemptId }) => {
    let attempt = await readAttempt(ports.db, uid, attemptId);
    if (attempt.type !== 'quiz') throw new Failure('invalid', 'That attempt is not a quiz.');
    if (isWaiting(attempt)) {
      for (const earlier of await waitingBefore(ports.db, attempt)) await mark(ports, earlier);
      attempt = await mark(ports, attempt);
    }
    return { status: attempt.status, score: attempt.score };
  });
