import type { Point } from '@stepwell/domain/core/geometry';
import { sum, sumBy } from '@stepwell/domain/core/numbers';
import type { DiagramOf } from '@stepwell/domain/diagrams/diagram';
import { endsOf, type Branch } from '@stepwell/domain/diagrams/kinds/tree';
import { regionsOf, type VennRegion } from '@stepwell/domain/diagrams/kinds/venn';
import { at } from '@stepwell/domain/diagrams/plane';
import { seriesHue } from '../../../theme/colours';
import { MARGIN } from './layOut';
import { letteringOf } from './lettering';
import { arc, beside, rectangle, type Mark, type Room } from './marks';

const SHORTEST_BRANCH = 18;
const PADDING = 4;

const stagesOf = (branches: Branch[]): Branch[][] =>
  branches.length > 0 ? [branches, ...stagesOf(branches.flatMap(({ next = [] }) => next))] : [];

/** Grows to the right. Each stage is as wide as its labels, and the branches share what is left. */
export function treeFigure({ root, branches }: DiagramOf<'tree'>, { width, size }: Room): Mark[] {
  const trunk = { label: root, next: branches };
  const stages = stagesOf([trunk]);
  const lettering = (text = '') => letteringOf(text, width / (stages.length + 2), size);
  const widths = stages.map((stage) =>
    Math.max(...stage.map(({ label }) => (label ? lettering(label).width + 2 * PADDING : 0))),
  );
  const length = Math.max(SHORTEST_BRANCH, (width - 2 * MARGIN - sum(widths)) / (stages.length - 1));
  const row =
    14 +
    Math.max(
      ...stages
        .flat()
        .flatMap(({ label, chance }) => [
          lettering(label).height + PADDING,
          chance ? lettering(chance).height + size : 0,
        ]),
    );

  const grown = (branch: Branch, stage: number, top: number, parent?: Point): Mark[] => {
    const { label, chance = '', next = [] } = branch;
    const [x, y, across] = [
      sum(widths.slice(0, stage)) + stage * length,
      top - (endsOf(branch) * row) / 2,
      widths[stage] ?? 0,
    ];
    const high = lettering(label).height + 2 * PADDING;
    const hue = label.includes('?') ? 'amber' : 'accent';
    const marks: Mark[] = [];
    if (across)
      marks.push(
        { path: rectangle(x, y - high / 2, across, high), fill: 0.14, weight: 'thin', hue },
        {
          text: label,
          at: at(x + across / 2, y),
          within: { width: lettering(label).width + 2.1, height: high },
        },
      );
    if (parent) {
      const side = y >= parent.y ? beside(at(x, y), parent, chance) : beside(parent, at(x, y), chance);
      marks.push(
        { path: [parent, at(x, y)], hue: 'neutral', weight: 'thin' },
        { ...side, away: side.away?.slice(0, 1), gap: 2, hue: /\d/.test(chance) ? 'teal' : 'amber' },
      );
    }
    return [
      ...marks,
      ...next.flatMap((child, place) =>
        grown(child, stage + 1, top - sumBy(next.slice(0, place), endsOf) * row, at(x + across, y)),
      ),
    ];
  };
  return grown(trunk, 0, 0);
}

/** Middle x and y, then width and height. Every circle has a radius of 1. */
type Space = [number, number, number, number];
interface VennLayout {
  frame: Point[];
  sets: { centre: Point; name: Space }[];
  regions: Partial<Record<VennRegion, Space>>;
}

const TWO_SETS: VennLayout = {
  frame: rectangle(-1.65, -1.35, 3.3, 2.9),
  sets: [
    { centre: at(-0.55, 0), name: [-0.8, 1.27, 1.55, 0.52] },
    { centre: at(0.55, 0), name: [0.8, 1.27, 1.55, 0.52] },
  ],
  regions: {
    a: [-1, 0, 0.95, 1.1],
    b: [1, 0, 0.95, 1.1],
    ab: [0, 0, 0.8, 1],
    none: [1.05, -1.15, 1.15, 0.38],
  },
};
const THREE_SETS: VennLayout = {
  frame: rectangle(-1.8, -2.4, 3.6, 3.85),
  sets: [
    { centre: at(-0.58, 0), name: [-0.85, 1.22, 1.7, 0.44] },
    { centre: at(0.58, 0), name: [0.85, 1.22, 1.7, 0.44] },
    { centre: at(0, -0.98), name: [0, -2.19, 2, 0.42] },
  ],
  regions: {
    a: [-1, 0.25, 0.9, 0.7],
    b: [1, 0.25, 0.9, 0.7],
    c: [0, -1.45, 1.3, 0.6],
    ab: [0, 0.32, 0.65, 0.5],
    ac: [-0.58, -0.66, 0.6, 0.45],
    bc: [0.58, -0.66, 0.6, 0.45],
    abc: [0, -0.32, 0.6, 0.45],
    none: [1.35, -1.75, 0.8, 0.7],
  },
};

export function vennFigure(diagram: DiagramOf<'venn'>): Mark[] {
  const { frame, sets, regions } = diagram.sets.length === 2 ? TWO_SETS : THREE_SETS;
  const inside = (text = '', [x, y, width, height]: Space = [0, 0, 0, 0]) => ({
    text,
    at: at(x, y),
    within: { width, height },
  });
  return [
    { path: frame, fill: 0, hue: 'neutral', weight: 'thin' },
    ...sets.flatMap(({ centre, name }, place): Mark[] => [
      { path: arc(centre, 1), fill: 0.16, hue: seriesHue(place) },
      { ...inside(diagram.sets[place], name), hue: seriesHue(place) },
    ]),
    ...regionsOf(diagram).map(({ name, text }) => inside(text, regions[name])),
  ];
}
