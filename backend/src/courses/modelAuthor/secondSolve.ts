import { describeDiagram } from '@stepwell/domain/diagrams/diagram';
import { optionNamedBy } from '@stepwell/domain/questions/keyCheck';
import { rulesFor } from '@stepwell/domain/questions/kinds';
import type { Question, Response } from '@stepwell/domain/questions/question';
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
    const shown = showQuestion(question, '');
    const asGiven = answer.map((given) => optionNamedBy(given, shown.choices) ?? given);
    // A type that is answered by touch has a response in a form of its own, but can also take words.
    const asHeard = asGiven.reduce<Response>(
      (soFar, phrase) => rulesFor(shown).hear(shown, phrase, soFar)?.response ?? [],
      [],
    );
    return isRight(question, asGiven) || (!('options' in question) && isRight(question, asHeard));
  });
}

function withoutKey(question: Question) {
  const shown = showQuestion(question, '');
  const { type, prompt, diagram, unit, lefts, choices } = shown;
  const shows = lefts.length > 0 ? [] : (rulesFor(shown).spoken?.(shown) ?? []);
  return {
    type,
    prompt,
    // A diagram's own fields can hold a size that is not written on it.
    diagram: diagram && describeDiagram(diagram),
    ...(shows.length > 0 && { shows }),
    ...(unit && { unit }),
    ...(lefts.length > 0 && { left: lefts }),
    ...(choices.length > 0 && { choices }),
  };
}
