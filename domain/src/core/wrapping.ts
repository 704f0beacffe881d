export interface Font {
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

export interface Wrapped {
  width: number;
  height: number;
  lines: string[];
}

/** In ems: the wider of Inter and Lexend at semi-bold, rounded up. SVG cannot measure text before drawing it. */
const WIDTHS = new Map(
  Object.entries({
    " ijl.,:;!'’": 0.33,
    'ftr()/°²³': 0.44,
    'cszI-': 0.58,
    ekvxyhnou: 0.63,
    'abdgpq0123456789EFJLPST£?+−×÷=<>': 0.67,
    'ABCDGHKNOQRUVXYZ&': 0.8,
  }).flatMap(([letters, width]) => [...letters].map((letter) => [letter, width] as const)),
);
const WIDEST = 1.02;

export function textWidth(text: string, fontSize: number, letterSpacing = 0): number {
  let width = 0;
  for (const letter of text) width += (WIDTHS.get(letter) ?? WIDEST) * fontSize + letterSpacing;
  return width;
}

/** Breaks between words, so one long word can be wider than `room`. Text past `mostLines` ends in an ellipsis. */
export function wrapped(text: string, room: number, font: Font, mostLines = 3): Wrapped {
  const widthOf = (line: string) => textWidth(line, font.fontSize, font.letterSpacing);
  const all: string[] = [];
  for (const word of text.trim().split(/\s+/)) {
    const joined = `${all.at(-1)} ${word}`;
    if (all.length > 0 && widthOf(joined) <= room) all[all.length - 1] = joined;
    else all.push(word);
  }
  const lines = all.slice(0, mostLines);
  if (all.length > mostLines) lines[mostLines - 1] += '…';
  const width = Math.max(...lines.map(widthOf));
  return { lines, width, height: lines.length * font.lineHeight };
}
