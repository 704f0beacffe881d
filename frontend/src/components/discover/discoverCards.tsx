import { strengthSchema } from '@stepwell/domain/adaptation/answerTraits';
import { PUZZLES } from '@stepwell/domain/adaptation/puzzleBank';
import type { Puzzle } from '@stepwell/domain/adaptation/puzzle';
import type { CardFlow } from './CardFrame';
import { useProfile } from '../../hooks/profile/useProfile';
import type { ProfilePart } from '../../navigation/params';
import { CareerCard } from './CareerCard';
import { PreferencesCard } from './PreferencesCard';
import { PuzzleCard } from './PuzzleCard';
import { SupportCard } from './SupportCard';
import { AdjustmentCard } from './AdjustmentCard';
import { ASK_ABOUT, type AdjustmentQuestion } from './adjustmentQuestions';

/** The cards that can also be opened alone, to change an answer. */
export const PROFILE_CARDS = { preferences: PreferencesCard, support: SupportCard, career: CareerCard };

type Card = ProfilePart | AdjustmentQuestion | Puzzle;

const { focus, rewards, examples, structure, wording, steps, numbers, font } = ASK_ABOUT;

export const DISCOVER_CARDS: Card[] = [
  'preferences',
  'support',
  ...strengthSchema.options.flatMap((strength) => PUZZLES[strength][0] ?? []),
  ...[focus, examples, structure, wording, steps, numbers, font],
  'career',
];

export function DiscoverCard({ card, flow }: { card: Card; flow: CardFlow }) {
  // ADHD support has already settled the length of a session.
  const isSettled = useProfile().supportNeeds.includes('adhd') && card === focus;
  if (typeof card !== 'string') {
    return 'sets' in card ? (
      <AdjustmentCard flow={flow} {...(isSettled ? rewards : card)} />
    ) : (
      <PuzzleCard flow={flow} puzzle={card} />
    );
  }
  const ProfileCard = PROFILE_CARDS[card];
  return <ProfileCard flow={flow} />;
}
