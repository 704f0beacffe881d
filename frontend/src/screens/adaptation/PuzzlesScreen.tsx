import { strengthSchema, type Strength } from '@stepwell/domain/adaptation/answerTraits';
import { nextRound } from '@stepwell/domain/adaptation/strengths';
import type { Profile } from '@stepwell/domain/profile/profile';
import { useState } from 'react';
import { StrengthBar } from '../../components/adaptation/Strengths';
import { STRENGTH_WORDS } from '../../components/adaptation/strengthWords';
import type { CardFlow } from '../../components/discover/CardFrame';
import { PuzzleCard } from '../../components/discover/PuzzleCard';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { EmptyState } from '../../components/kit/EmptyState';
import { Screen } from '../../components/shell/Screen';
import { useProfile, useSaveProfile } from '../../hooks/profile/useProfile';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';
import { HowILearnScreen } from './HowILearnScreen';

const TITLE = 'Extra round';

export function PuzzlesScreen({ route: { params } }: PropsOf<'Puzzles'>) {
  const { data: strength } = strengthSchema.safeParse(params.strength);
  return strength ? <Round strength={strength} /> : <HowILearnScreen />;
}

function Round({ strength }: { strength: Strength }) {
  const { puzzleAnswers } = useProfile();
  const saveProfile = useSaveProfile();
  const go = useGo();
  const [puzzles] = useState(() => nextRound(strength, puzzleAnswers));
  const [place, setPlace] = useState(0);
  const puzzle = puzzles[place];

  async function submit(changes: Partial<Profile>) {
    const kept = await saveProfile(changes);
    if (kept) setPlace(place + 1);
    return kept;
  }

  if (puzzle) {
    const flow: CardFlow = {
      title: TITLE,
      step: { number: place + 1, of: puzzles.length },
      submitLabel: 'Next',
      submit,
      skip: () => setPlace(place + 1),
      back: place === 0 || (() => setPlace(place - 1)),
    };
    return <PuzzleCard key={puzzle.id} flow={flow} puzzle={puzzle} />;
  }

  const answered = puzzles.filter(({ id }) => puzzleAnswers[id]);
  const right = answered.filter(({ id, key }) => puzzleAnswers[id] === key);
  const message =
    answered.length > 0
      ? `You got ${right.length} of ${answered.length} right.`
      : 'Your score has not changed.';
  return (
    <Screen
      title={TITLE}
      instruction="Press Done to go back to How I learn."
      speech={`Round finished. ${message}`}
      footer={<Button label="Done" onPress={() => go.backTo('HowILearn')} />}
    >
      <EmptyState {...STRENGTH_WORDS[strength]} title="Round finished" message={message} />
      <Card>
        <StrengthBar strength={strength} />
      </Card>
    </Screen>
  );
}
