import type { Size } from '@stepwell/domain/core/geometry';
import { aroundFractions } from '@stepwell/domain/core/notation';
import { textWidth, wrapped } from '@stepwell/domain/core/wrapping';

export interface Lettering extends Size {
  lines: string[];
  /** The two lines are a fraction's top and bottom. */
  stacked: boolean;
}

export const lineHeightOf = (size: number) => size + 3;

export function letteringOf(text: string, room: number, size: number): Lettering {
  const lineHeight = lineHeightOf(size);
  const [only, ...rest] = aroundFractions(text);
  if (typeof only === 'object' && !only.whole && rest.length === 0) {
    const lines = [only.top, only.bottom];
    return {
      lines,
      stacked: true,
      width: Math.max(...lines.map((line) => textWidth(line, size))) + 2,
      height: 2 * lineHeight,
    };
  }
  return {
    ...wrapped(text, room, { fontSize: size, lineHeight, letterSpacing: 0 }, Infinity),
    stacked: false,
  };
}
