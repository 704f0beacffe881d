import { optionNamedBy } from '@stepwell/domain/questions/keyCheck';
import type { Question } from '@stepwell/domain/questions/question';
import { isRight } from '@stepwell/domain/questions/score';
import { showQuestion } from '@stepwell/domain/questions/shown';
import { solveQuestionsPrompt } from '@stepwell/prompts/solveQuestions';
import { z } from 'zod';
import { askForJson } from '../../model/askForJson';
import type { Model } from '../../model/model';
import type { QuestionsJob } from '../author';
import { oneOrSeveral } from './questionDraft';

const solutionsSchema = z.object({
  solutions: z.array(z.object({ number: z.number(), answer: oneOrSeveral })),
});

/** The questions whose key the model reaches again in a new conversation that shows it only the question. */
export async function confirmedBySecondSolve(
  model: Model,
  course: QuestionsJob['course'],
  questions: Question[],
): Promise<Question[]> {
  if (questions.length === 0) return [];
  const paper = questions.map((question, place) => ({ number: place + 1, ...withoutKey(question) }));
  const { solutions } = await askForJson(model, solveQuestionsPrompt({ course, paper }), solutionsSchema);

  return questions.filter((question, place) => {
    const answer = solutions.find(({ number }) => number === place + 1)?.answer ?? [];
    const { choices } = showQuestion(question, '');
    return isRight(
      question,
      answer.map((given) => optionNamedBy(given, choices) ?? given),
    );
  });
}

function withoutKey(question: Question) {
  const { type, prompt, diagram, unit, lefts, choices } = showQuestion(question, '');
  return {
    type,
    prompt,
    diagram,
    ...(unit && { unit }),
    ...(lefts.length > 0 && { left: lefts }),
    ...(choices.length > 0 && { choices }),
  };
}
