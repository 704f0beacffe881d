import type { Size } from './geometry';

export interface Font {
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

export interface Wrapped extends Size {
  lines: string[];
}

const MOST_LINES = 3;

/** In ems: the wider of Inter and Lexend at semi-bold, rounded up. SVG cannot measure text before drawing it. */
const WIDTHS = new Map(
  Object.entries({
    " ijl.,:;!'": 0.33,
    'ftr()': 0.44,
    'cszI-': 0.58,
    ekvxyhnou: 0.63,
    abdgpq0123456789EFJLPST: 0.67,
    'ABCDGHKNOQRUVXYZ&': 0.8,
  }).flatMap(([letters, width]) => [...letters].map((letter) => [letter, width] as const)),
);
const WIDEST = 1.02;

function widthOf(text: string, { fontSize, letterSpacing }: Font): number {
  let width = 0;
  for (const letter of text) width += (WIDTHS.get(letter) ?? WIDEST) * fontSize + letterSpacing;
  return width;
}

/** Breaks between words, so one long word can be wider than `room`. Text past three lines ends in an ellipsis. */
export function wrapped(text: string, room: number, font: Font): Wrapped {
  const all: string[] = [];
  for (const word of text.trim().split(/\s+/)) {
    const joined = `${all.at(-1)} ${word}`;
    if (all.length > 0 && widthOf(joined, font) <= room) all[all.length - 1] = joined;
    else all.push(word);
  }
  const lines = all.slice(0, MOST_LINES);
  if (all.length > MOST_LINES) lines[MOST_LINES - 1] += '…';
  const width = Math.max(...lines.map((line) => widthOf(line, font)));
  return { lines, width, height: lines.length * font.lineHeight };
}
