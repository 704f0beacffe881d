import type { Criterion } from '../assessments/brief';
import { sumFault } from '../questions/keyCheck';
import type { Question } from '../questions/question';
import { isNear } from '../questions/score';
import { diagramFaults } from '../diagrams/diagram';
import type { Block } from './lesson';

const QUANTITY = /^[-−]?£?\d[\d,./: ]*\s?[\p{L}%°²³/]*$/u;

/** Keeps the descriptions of the checks that failed. */
const found = (...faults: (string | false | null)[]) => faults.filter((fault) => typeof fault === 'string');
const hasRepeats = (texts: string[]) => new Set(texts).size < texts.length;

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
  return found(
    sumFault(question),
    needsScaffold(question) && !question.scaffold && 'A question about numbers needs a scaffold.',
    hasRepeats(question.hints) && 'Two hints are the same.',
    answerFault(question),
    ...diagramFaults(question.diagram),
    ...diagramFaults(question.scaffold?.diagram),
  );
}

function needsScaffold(question: Question): boolean {
  if (question.type === 'number') return true;
  return 'options' in question && question.options.every(({ text }) => QUANTITY.test(text));
}

function answerFault(question: Question): string | false {
  switch (question.type) {
    case 'number': {
      const { mistakes, answer, tolerance } = question;
      return (
        mistakes.some(({ value }) => isNear(value, answer, tolerance)) && 'A listed mistake counts as right.'
      );
    }
    case 'order':
      return hasRepeats(question.items) && 'Two items are the same.';
    case 'match': {
      const sides = [question.pairs.map(({ left }) => left), question.pairs.map(({ right }) => right)];
      return sides.some(hasRepeats) && 'Two items on one side are the same.';
    }
    default:
      return (
        question.options.some(({ text }) => /\b(all|none|both) of the above\b/i.test(text)) &&
        'An option refers to the others by place, but options are shuffled.'
      );
  }
}
