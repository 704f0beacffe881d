import type { Diagram } from '../courses/diagram';
import type { Question } from '../questions/question';
import { showQuestion } from '../questions/shown';

/** A bar's size is often the answer. Only the proportions are kept, which is all that the drawing shows. */
function withoutSizes(diagram: Diagram): Diagram {
  if (diagram.kind !== 'barModel') return diagram;
  const largest = Math.max(...diagram.bars.flatMap(({ parts }) => parts.map(({ size }) => size)));
  const bars = diagram.bars.map((bar) => ({
    ...bar,
    parts: bar.parts.map((part) => ({ ...part, size: Number((part.size / largest).toPrecision(2)) })),
  }));
  return { ...diagram, bars };
}

/** A question with nothing in it that gives its key. Whoever knows `secret` can undo the shuffle. */
export function sealQuestion(question: Question, secret: string) {
  const { diagram, scaffold, ...shown } = showQuestion(question, secret);
  return {
    ...shown,
    difficulty: question.difficulty,
    ...(diagram && { diagram: withoutSizes(diagram) }),
    ...(scaffold && { scaffold: { ...scaffold, diagram: withoutSizes(scaffold.diagram) } }),
  };
}
