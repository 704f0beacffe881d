import { hasRepeats } from '../core/lists';
import { unsafeFault } from '../courses/faults';
import { diagramFaults } from '../diagrams/diagram';
import { asksForEvidence, goodAnswerOf, type Brief, type BriefOf } from './brief';
import { wordCountOf } from './completeness';
import { judgesAccuracy, mistakesOf, pointsOf, type Criterion } from './rubric';
import { stageFaults } from './stageFaults';

function rubricFaults(rubric: Criterion[]) {
  const points = rubric.flatMap(pointsOf);
  return [
    rubric.some(({ keyPoints }) => keyPoints.length === 0) && 'A criterion has no key points.',
    hasRepeats(rubric.map(({ id }) => id)) && 'Two criteria share an id.',
    points.filter(({ essential }) => essential).length > points.length / 2 &&
      'At most half of the key points are essential.',
  ];
}

function evidenceFaults(brief: BriefOf<'portfolio' | 'practical'>) {
  const steps = brief.type === 'practical' ? brief.steps : [];
  return [
    unsafeFault([brief.task, ...steps.map(({ text }) => text)]),
    hasRepeats(steps.map(({ id }) => id)) && 'Two steps share an id.',
    steps.length > 0 && !steps.some(({ needsEvidence }) => needsEvidence) && 'No step asks for evidence.',
  ];
}

function writingFaults({ words: [fewest, most], goodAnswer = [] }: BriefOf<'writing'>) {
  const words = wordCountOf(goodAnswer.map(({ text }) => text).join(' '));
  return [
    (words < fewest || words > most) &&
      `The good answer has ${words} words, and the task asks for ${fewest} to ${most}.`,
    goodAnswer.filter(({ note }) => note).length < 2 && 'The good answer has at least two notes.',
  ];
}

/** What is wrong with a brief that fits its schema, whoever wrote it. */
export function briefFaults(brief: Brief): string[] {
  if (brief.type === 'staged') return stageFaults(brief.stages);
  const { type, rubric } = brief;
  return [
    ...rubricFaults(rubric),
    goodAnswerOf(brief).length === 0 && 'There is no goodAnswer.',
    type === 'scenario' && rubric.flatMap(mistakesOf).length === 0 && 'No criterion lists its mistakes.',
    type !== 'writing' && judgesAccuracy(rubric) && 'Only a writing task may judge accuracy.',
    ...(asksForEvidence(brief) ? evidenceFaults(brief) : (brief.materials ?? []).flatMap(diagramFaults)),
    ...(type === 'writing' ? writingFaults(brief) : []),
  ].filter((fault) => fault !== false);
}
