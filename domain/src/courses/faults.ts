import type { Criterion } from '../assessments/brief';
import { hasRepeats } from '../core/lists';
import { sumFault } from '../questions/keyCheck';
import { rulesFor } from '../questions/kinds';
import type { Question } from '../questions/question';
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
    ...blocks.flatMap((block) => ('diagram' in block ? diagramFaults(block.diagram) : [])),
  );
}

export function briefFaults(brief: {
  rubric: Criterion[];
  steps?: { id: string; needsEvidence: boolean }[];
}): string[] {
  const { rubric, steps } = brief;
  return found(
    rubric.some(({ keyPoints }) => keyPoints.length === 0) && 'A criterion has no key points.',
    hasRepeats(rubric.map(({ id }) => id)) && 'Two criteria share an id.',
    hasRepeats((steps ?? []).map(({ id }) => id)) && 'Two steps share an id.',
    steps?.some(({ needsEvidence }) => needsEvidence) === false && 'No step asks for evidence.',
  );
}

export function questionFaults(question: Question): string[] {
  const rules = rulesFor(question);
  return found(
    sumFault(question),
    !!rules.needsScaffold?.(question) && !question.scaffold && 'A question about numbers needs a scaffold.',
    hasRepeats(question.hints) && 'Two hints are the same.',
    ...rules.faults(question),
    ...diagramFaults(question.diagram),
    ...diagramFaults(question.scaffold?.diagram),
  );
}
