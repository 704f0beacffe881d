import { Failure } from '@stepwell/domain/core/failure';
import { chunked } from '@stepwell/domain/core/lists';
import { promptOf, type Askable } from '@stepwell/domain/templates/template';
import { writeQuestionsPrompt } from '@stepwell/prompts/writeQuestions';
import { z } from 'zod';
import { askForJson } from '../../model/askForJson';
import type { Model } from '../../model/model';
import type { QuestionsJob, QuestionSlot } from '../author';
import { questionDraftSchema, readQuestion } from './questionDraft';
import { shapeOf } from './replies';
import { confirmedBySecondSolve } from './secondSolve';
import { readTemplate, samplesOf } from './templateDraft';

/** As many as fit comfortably in one reply. */
const BATCH_SIZE = 9;
const LEAST_SHARE_FILLED = 0.75;
const TOO_FEW =
  'Too many of the AI’s questions failed our checks, so we have not used them. Please try again.';

/** Each question is parsed alone, so that one bad question does not cost the rest. */
const replySchema = z.object({ questions: z.array(z.looseObject({ slot: z.number() })).min(1) });

interface Place {
  slot: QuestionSlot;
  question: Askable | null;
  /** Why the last try at this slot was thrown away. */
  lastProblem?: string;
}

/** Every question returned has passed the checks in code and a second solve. A failed one is asked for once more. */
export async function writeCheckedQuestions(model: Model, job: QuestionsJob): Promise<Askable[]> {
  const places = job.slots.map((slot): Place => ({ slot, question: null }));
  const accepted = () => places.flatMap(({ question }) => question ?? []);
  const asked = () => [...job.avoid, ...accepted().map(promptOf)];

  async function fill(batch: Place[]) {
    const drafts = await draft(model, { ...job, avoid: asked() }, batch);
    const tries = [...drafts].map(([place, question]) => ({ place, question, samples: samplesOf(question) }));
    const confirmed = await confirmedBySecondSolve(
      model,
      job.course,
      tries.flatMap(({ samples }) => samples),
    );
    for (const { place, question, samples } of tries) {
      if (!samples.every((sample) => confirmed.includes(sample)))
        place.lastProblem = 'A second reader did not reach its key.';
      else if (asked().includes(promptOf(question))) place.lastProblem = 'It repeated another question.';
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

async function draft(model: Model, job: QuestionsJob, batch: Place[]): Promise<Map<Place, Askable>> {
  const skills = job.skills.filter(({ id }) => batch.some(({ slot }) => slot.conceptId === id));
  const wanted = batch.map(({ slot, lastProblem }, index) => ({
    slot: index + 1,
    skill: skills.find(({ id }) => id === slot.conceptId)?.name,
    lesson: slot.lesson?.title,
    difficulty: slot.difficulty,
    lastProblem,
  }));
  const shape = shapeOf(questionDraftSchema, [
    'steps',
    'table',
    'numberLine',
    'fraction',
    'barModel',
    'chart',
    'shape',
  ]);
  const prompt = writeQuestionsPrompt({ ...job, skills, wanted, shape });
  const { questions } = await askForJson(model, prompt, replySchema);

  const drafts = new Map<Place, Askable>();
  for (const [index, place] of batch.entries()) {
    const written = questions.find(({ slot }) => slot === index + 1);
    const reading = written ? read(written, place.slot, job) : { problem: 'It was left out.' };
    if ('value' in reading) drafts.set(place, reading.value);
    else place.lastProblem = reading.problem;
  }
  return drafts;
}

function read(
  { slot: _number, ...written }: { slot: number },
  slot: QuestionSlot,
  { purpose }: QuestionsJob,
) {
  if (!('let' in written || 'rows' in written)) return readQuestion(written, slot);
  return purpose === 'bank'
    ? readTemplate(written, slot)
    : { problem: 'Write a question here, not a template.' };
}

function isEnough(questions: Askable[], slots: QuestionSlot[]): boolean {
  const hasEachDifficulty = slots.every((slot) =>
    questions.some(({ difficulty }) => difficulty === slot.difficulty),
  );
  return hasEachDifficulty && questions.length >= LEAST_SHARE_FILLED * slots.length;
}
