import type { GoalSkill } from '@stepwell/domain/catalogue/goal';
import { holdingOf, isTickable, type Holdings } from '@stepwell/domain/goals/holdings';
import type { TickSkills } from '../../../hooks/goals/useTickSkills';
import { Button } from '../../kit/Button';

const FEWEST_WORTH_A_BUTTON = 3;

interface TickAllProps {
  kind: 'quiet' | 'secondary';
  about: string;
  skills: GoalSkill[];
  holdings: Holdings;
  onTick: TickSkills;
}

export function TickAll({ skills, holdings, onTick, ...button }: TickAllProps) {
  const ids = skills.flatMap(({ id }) => (isTickable(holdingOf(id, holdings)) ? id : []));
  if (ids.length < FEWEST_WORTH_A_BUTTON) return null;
  const allTicked = ids.every((id) => holdings.has(id));
  return (
    <Button
      {...button}
      icon={allTicked ? 'close' : 'checkmark-done'}
      label={`${allTicked ? 'Untick' : 'Tick'} all ${ids.length}`}
      onPress={() => onTick(ids, !allTicked)}
    />
  );
}
