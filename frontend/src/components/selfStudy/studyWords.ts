import { localDateOf, type LocalDate } from '@stepwell/domain/core/dates';
import { whenInWords } from '@stepwell/domain/core/dateWords';
import { countOf } from '@stepwell/domain/core/wording';
import { dueOn, soonestFirst } from '@stepwell/domain/selfStudy/cards';
import type { Rating } from '@stepwell/domain/selfStudy/ratings';
import type { Topic } from '@stepwell/domain/selfStudy/topics';
import type { Notebook } from '../../hooks/selfStudy/useNotebook';
import type { HueName } from '../../theme/colours';
import type { IconName } from '../kit/Icon';

export const SELF_STUDY = 'Self-study · no lessons';

export const RATING_LOOKS: Record<
  Rating | 'unrated',
  { title: string; detail?: string; icon: IconName; hue: HueName }
> = {
  unrated: { title: 'Not rated', icon: 'help', hue: 'neutral' },
  notYet: {
    title: 'Not yet',
    detail: 'It is new to me, or I find it hard.',
    icon: 'ellipse-outline',
    hue: 'blue',
  },
  partly: { title: 'Partly', detail: 'I know some of it.', icon: 'contrast', hue: 'amber' },
  confident: { title: 'Confident', detail: 'I could explain it to someone.', icon: 'ellipse', hue: 'teal' },
};

export function describeStudied({ studiedAt }: Topic, today: LocalDate): string | null {
  return studiedAt === null ? null : `Studied ${whenInWords(localDateOf(new Date(studiedAt)), today)}`;
}

export function describeCards({ cards, due, livePathway: { today } }: Notebook): string {
  const [next] = soonestFirst(cards);
  if (!next) return 'Open a topic to make your first card.';
  if (due.length > 0) return `${countOf(due.length, 'card is', 'cards are')} due today.`;
  return `Your next card is due ${whenInWords(dueOn(next, today), today)}.`;
}
