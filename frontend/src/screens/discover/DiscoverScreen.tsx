import type { CardFlow } from '../../components/discover/CardFrame';
import { DISCOVER_CARDS, DiscoverCard } from '../../components/discover/discoverCards';
import { DiscoverSummary } from '../../components/discover/DiscoverSummary';
import { Button } from '../../components/kit/Button';
import { useToast } from '../../components/kit/Toast';
import { useProfile, useSaveProfile } from '../../hooks/profile/useProfile';
import { useGo } from '../../navigation/useGo';

/** The place is saved with each answer, so Discover resumes after a reload or on another device. */
export function DiscoverScreen() {
  const { discoverCard } = useProfile();
  const saveProfile = useSaveProfile();
  const go = useGo();
  const toast = useToast();
  const place = Math.min(discoverCard, DISCOVER_CARDS.length);
  const card = DISCOVER_CARDS[place];
  const back = () => saveProfile({ discoverCard: place - 1 });

  async function finish() {
    if (await saveProfile({ discoverFinished: true })) go.fromHome('GoalSearch');
  }

  async function leaveForTeams() {
    if (!(await saveProfile({ discoverFinished: true }))) return;
    go.fromHome('Teams');
    toast.show('You can choose your support at any time, in How I learn.');
  }

  if (!card) return <DiscoverSummary onBack={back} onFinish={finish} />;

  const flow: CardFlow = {
    title: 'Discover',
    step: { number: place + 1, of: DISCOVER_CARDS.length },
    submitLabel: 'Next',
    submit: (changes) => saveProfile({ ...changes, discoverCard: place + 1 }),
    skip: () => flow.submit({}),
    back: place > 0 ? back : undefined,
    aside: place === 0 && (
      <Button kind="quiet" icon="people" label="I am here for a team at work" onPress={leaveForTeams} />
    ),
  };
  return <DiscoverCard key={place} card={card} flow={flow} />;
}
