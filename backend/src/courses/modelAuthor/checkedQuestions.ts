import { Failure } from '@stepwell/domain/core/failure';
import { chunked } from '@stepwell/domain/core/lists';
import type { Question } from '@stepwell/domain/questions/question';
import { writeQuestionsPrompt } from '@stepwell/prompts/writeQuestions';
import { z } from 'zod';
import { askForJson } from '../../model/askForJson';
import type { Model } from '../../model/model';
import type { QuestionsJob, QuestionSlot } from '../author';
import { questionDraftSchema, readQuestion } from './questionDraft';
import { shapeOf } from './replies';
import { confirmedBySecondSolve } from './secondSolve';

/** As many as fit comfortably in one reply. */
const BATCH_SIZE = 9;
const LEAST_SHARE_FILLED = 0.75;
const TOO_FEW =
  'Too many of the AI’s questions failed our checks, so we have not used them. Please try again.';

/** Each question is parsed alone, so that one bad question does not cost the rest. */
const replySchema = z.object({ questions: z.array(z.looseObject({ slot: z.number() })).min(1) });

interface Place {
  slot: QuestionSlot;
  question: Question | null;
  /** Why the last try at this slot was thrown away. */
  lastProblem?: string;
}

/** Every question returned has passed the checks in code and a second solve. A failed one is asked for once more. */
export async function writeCheckedQuestions(model: Model, job: QuestionsJob): Promise<Question[]> {
  const places = job.slots.map((slot): Place => ({ slot, question: null }));
  const accepted = () => places.flatMap(({ question }) => question ?? []);
  const asked = () => [...job.avoid, ...accepted().map(({ prompt }) => prompt)];

  async function fill(batch: Place[]) {
    const drafts = await draft(model, { ...job, avoid: asked() }, batch);
    const confirmed = await confirmedBySecondSolve(model, job.course, [...drafts.values()]);
    for (const [place, question] of drafts) {
      if (!confirmed.includes(question)) place.lastProblem = 'A second reader did not reach its key.';
      else if (asked().includes(question.prompt)) place.lastProblem = 'It repeated another question.';
      else place.question = question;
    }
  }

  const gaps = () => places.filter(({ question }) => !question);
  const fillGaps = () => chunked(gaps(), BATCH_SIZE).map(fill);
  await Promise.all(fillGaps());
  // An outage now must not cost a set that is already good enough.
  await Promise.allSettled(fillGaps());
  if (!isEnough(accepted(), job.slots)) throw new Failure('unavailable', TOO_FEW);
  return accepted();
}

async function draft(model: Model, job: QuestionsJob, batch: Place[]): Promise<Map<Place, Question>> {
  const skills = job.skills.filter(({ id }) => batch.some(({ slot }) => slot.conceptId === id));
  const wanted = batch.map(({ slot, lastProblem }, index) => ({
    slot: index + 1,
    skill: skills.find(({ id }) => id === slot.conceptId)?.name,
    lesson: slot.lesson?.title,
    difficulty: slot.difficulty,
    lastProblem,
  }));
  const prompt = writeQuestionsPrompt({ ...job, skills, wanted, shape: shapeOf(questionDraftSchema) });
  const { questions } = await askForJson(model, prompt, replySchema);

  const drafts = new Map<Place, Question>();
  for (const [index, place] of batch.entries()) {
    const written = questions.find(({ slot }) => slot === index + 1);
    const reading = written ? readQuestion(written, place.slot) : { problem: 'It was left out.' };
    if ('value' in reading) drafts.set(place, reading.value);
    else place.lastProblem = reading.problem;
  }
  return drafts;
}

function isEnough(questions: Question[], slots: QuestionSlot[]): boolean {
  const hasEachDifficulty = slots.every((slot) =>
    questions.some(({ difficulty }) => difficulty === slot.difficulty),
  );
  return hasEachDifficulty && questions.length >= LEAST_SHARE_FILLED * slots.length;
}
