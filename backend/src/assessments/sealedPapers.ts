import { randomUUID } from 'node:crypto';
import { drawSealedPaper, type Disclosure } from '@stepwell/domain/assessments/sealedPaper';
import {
  afterGiving,
  afterMarking,
  holdOn,
  noSights,
  papersGiven,
  sightsSchema,
  type Hold,
  type Sights,
} from '@stepwell/domain/assessments/sights';
import { formatVersion, idSchema } from '@stepwell/domain/core/fields';
import { courseIdentity } from '@stepwell/domain/courses/identity';
import { conceptSchema } from '@stepwell/domain/progress/state';
import type { Question } from '@stepwell/domain/questions/question';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { inAccountTransaction, parsed, parsedById, userRef } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { fingerprint } from '../core/fingerprint';
import { progressRefs } from '../progress/records';
import type { AttemptContext } from './attempts';
import { readIssuedBank } from './quizBanks';

const drawnSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  bankVersion: idSchema,
  questionIds: z.array(idSchema),
});
type Drawn = z.infer<typeof drawnSchema>;

/** The one paper that a person holds for a quiz, until they hand it in. Its owner can read it, so it has no keys. */
const paperSchema = drawnSchema.extend({
  v: formatVersion(1),
  /** An out-of-date paper may have been answered offline already. Handing in either spends both. */
  replaces: drawnSchema.optional(),
});
type Paper = z.infer<typeof paperSchema>;

export const paperAnswered = (held: Paper | null, id: string | null) =>
  [held, held?.replaces].find((paper) => paper?.id === id);

function refsOf(db: Firestore, { pathway, outline, assessment }: AttemptContext) {
  const user = userRef(db, pathway.userId);
  // Built-in courses share a concept's sealed questions. A generated course has its own.
  const keys = assessment.conceptIds.map((id) =>
    outline.builtIn ? id : fingerprint([courseIdentity(outline.id), id], 24),
  );
  return {
    paper: user.collection('sealedPapers').doc(fingerprint([...keys].sort(), 24)),
    sights: keys.map((key) => user.collection('sights').doc(key)),
  };
}

export const findPaper = async (db: Firestore, context: AttemptContext) =>
  parsed(paperSchema, await refsOf(db, context).paper.get());

export async function questionsOn(db: Firestore, { courseId, bankVersion, questionIds }: Drawn) {
  const bank = await readIssuedBank(db, courseId, bankVersion);
  return questionIds.flatMap((wanted) => bank?.questions.find(({ id }) => id === wanted) ?? []);
}

/** One person's history with one quiz's sealed questions, and the ways in which it changes. */
export async function openSealedRecord(db: Firestore, transaction: Transaction, context: AttemptContext) {
  const { conceptIds } = context.assessment;
  const refs = refsOf(db, context);
  const { concepts } = progressRefs(db, context.pathway.userId);
  const [paper, ...stored] = await transaction.getAll(
    refs.paper,
    ...refs.sights,
    ...conceptIds.map((id) => concepts.doc(id)),
  );
  const practice = parsedById(conceptSchema, stored.slice(conceptIds.length));
  const store = (sights: Sights[]) =>
    refs.sights.forEach((ref, place) => transaction.set(ref, { ...sights[place] }));
  return {
    paper: parsed(paperSchema, paper),
    sights: conceptIds.map((id, place) => parsed(sightsSchema, stored[place]) ?? noSights(id)),
    practice,
    give(given: Paper, sights: Sights[]) {
      transaction.set(refs.paper, given);
      store(sights);
    },
    takeIn(sights: Sights[], { verdict, reviseIds }: Disclosure, now: number) {
      transaction.delete(refs.paper);
      store(afterMarking(sights, { passed: verdict.status === 'passed', reviseIds }, practice, now));
    },
  };
}

/** The paper that they hold already, in whichever team they left it. A new one counts as a sight. */
export function givePaper(
  { db, now }: CorePorts,
  context: AttemptContext,
  bank: { version: string; questions: Question[] },
): Promise<{ paper: Paper } | { hold: Hold }> {
  return inAccountTransaction(db, context.pathway.userId, async (transaction) => {
    const record = await openSealedRecord(db, transaction, context);
    // A phone asks for a paper after a pass too, and that one must not set last year's questions at the renewal.
    const isOutOfDate =
      record.paper?.bankVersion !== bank.version && papersGiven(record.sights, now()).lately === 0;
    if (record.paper && !isOutOfDate) return { paper: record.paper };
    const hold = holdOn(record.sights, record.practice, now());
    if (hold) return { hold };

    const id = randomUUID();
    const asked = drawSealedPaper(bank.questions, record.sights, id);
    const questionIds = asked.map((question) => question.id);
    const paper: Paper = { v: 1, id, courseId: context.outline.id, bankVersion: bank.version, questionIds };
    if (record.paper) paper.replaces = drawnSchema.parse(record.paper);
    record.give(paper, afterGiving(record.sights, asked, now()));
    return { paper };
  });
}
