import type { Strength } from '@stepwell/domain/adaptation/answerTraits';
import type { RowWords } from '../kit/ListRow';

export const STRENGTH_WORDS: Record<Strength, Required<Omit<RowWords, 'detail'>>> = {
  patterns: { title: 'Patterns and space', icon: 'shapes', hue: 'purple' },
  words: { title: 'Words', icon: 'chatbox-ellipses', hue: 'amber' },
  numbers: { title: 'Numbers', icon: 'calculator', hue: 'teal' },
  memory: { title: 'Holding steps in mind', icon: 'layers', hue: 'blue' },
};

export function certaintyWords(certainty: number): string {
  if (certainty === 0) return 'Not known yet';
  if (certainty < 0.65) return 'A first guide';
  return certainty < 0.9 ? 'Fairly sure' : 'Very sure';
}
