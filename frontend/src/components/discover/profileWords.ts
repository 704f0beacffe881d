import type { Preference, SupportNeed } from '@stepwell/domain/profile/profile';
import type { RowWords } from '../kit/ListRow';

export const CHOOSE_OR_SKIP = 'Choose an answer, or skip this question.';

export const PREFERENCE_WORDS: Record<Preference, RowWords> = {
  audio: {
    title: 'Listening',
    detail: 'Lessons read aloud, talking it through',
    icon: 'headset',
    hue: 'pink',
  },
  visual: { title: 'Seeing it', detail: 'Diagrams and pictures first', icon: 'image', hue: 'blue' },
  reading: { title: 'Reading', detail: 'Clear text at my own speed', icon: 'book', hue: 'amber' },
  handsOn: { title: 'Trying it', detail: 'A task first, then the reason', icon: 'hand-left', hue: 'teal' },
};

export const NEED_WORDS: Record<SupportNeed, RowWords> = {
  adhd: { title: 'ADHD', detail: 'Short, varied sessions with small rewards', icon: 'flash', hue: 'amber' },
  dyslexia: { title: 'Dyslexia', detail: 'Read aloud, with a clearer font', icon: 'text', hue: 'pink' },
  autism: {
    title: 'Autism',
    detail: 'A fixed structure and exact instructions',
    icon: 'infinite',
    hue: 'teal',
  },
  dyscalculia: {
    title: 'Dyscalculia',
    detail: 'Numbers as pictures, step by step',
    icon: 'calculator',
    hue: 'blue',
  },
};
