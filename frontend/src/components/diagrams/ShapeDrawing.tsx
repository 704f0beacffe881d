import { textWidth } from '@stepwell/domain/core/wrapping';
import type { DiagramOf } from '@stepwell/domain/diagrams/diagram';
import { quantityOf } from '@stepwell/domain/questions/quantity';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Label, useLabelSize, type DrawingProps } from './drawing';

const TALLEST = 160;
const SHORTEST_SIDE = 18;
/** Depth is drawn on a slant, shortened by this much across and up. */
const SLANT = 0.45;
/** The half-height of a cylinder's end, as a share of its width. */
const RIM = 0.16;

interface Size {
  w: number;
  h: number;
  /** How far the back of a cuboid, or the rim of a cylinder, reaches beyond the front. */
  d: number;
}

const oval = (w: number, y: number, rise: number) =>
  `M0 ${y}a${w / 2} ${rise} 0 0 1 ${w} 0a${w / 2} ${rise} 0 0 1 ${-w} 0`;

/** The front of the shape runs from (0, 0) to (w, h). `guide` is dashed, and marks a length that is not an edge. */
function outlineOf(
  shape: DiagramOf<'shape'>['shape'],
  { w, h, d }: Size,
): { faces: string[]; guide?: string } {
  const front = `M0 0H${w}V${h}H0Z`;
  switch (shape) {
    case 'rectangle':
      return { faces: [front] };
    case 'triangle':
      return { faces: [`M0 ${h}H${w}V0Z`, `M${w - 10} ${h}v-10h10v10Z`] };
    case 'circle':
      return { faces: [oval(w, h / 2, h / 2)], guide: `M0 ${h / 2}H${w}` };
    case 'cuboid':
      return { faces: [front, `M0 0l${d} ${-d}h${w}L${w} 0Z`, `M${w} 0l${d} ${-d}v${h}L${w} ${h}Z`] };
    case 'cylinder':
      return { faces: [`M0 0V${h}a${w / 2} ${d} 0 0 0 ${w} 0V0`, oval(w, 0, d)], guide: `M0 0H${w}` };
  }
}

export function ShapeDrawing({ diagram, width: room }: DrawingProps<'shape'>) {
  const { shape, unit, width, height = width, depth = width } = diagram;
  const { ink, tint } = useTheme().colours.hues.accent;
  const { size, laneHeight } = useLabelSize();
  const [isCuboid, isCylinder, isCircle] = [shape === 'cuboid', shape === 'cylinder', shape === 'circle'];

  const beside = isCircle ? 0 : textWidth(quantityOf(height, unit), size) + 12;
  const back = isCuboid ? depth * SLANT : 0;
  const rim = isCylinder ? width * RIM : 0;
  const tall = isCircle ? width : height;
  const zoom = Math.min(
    (Math.min(room, 360) - beside - 16) / (width + back),
    TALLEST / (tall + back + 2 * rim),
  );
  const drawn = (length: number) => length && Math.max(SHORTEST_SIDE, length * zoom);
  const [w, h] = [drawn(width), drawn(tall)];
  const d = isCylinder ? w * RIM : drawn(back);
  const slant = isCuboid ? d : 0;

  const above = d + (isCylinder ? laneHeight : 4);
  const below = isCylinder || isCircle ? d + 4 : laneHeight + 2;
  const widthAt = {
    circle: h / 2 - size,
    cylinder: -d - size,
    rectangle: h + size + 2,
    triangle: h + size + 2,
    cuboid: h + size + 2,
  };
  const { faces, guide } = outlineOf(shape, { w, h, d });
  return (
    <Svg
      width={room}
      height={above + h + below}
      viewBox={`${(w + slant + beside - room) / 2} ${-above} ${room} ${above + h + below}`}
    >
      {faces.map((face) => (
        <Path key={face} d={face} fill={tint} stroke={ink} strokeWidth={2.5} strokeLinejoin="round" />
      ))}
      {guide && <Path d={guide} stroke={ink} strokeWidth={2} strokeDasharray="5 5" />}
      <Label x={w / 2} y={widthAt[shape]} text={quantityOf(width, unit)} />
      {!isCircle && !!diagram.height && (
        <Label x={w + slant + 10} y={h / 2 - slant} text={quantityOf(height, unit)} anchor="start" />
      )}
      {isCuboid && !!diagram.depth && (
        <Label x={w + d / 2 + 8} y={h - d / 2 + size * 0.7} text={quantityOf(depth, unit)} anchor="start" />
      )}
    </Svg>
  );
}
