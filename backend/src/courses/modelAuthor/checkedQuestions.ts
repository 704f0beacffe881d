import { promptOf, type Askable } from '@stepwell/domain/templates/template';
import { materialOf } from '@stepwell/prompts/courseStyle';
import { formatsForQuestions } from '@stepwell/prompts/suitedFormats';
import { writeQuestionsPrompt } from '@stepwell/prompts/writeQuestions';
import { z } from 'zod';
import { askForJson } from '../../model/askForJson';
import type { Model } from '../../model/model';
import { stringsIn, type Reading } from '../../model/readJson';
import { REPEAT, type QuestionsJob, type QuestionSlot } from '../author';
import { questionDraftSchema, readQuestion } from './questionDraft';
import { confirmedBySecondSolve } from './secondSolve';
import { shapeOf } from './shapeOf';
import { readTemplate, samplesOf } from './templateDraft';

/** Each question is parsed alone, so that one bad question does not cost the rest. */
const replySchema = z.object({ questions: z.array(z.looseObject({ slot: z.number() })).min(1) });

/** For each slot, a question that has passed the checks in code and a second solve, or why there is none. */
export async function writeCheckedQuestions(model: Model, job: QuestionsJob): Promise<Reading<Askable>[]> {
  const drafts = (await draft(model, job)).map((reading) => ({
    reading,
    samples: 'value' in reading ? samplesOf(reading.value) : [],
  }));
  const paper = drafts.flatMap(({ samples }) => samples);
  const confirmed = await confirmedBySecondSolve(model, job.course, paper);
  return drafts.map(({ reading, samples }) => {
    if (!samples.every((sample) => confirmed.includes(sample)))
      return { problem: 'A second reader did not reach its key.' };
    const isRepeat = 'value' in reading && job.avoid.includes(promptOf(reading.value));
    return isRepeat ? REPEAT : reading;
  });
}

async function draft(model: Model, job: QuestionsJob): Promise<Reading<Askable>[]> {
  const { slots } = job;
  const titles = slots.flatMap(({ lesson }) => lesson?.title ?? []);
  const material = job.skills
    .filter(({ id }) => slots.some(({ conceptId }) => conceptId === id))
    .map((skill) => materialOf(skill, titles));
  const wanted = slots.map(({ difficulty, lastProblem }, index) => ({
    slot: index + 1,
    difficulty,
    lastProblem,
  }));
  const formats = formatsForQuestions(stringsIn(material).join('\n'));
  const shape = shapeOf(questionDraftSchema, formats.diagrams);
  const prompt = writeQuestionsPrompt({ ...job, material, wanted, formats, shape });
  const { questions } = await askForJson(model, prompt, replySchema);

  return slots.map((slot, index) => {
    const written = questions.find((question) => question.slot === index + 1);
    return written ? read(written, slot, job) : { problem: 'It was left out.' };
  });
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
