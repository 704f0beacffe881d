import { sealDiagram } from '../diagrams/diagram';
import type { Question } from '../questions/question';
import { showQuestion } from '../questions/shown';

/** A question with nothing in it that gives its key. Whoever knows `secret` can undo the shuffle. */
export function sealQuestion(question: Question, secret: string) {
  const { diagram, scaffold, ...shown } = showQuestion(question, secret);
  return {
    ...shown,
    difficulty: question.difficulty,
    ...(diagram && { diagram: sealDiagram(diagram) }),
    ...(scaffold && { scaffold: { ...scaffold, diagram: sealDiagram(scaffold.diagram) } }),
  };
}
