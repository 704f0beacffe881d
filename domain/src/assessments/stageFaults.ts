import { hasRepeats } from '../core/lists';
import { diagramFaults } from '../diagrams/diagram';
import type { Stage } from './brief';
import { choicesAt } from './stages';

const FEWEST_DECISIONS = 3;

function faultsAt(stage: Stage, before: readonly Stage[], after: readonly Stage[]) {
  const choices = choicesAt(stage);
  const reached = before.length === 0 || before.flatMap(choicesAt).some(({ next }) => next === stage.id);
  return [
    choices.filter(({ kind }) => kind === 'best').length !== 1 && 'It needs exactly one best choice.',
    hasRepeats(choices.map(({ text }) => text)) && 'Two choices are the same.',
    hasRepeats(choices.map(({ follows }) => follows)) && 'Something different follows each choice.',
    !reached && 'No choice leads to it.',
    ...choices.map(
      ({ next }) => next && !after.some(({ id }) => id === next) && `${next} is not a later stage.`,
    ),
    ...diagramFaults(stage.diagram),
  ].map((fault) => !!fault && `Stage ${stage.id}: ${fault}`);
}

/** The fewest decisions in which the scenario can be finished with no unsafe choice. */
function shortestSafePath(stages: readonly Stage[]): number {
  const toGo = new Map<string | undefined, number>();
  for (const stage of [...stages].reverse()) {
    const safe = choicesAt(stage).filter(({ kind }) => kind !== 'unsafe');
    toGo.set(stage.id, 1 + Math.min(...safe.map(({ next }) => toGo.get(next) ?? 0)));
  }
  return toGo.get(stages[0]?.id) ?? 0;
}

const branches = (stage: Stage) => new Set(choicesAt(stage).map(({ next }) => next)).size > 1;

function bestIsLongest(stage: Stage): boolean {
  const [longest] = choicesAt(stage).sort((a, b) => b.text.length - a.text.length);
  return longest?.kind === 'best';
}

/** Why a scenario in stages could not be played, or could be passed with no thought. */
export function stageFaults(stages: readonly Stage[]): string[] {
  return [
    hasRepeats(stages.map(({ id }) => id)) && 'Two stages share an id.',
    ...stages.flatMap((stage, place) => faultsAt(stage, stages.slice(0, place), stages.slice(place + 1))),
    !stages.some(branches) && 'At least one stage has choices that lead to different places.',
    shortestSafePath(stages) < FEWEST_DECISIONS &&
      `Only an unsafe choice may end the scenario in under ${FEWEST_DECISIONS} decisions.`,
    stages.filter(bestIsLongest).length > stages.length / 2 &&
      'The best choice is the longest in over half of the stages.',
  ].filter((fault) => fault !== false);
}
