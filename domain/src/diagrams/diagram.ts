import { z } from 'zod';
import type { KindRules, Lines } from './kind';
import { angles } from './kinds/angles';
import { barModel } from './kinds/barModel';
import { bearings } from './kinds/bearings';
import { chart } from './kinds/chart';
import { circle } from './kinds/circle';
import { comparison } from './kinds/comparison';
import { compound } from './kinds/compound';
import { counters } from './kinds/counters';
import { cubes } from './kinds/cubes';
import { document } from './kinds/document';
import { fraction } from './kinds/fraction';
import { map } from './kinds/map';
import { numberLine } from './kinds/numberLine';
import { parallel } from './kinds/parallel';
import { pictures } from './kinds/pictures';
import { placeValue } from './kinds/placeValue';
import { plot } from './kinds/plot';
import { polygon } from './kinds/polygon';
import { scene } from './kinds/scene';
import { shape } from './kinds/shape';
import { steps } from './kinds/steps';
import { table } from './kinds/table';
import { tiles } from './kinds/tiles';
import { tree } from './kinds/tree';
import { venn } from './kinds/venn';

/** Diagrams are data, so the app can draw them in any theme and describe them aloud. */
export const diagramSchema = z.discriminatedUnion('kind', [
  angles.schema,
  barModel.schema,
  bearings.schema,
  chart.schema,
  circle.schema,
  comparison.schema,
  compound.schema,
  counters.schema,
  cubes.schema,
  document.schema,
  fraction.schema,
  map.schema,
  numberLine.schema,
  parallel.schema,
  pictures.schema,
  placeValue.schema,
  plot.schema,
  polygon.schema,
  scene.schema,
  shape.schema,
  steps.schema,
  table.schema,
  tiles.schema,
  tree.schema,
  venn.schema,
]);
export type Diagram = z.infer<typeof diagramSchema>;
export type DiagramOf<Kind extends Diagram['kind']> = Extract<Diagram, { kind: Kind }>;

const KINDS: { [Kind in Diagram['kind']]: KindRules<DiagramOf<Kind>> } = {
  angles,
  barModel,
  bearings,
  chart,
  circle,
  comparison,
  compound,
  counters,
  cubes,
  document,
  fraction,
  map,
  numberLine,
  parallel,
  pictures,
  placeValue,
  plot,
  polygon,
  scene,
  shape,
  steps,
  table,
  tiles,
  tree,
  venn,
};

const rulesOf = ({ kind }: Diagram): KindRules<Diagram> => KINDS[kind];
const applying = (lines: Lines = []) => lines.filter((line): line is string => !!line);

/** A diagram in words, a sentence a line. */
export function describeDiagram(diagram: Diagram): string {
  return applying([diagram.title, ...rulesOf(diagram).lines(diagram)])
    .map((line) => line.replace(/(?<![.?!,:])$/, '.'))
    .join('\n');
}

/** Why a diagram that fits its schema cannot be drawn truthfully. */
export function diagramFaults(diagram: Diagram | undefined): string[] {
  return diagram ? applying(rulesOf(diagram).faults?.(diagram)) : [];
}

/** For a question whose answer must stay on the server. */
export const sealDiagram = (diagram: Diagram): Diagram => rulesOf(diagram).sealed?.(diagram) ?? diagram;
