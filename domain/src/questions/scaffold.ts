import { describeDiagram } from '../diagrams/diagram';
import type { Question } from './question';

type Scaffold = NonNullable<Question['scaffold']>;

/** The title of the chart that a template with no picture makes from its working. */
export const WORKING_CHART = 'One step at a time';

/** That chart and the scaffold's steps are one list: each instruction, with its sum. Null for a real picture. */
export function guidedWorking({ diagram, steps }: Scaffold) {
  if (diagram.kind !== 'steps' || diagram.title !== WORKING_CHART) return null;
  return steps.map((label, place) => {
    const sum = diagram.steps[place]?.label ?? '';
    return label.startsWith(sum.replace(/…$/, '')) ? { label } : { label, detail: sum };
  });
}

export function spokenScaffold(scaffold: Scaffold): string[] {
  const working = guidedWorking(scaffold)?.flatMap(({ label, detail }) => (detail ? [label, detail] : label));
  return working ?? [describeDiagram(scaffold.diagram), ...scaffold.steps];
}
