import type { DiagramOf } from '@stepwell/domain/diagrams/diagram';
import { anglesFigure, bearingsFigure, parallelFigure, polygonFigure } from './angleFigures';
import { layOut } from './layOut';
import type { Mark, Room } from './marks';
import { circleFigure, compoundFigure, mapFigure } from './planeFigures';
import { plotFigure } from './plotFigure';
import { treeFigure, vennFigure } from './setFigures';
import { cubesFigure, shapeFigure } from './shapeFigures';

const SCALED = {
  angles: anglesFigure,
  bearings: bearingsFigure,
  circle: circleFigure,
  compound: compoundFigure,
  cubes: cubesFigure,
  map: mapFigure,
  parallel: parallelFigure,
  polygon: polygonFigure,
  shape: shapeFigure,
  venn: vennFigure,
};
const IN_PIXELS = { plot: plotFigure, tree: treeFigure };
export const FIGURES = { ...SCALED, ...IN_PIXELS };

export type FigureDiagram = DiagramOf<keyof typeof FIGURES>;

export function laidOut(diagram: FigureDiagram, room: Room) {
  const figureOf = FIGURES[diagram.kind] as (diagram: FigureDiagram, room: Room) => Mark[];
  return layOut(figureOf(diagram, room), room, diagram.kind in IN_PIXELS);
}
