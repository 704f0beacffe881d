import { nextActivity } from '@stepwell/domain/suggestions/likes';
import { useLikes } from '../../hooks/suggestions/useLikes';
import { useGo } from '../../navigation/useGo';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Card, HeroCard } from '../kit/Card';
import { Chevron, RowBody, spokenRow } from '../kit/ListRow';
import { ActivityPicture } from './pictures/ActivityPicture';

const INVITATION = {
  title: 'I’m not sure yet',
  detail: 'Find jobs that you would enjoy, in about 2 minutes.',
};
const RESULT = { title: 'Jobs for you', detail: 'Jobs that fit what you enjoy, and those that you saved.' };

/** The way to the picture cards, and to their result once they are answered. */
export function NotSureCard({ onPress }: { onPress?: () => void }) {
  const go = useGo();
  const { cramped } = useTheme();
  const likes = useLikes().data;
  const answered =
    !onPress && !!likes && (nextActivity(likes) < 0 || Object.values(likes.jobs).includes('saved'));
  const words = answered ? RESULT : INVITATION;
  const picture = (
    <HeroCard style={{ width: 84, padding: 4, borderRadius: radius.md }}>
      <ActivityPicture activity="draw" height={56} />
    </HeroCard>
  );
  return (
    <Card
      label={spokenRow(words)}
      onPress={onPress ?? (() => (answered ? go.to('JobsForYou') : go.to('Activities')))}
    >
      <RowBody {...words} leading={cramped ? undefined : picture} trailing={<Chevron />} />
    </Card>
  );
}
