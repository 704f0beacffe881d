import { strengthSchema, type Strength } from '@stepwell/domain/adaptation/answerTraits';
import { nextRound } from '@stepwell/domain/adaptation/strengths';
import { countOf } from '@stepwell/domain/core/wording';
import { useState } from 'react';
import { useProfile } from '../../hooks/profile/useProfile';
import { useGo } from '../../navigation/useGo';
import { Button } from '../kit/Button';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { STRENGTH_WORDS } from './strengthWords';

export function MorePuzzles() {
  const { puzzleAnswers } = useProfile();
  const go = useGo();
  const [choosing, setChoosing] = useState(false);
  const rounds = strengthSchema.options
    .map((strength) => ({ strength, size: nextRound(strength, puzzleAnswers).length }))
    .filter(({ size }) => size > 0);
  if (rounds.length === 0) return null;

  function play(strength: Strength) {
    setChoosing(false);
    go.to('Puzzles', { strength });
  }

  return (
    <>
      <Button kind="secondary" icon="shapes" label="Play an extra round" onPress={() => setChoosing(true)} />
      {choosing && (
        <Sheet title="Play an extra round" onClose={() => setChoosing(false)}>
          <Text tone="quiet">Each round makes Stepwell more sure. There is no timer.</Text>
          <ListCard>
            {rounds.map(({ strength, size }) => (
              <ListRow
                key={strength}
                {...STRENGTH_WORDS[strength]}
                detail={countOf(size, 'puzzle')}
                onPress={() => play(strength)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
