import { Failure } from '@stepwell/domain/core/failure';
import { chunked, groupBy } from '@stepwell/domain/core/lists';
import { conceptsOf } from '@stepwell/domain/courses/outline';
import { isTemplate, promptOf, type Askable } from '@stepwell/domain/templates/template';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { Reading } from '../../model/readJson';
import { QUESTIONS_A_BATCH, REPEAT, type QuestionsJob, type QuestionSlot } from '../author';
import { notesOn, taughtIn } from '../grounding';
import { emptySlots, isEnough, slotName } from '../questionSlots';
import { isUsable, partRef, questionsStoredIn } from '../store';
import { withdrawnFrom } from '../withdrawal';
import { jobRef, type WritingJob } from './job';
import { signed, type Outcome, type Turn } from './turn';

const MOST_TRIES = 2;

type Purpose = QuestionsJob['purpose'];
type Misses = WritingJob['misses'];

/** Thrown through the allowance, so that the payer is not charged for a batch that gave them nothing. */
class NonePassed extends Error {}

const setRef = ({ db, job }: Turn) => partRef(db, job.courseId, job.key);

const wordingsIn = (stored: DocumentSnapshot) =>
  [...questionsStoredIn(stored), ...withdrawnFrom(stored)].map(promptOf);

/** Writes one round of batches. Each is stored as it passes, so a later failure costs none of them. */
export async function writeQuestions(turn: Turn, purpose: Purpose, slots: QuestionSlot[]): Promise<Outcome> {
  const { db, outline, job } = turn;
  const bankKey = { kind: 'bank' as const, id: job.key.id };
  const bank = purpose === 'sealed' ? [await partRef(db, outline.id, bankKey).get()] : [];
  // Sealed questions must differ from the open ones.
  if (!bank.every(isUsable)) return { needs: bankKey };

  const misses = { ...job.misses };
  const triedFewer = (times: number, questions: Askable[]) =>
    emptySlots(slots, questions).filter((slot) => (misses[slotName(slot)]?.tries ?? 0) < times);
  const before = await setRef(turn).get();
  const { skills, unknown } = await materialFor(turn, purpose, slots);
  const gaps = triedFewer(MOST_TRIES, questionsStoredIn(before));
  const ready = gaps.filter(({ lesson }) => !unknown.some(({ id }) => id === lesson?.id));
  if (unknown[0] && gaps.length > 0 && ready.length === 0)
    return { needs: { kind: 'lesson', id: unknown[0].id } };

  const avoid = [...bank, before].flatMap(wordingsIn);
  const wanted = ready.map((slot) => ({ ...slot, lastProblem: misses[slotName(slot)]?.problem }));
  const results = await Promise.allSettled(
    [...groupBy(wanted, ({ lesson, conceptId }) => lesson?.id ?? conceptId).values()]
      .flatMap((alike) => chunked(alike, QUESTIONS_A_BATCH))
      .slice(0, turn.width)
      .map((batch) => writeBatch(turn, { course: outline, purpose, skills, avoid, slots: batch }, misses)),
  );

  const kept = questionsStoredIn(await setRef(turn).get());
  const failed = results.find((result) => result.status === 'rejected');
  // A failure during second tries must not hold back a set that is already good enough.
  const isOver = triedFewer(failed ? 1 : MOST_TRIES, kept).length === 0;
  if (isOver && isEnough(kept, slots)) {
    const whole = { unfinished: FieldValue.delete(), withdrawn: FieldValue.delete() };
    await turn.commit((transaction) => transaction.update(setRef(turn), whole));
    return 'whole';
  }
  if (failed) throw failed.reason;
  if (isOver) throw new Failure('unavailable', 'Too many of the AI’s questions failed our checks.');
  return 'more';
}

async function materialFor({ db, outline }: Turn, purpose: Purpose, slots: QuestionSlot[]) {
  const concepts = conceptsOf(outline).filter(({ id }) => slots.some(({ conceptId }) => conceptId === id));
  // Placement asks what a learner knew before the course, so it does not wait for lessons.
  if (purpose === 'placement') return { skills: await notesOn(db, concepts), unknown: [] };
  const taught = await Promise.all(concepts.map((concept) => taughtIn(db, outline.id, concept)));
  return { skills: taught.map(({ skill }) => skill), unknown: taught.flatMap(({ unknown }) => unknown) };
}

/** Adds to `misses` each question that fails. */
async function writeBatch(turn: Turn, batch: QuestionsJob, misses: Misses): Promise<void> {
  try {
    await turn.paid(async () => {
      const readings = await turn.author.writeQuestions(batch);
      await keep(turn, batch, readings, misses);
      if (!readings.some((reading) => 'value' in reading)) throw new NonePassed();
    });
  } catch (error) {
    if (!(error instanceof NonePassed)) throw error;
  }
}

function keep(turn: Turn, { purpose, slots }: QuestionsJob, readings: Reading<Askable>[], misses: Misses) {
  const { db, job } = turn;
  return turn.commit(async (transaction) => {
    const stored = await transaction.get(setRef(turn));
    const all = questionsStoredIn(stored);
    for (const [place, slot] of slots.entries()) {
      const written = readings[place];
      if (!written) continue;
      // Batches that are written side by side do not see each other's questions.
      const isRepeat = 'value' in written && all.map(promptOf).includes(promptOf(written.value));
      const reading = isRepeat ? REPEAT : written;
      const tries = (job.misses[slotName(slot)]?.tries ?? 0) + 1;
      if ('value' in reading) all.push(reading.value);
      else misses[slotName(slot)] = { tries, problem: reading.problem };
    }
    const templates = all.filter(isTemplate);
    const questions = all.filter((each) => !isTemplate(each));
    const part = signed(turn, { kind: purpose, questions, ...(templates.length > 0 && { templates }) });
    transaction.set(stored.ref, { ...part, ...(!stored.exists && { unfinished: true }) }, { merge: true });
    transaction.update(jobRef(db, job.courseId, job.key), { misses });
  });
}
