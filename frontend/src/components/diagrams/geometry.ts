import { textWidth } from '@stepwell/domain/core/wrapping';

/** A label that wants to sit over `at`. */
export interface Wanted {
  text: string;
  at: number;
}

export interface Placed {
  /** The label's middle, moved in from the edge if it must be. */
  centre: number;
  width: number;
  /** 0 is the row nearest the drawing. */
  lane: number;
}

const LABEL_GAP = 10;
const SMALLEST_LABEL = 11;

/** The size at which a label fits a space, or null if it would be too small to read. */
export function sizeToFit(text: string, room: number, largest: number): number | null {
  const size = Math.min(largest, (room - 5) / textWidth(text, 1));
  return size >= SMALLEST_LABEL ? size : null;
}

/** Maps `from` to `start`, and `to` to `end`. */
export function scale([from, to]: readonly [number, number], [start, end]: readonly [number, number]) {
  return (value: number) => start + ((value - from) / (to - from || 1)) * (end - start);
}

/** Puts each label in the first row where it touches no other. */
export function inLanes<Label extends Wanted>(
  labels: Label[],
  room: number,
  fontSize: number,
): (Label & Placed)[] {
  const placed: (Label & Placed)[] = [];
  for (const label of labels) {
    const width = textWidth(label.text, fontSize) + LABEL_GAP;
    const centre = Math.max(width / 2, Math.min(room - width / 2, label.at));
    const touched = placed.filter((other) => Math.abs(other.centre - centre) < (other.width + width) / 2);
    let lane = 0;
    while (touched.some((other) => other.lane === lane)) lane += 1;
    placed.push({ ...label, centre, width, lane });
  }
  return placed;
}

export const laneCount = (labels: Placed[]) => Math.max(0, ...labels.map(({ lane }) => lane + 1));

const MOST_TICKS = 50;

export function ticksBetween(from: number, to: number, step: number): number[] {
  const gap = step * Math.max(1, Math.ceil((to - from) / step / MOST_TICKS));
  const count = Math.floor((to - from) / gap + 1e-9) + 1;
  return Array.from({ length: count }, (_, place) => Number((from + place * gap).toFixed(9)));
}

/** Round ticks that cover the values, in steps of 1, 2 or 5 times a power of ten. */
export function axisFor(values: number[], mostSteps: number) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const rough = (most - least || mostSteps) / mostSteps;
  const power = 10 ** Math.floor(Math.log10(rough));
  const round = power * ([1, 2, 5].find((size) => size * power >= rough) ?? 10);
  const step = values.every(Number.isInteger) ? Math.max(1, round) : round;
  const from = Math.floor(least / step) * step;
  const to = Math.max(from + step, Math.ceil(most / step) * step);
  return { ends: [from, to] as const, ticks: ticksBetween(from, to, step) };
}

/** Evenly spaced ticks, thinned so that no two labels touch. Zero is always kept. */
export function thinned(ticks: number[], length: number, labelSize: number): number[] {
  const stride = Math.max(1, Math.ceil((labelSize * (ticks.length - 1)) / length));
  const anchor = Math.max(0, ticks.indexOf(0));
  return ticks.filter((_, place) => (place - anchor) % stride === 0);
}
