import { z } from 'zod';
import type { KindRules, Lines } from './kind';
import { barModel } from './kinds/barModel';
import { chart } from './kinds/chart';
import { comparison } from './kinds/comparison';
import { fraction } from './kinds/fraction';
import { numberLine } from './kinds/numberLine';
import { pictures } from './kinds/pictures';
import { plot } from './kinds/plot';
import { scene } from './kinds/scene';
import { shape } from './kinds/shape';
import { steps } from './kinds/steps';

/** Diagrams are data, so the app can draw them in any theme and describe them aloud. */
export const diagramSchema = z.discriminatedUnion('kind', [
  barModel.schema,
  chart.schema,
  comparison.schema,
  fraction.schema,
  numberLine.schema,
  pictures.schema,
  plot.schema,
  scene.schema,
  shape.schema,
  steps.schema,
]);
export type Diagram = z.infer<typeof diagramSchema>;
export type DiagramOf<Kind extends Diagram['kind']> = Extract<Diagram, { kind: Kind }>;

const KINDS: { [Kind in Diagram['kind']]: KindRules<DiagramOf<Kind>> } = {
  barModel,
  chart,
  comparison,
  fraction,
  numberLine,
  pictures,
  plot,
  scene,
  shape,
  steps,
};

const rulesOf = ({ kind }: Diagram): KindRules<Diagram> => KINDS[kind];
const applying = (lines: Lines = []) => lines.filter((line): line is string => !!line);

/** A diagram in words, a sentence a line. */
export function describeDiagram(diagram: Diagram): string {
  return applying([diagram.title, ...rulesOf(diagram).lines(diagram)])
    .map((line) => line.replace(/(?<![.?!])$/, '.'))
    .join('\n');
}

/** Why a diagram that fits its schema cannot be drawn truthfully. */
export function diagramFaults(diagram: Diagram | undefined): string[] {
  return diagram ? applying(rulesOf(diagram).faults?.(diagram)) : [];
}

/** For a question whose answer must stay on the server. */
export const sealDiagram = (diagram: Diagram): Diagram => rulesOf(diagram).sealed?.(diagram) ?? diagram;
