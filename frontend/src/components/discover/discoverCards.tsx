import { strengthSchema } from '@stepwell/domain/adaptation/answerTraits';
import { PUZZLES } from '@stepwell/domain/adaptation/puzzleBank';
import type { Puzzle } from '@stepwell/domain/adaptation/puzzle';
import type { CardFlow } from './CardFrame';
import type { ProfilePart } from '../../navigation/params';
import { CareerCard } from './CareerCard';
import { PreferencesCard } from './PreferencesCard';
import { PuzzleCard } from './PuzzleCard';
import { SupportCard } from './SupportCard';
import { AdjustmentCard, type AdjustmentQuestion } from './AdjustmentCard';

/** The cards that can also be opened alone, to change an answer. */
export const PROFILE_CARDS = { preferences: PreferencesCard, support: SupportCard, career: CareerCard };

type Card = ProfilePart | AdjustmentQuestion | Puzzle;

const puzzlesAt = (place: number) =>
  strengthSchema.options.flatMap((strength) => PUZZLES[strength][place] ?? []);

export const DISCOVER_CARDS: Card[] = [
  'preferences',
  'support',
  ...puzzlesAt(0),
  {
    sets: 'shortSessions',
    question: 'How long can you focus without a break?',
    yes: { title: 'Up to 10 minutes', detail: 'Keep every session short', icon: 'timer', hue: 'amber' },
    no: { title: 'Longer than that', detail: 'I will choose the length', icon: 'hourglass', hue: 'blue' },
  },
  {
    sets: 'examplesFirst',
    question: 'What helps most with a new kind of problem?',
    yes: {
      title: 'Seeing one solved first',
      detail: 'Always show me every step',
      icon: 'list',
      hue: 'accent',
    },
    no: {
      title: 'Working it out myself',
      detail: 'Show me less as I improve',
      icon: 'construct',
      hue: 'teal',
    },
  },
  {
    sets: 'fixedStructure',
    question: 'Do you like to know what is coming?',
    yes: {
      title: 'Yes, tell me first',
      detail: 'An agenda, and the same order every time',
      icon: 'map',
      hue: 'teal',
    },
    no: { title: 'I do not mind', detail: 'Start the lesson at once', icon: 'play', hue: 'pink' },
  },
  ...puzzlesAt(1),
  'career',
];

export function DiscoverCard({ card, flow }: { card: Card; flow: CardFlow }) {
  if (typeof card !== 'string') {
    return 'sets' in card ? (
      <AdjustmentCard flow={flow} {...card} />
    ) : (
      <PuzzleCard flow={flow} puzzle={card} />
    );
  }
  const ProfileCard = PROFILE_CARDS[card];
  return <ProfileCard flow={flow} />;
}
