import { seededRandom, shuffled } from '@stepwell/domain/core/random';
import { optionNamedBy } from '@stepwell/domain/questions/keyCheck';
import type { Question } from '@stepwell/domain/questions/question';
import { isRight, rightResponse } from '@stepwell/domain/questions/score';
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
    const choices = choicesOf(question);
    return isRight(
      question,
      answer.map((given) => optionNamedBy(given, choices) ?? given),
    );
  });
}

function withoutKey(question: Question) {
  const { type, prompt, diagram } = question;
  if (type === 'number') return { type, prompt, diagram, unit: question.unit };
  const left = type === 'match' ? question.pairs.map((pair) => pair.left) : undefined;
  return { type, prompt, diagram, left, choices: choicesOf(question) };
}

function choicesOf(question: Question): string[] {
  if (question.type === 'number') return [];
  const choices = 'options' in question ? question.options.map(({ text }) => text) : rightResponse(question);
  return shuffled(choices, seededRandom(question.id));
}
