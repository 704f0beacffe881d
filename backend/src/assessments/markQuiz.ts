import {
  ATTEMPTS,
  attemptSchema,
  isWaiting,
  verdictOf,
  type Attempt,
} from '@stepwell/domain/assessments/attempt';
import { markQuiz } from '@stepwell/domain/assessments/callables';
import { drawQuiz } from '@stepwell/domain/assessments/draw';
import { markPaper } from '@stepwell/domain/assessments/markQuiz';
import { Failure } from '@stepwell/domain/core/failure';
import { asItStandsNow } from '@stepwell/domain/templates/draw';
import type { Firestore } from 'firebase-admin/firestore';
import { userRef } from '../core/documents';
import { endpoint, type CorePorts } from '../core/endpoint';
import { readSources } from '../courses/answeredQuestions';
import { readAttempt, readAttemptContext } from './attempts';
import { bankKeys, readIssuedBank } from './quizBanks';
import { settle } from './settle';

const MOST_WAITING = 20;
const NOT_THE_DRAW =
  'These are not the questions that Stepwell set for this attempt. Please take the quiz again.';
const REPEATED = 'You have already handed in these questions twice. Try again for a new set.';
const OUT_OF_TURN = 'An earlier attempt at this quiz has not arrived yet. Send that one first.';

async function mark(ports: CorePorts, attempt: Attempt): Promise<Attempt> {
  const { db } = ports;
  const { userId, number, answers, bankVersion } = attempt;
  const { pathway, outline, assessment } = await readAttemptContext(db, attempt);
  const bank = bankVersion === null ? null : await readIssuedBank(db, outline.id, bankVersion);
  const asked = drawQuiz(bank?.questions ?? [], userId, number);
  const isTheDraw =
    bank?.assessmentId === assessment.id &&
    // Sealed questions on a personal pathway would let someone try out keys where no manager sees it.
    (bank.sealed === (pathway.assignment !== null) || pathway.wasAssigned) &&
    asked.map(({ id }) => id).join() === answers.map(({ questionId }) => questionId).join();
  if (!isTheDraw)
    return settle(ports, attempt, () => verdictOf({ status: 'notCounted', problem: NOT_THE_DRAW }));

  // A concept may have moved to another module since these were drawn.
  const conceptIds = [...new Set(asked.map(({ conceptId }) => conceptId))];
  const sources = await readSources(db, outline.id, bankKeys({ conceptIds }, bank.sealed));
  const current = asked.flatMap((question) => asItStandsNow(question, sources) ?? []);
  const verdict = markPaper({ asked, answers, current, passMark: assessment.passMark, sealed: bank.sealed });
  // Without a limit, someone could keep to one paper and find its sealed keys by trial.
  const isSpent = bank.sealed && (await wasRepeated(db, attempt));
  return settle(ports, attempt, (nextNumber) => {
    if (number > nextNumber) throw new Failure('conflict', OUT_OF_TURN);
    if (number === nextNumber) return verdict;
    // Another device took this number first, so this counts as the next attempt.
    return isSpent ? verdictOf({ status: 'notCounted', problem: REPEATED }) : { ...verdict, drawnAs: number };
  });
}

function atSameQuiz(db: Firestore, { userId, pathwayId, assessmentId }: Attempt) {
  return userRef(db, userId)
    .collection(ATTEMPTS)
    .where('pathwayId', '==', pathwayId)
    .where('assessmentId', '==', assessmentId);
}

async function wasRepeated(db: Firestore, attempt: Attempt): Promise<boolean> {
  return !(await atSameQuiz(db, attempt).where('drawnAs', '==', attempt.number).limit(1).get()).empty;
}

/** Attempts that were sent before this one, but whose own call never arrived. */
async function waitingBefore(db: Firestore, attempt: Attempt) {
  const { docs } = await atSameQuiz(db, attempt).where('status', '==', 'submitted').limit(MOST_WAITING).get();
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
