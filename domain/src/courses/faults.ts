import { unsafeInstructionIn } from '../assessments/safeTask';
import { hasRepeats } from '../core/lists';
import { isComplete } from '../questions/complete';
import { sumFault } from '../questions/keyCheck';
import { rulesFor } from '../questions/kinds';
import { responseSchema, type Question } from '../questions/question';
import { isRight, rightResponse } from '../questions/score';
import { diagramFaults } from '../diagrams/diagram';
import type { Block } from './lesson';

/** Keeps the descriptions of the checks that failed. */
const found = (...faults: (string | false | null)[]) => faults.filter((fault) => typeof fault === 'string');

export function lessonFaults(blocks: readonly Block[]): string[] {
  const lacks = (type: Block['type']) => !blocks.some((block) => block.type === type);
  return found(
    lacks('explanation') && 'The lesson has no explanation block.',
    lacks('example') && 'The lesson has no example block.',
    lacks('question') && 'The lesson has no question block.',
    blocks.at(-1)?.type !== 'recap' && 'The lesson does not end with a recap block.',
    unsafeFault(blocks.flatMap((block) => (block.type === 'task' ? block.instruction : []))),
    ...blocks.flatMap((block) => ('diagram' in block ? diagramFaults(block.diagram) : [])),
  );
}

export function unsafeFault(instructions: string[]) {
  const unsafe = unsafeInstructionIn(instructions);
  return !!unsafe && `"${unsafe}" is dangerous or regulated work. Have the learner plan it instead.`;
}

export function questionFaults(question: Question): string[] {
  return found(
    sumFault(question),
    !!rulesFor(question).needsScaffold?.(question) &&
      !question.scaffold &&
      'A question about numbers needs a scaffold.',
    hasRepeats(question.hints) && 'Two hints are the same.',
    ...answerFaults(question),
    ...diagramFaults(question.diagram),
    ...diagramFaults(question.scaffold?.diagram),
  );
}

function answerFaults(question: Question): string[] {
  const faults = found(...rulesFor(question).faults(question));
  if (faults.length > 0) return faults;
  const key = rightResponse(question);
  return found(
    !responseSchema.safeParse(key).success && 'The answer is too long to store.',
    !(isComplete(question, key) && isRight(question, key)) &&
      'The answer is not in the form that is asked for.',
  );
}
