import { countOf, listOf } from '../core/wording';
import type { Diagram } from '../courses/diagram';
import { quantityOf } from './quantity';
import { isNear } from './score';

export type DiagramOf<Kind extends Diagram['kind']> = Extract<Diagram, { kind: Kind }>;

/** A diagram in words, a sentence a line. It tells what the drawing shows and no more, so it gives no answer away. */
export function describeDiagram(diagram: Diagram): string {
  return [diagram.title, ...linesOf(diagram)].map((line) => line.replace(/(?<![.?!])$/, '.')).join('\n');
}

const said = (label: string) => label.replace(/(?<!\w)\?/, 'unknown') || 'blank';

function linesOf(diagram: Diagram): string[] {
  switch (diagram.kind) {
    case 'steps':
      return [
        ...diagram.steps.flatMap(({ label, detail }, place) => [
          `Step ${place + 1}: ${label}`,
          ...(detail ? [detail] : []),
        ]),
        ...(diagram.cycle ? ['Then it starts again'] : []),
      ];
    case 'comparison':
      return diagram.columns.map(({ heading, points }) => `${heading}: ${points.join('; ')}`);
    case 'numberLine':
      return numberLineLines(diagram);
    case 'fraction':
      return diagram.bars.map(
        ({ label, parts, shaded }) => `${said(label)}: ${shaded} of ${countOf(parts, 'equal part')} shaded`,
      );
    case 'barModel':
      return diagram.bars.map(({ label, parts }) => {
        const names = listOf(parts.map((part) => said(part.label)));
        return `${said(label)}: a bar with ${countOf(parts.length, 'part')}, marked ${names}`;
      });
    case 'chart':
      return [
        `A ${diagram.style} chart`,
        ...diagram.points.map(({ label, value }) => `${label}: ${quantityOf(value, diagram.unit)}`),
      ];
    case 'plot':
      return plotLines(diagram);
    case 'shape':
      return [shapeLine(diagram)];
  }
}

function numberLineLines({ from, to, step, unit, zones, marks, jumps }: DiagramOf<'numberLine'>): string[] {
  const amount = (value: number) => quantityOf(value, unit);
  // Where a jump lands is often the answer, and the drawing shows only the ticks on each side of it.
  const landing = (value: number) => {
    const ticks = step ? (value - from) / step : 0;
    if (!step || isNear(ticks, Math.round(ticks))) return amount(value);
    const below = from + Math.floor(ticks) * step;
    return `between ${amount(below)} and ${amount(below + step)}`;
  };
  return [
    `A number line from ${amount(from)} to ${amount(to)}`,
    ...zones.map((zone) => `${zone.label}: from ${amount(zone.from)} to ${amount(zone.to)}`),
    ...marks.map(
      ({ at, label }) => `${said(label)}: marked at ${(label.includes('?') ? landing : amount)(at)}`,
    ),
    ...jumps.map((jump) => `${said(jump.label)}: a jump from ${amount(jump.from)} to ${landing(jump.to)}`),
  ];
}

function plotLines({ xLabel, yLabel, points, line }: DiagramOf<'plot'>): string[] {
  const place = ({ x, y }: { x: number; y: number }) =>
    `${quantityOf(Math.abs(x))} ${x < 0 ? 'left' : 'right'} and ${quantityOf(Math.abs(y))} ${y < 0 ? 'down' : 'up'}`;
  return [
    `A graph with ${xLabel} across and ${yLabel} up`,
    ...points.map((point) => `${point.label ?? 'A point'} is ${place(point)}`),
    ...(line ? [`A straight line runs from ${place(line[0])}, to ${place(line[1])}`] : []),
  ];
}

function shapeLine({ shape, unit, width, height, depth }: DiagramOf<'shape'>): string {
  const isRound = shape === 'circle' || shape === 'cylinder';
  const sizes = Object.entries({ [isRound ? 'across' : 'wide']: width, high: height, deep: depth });
  return `A ${shape}, ${listOf(sizes.flatMap(([word, size]) => (size ? `${quantityOf(size, unit)} ${word}` : [])))}`;
}
