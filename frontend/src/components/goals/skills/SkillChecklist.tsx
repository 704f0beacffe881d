import type { Goal, GoalSkill } from '@stepwell/domain/catalogue/goal';
import { countOf } from '@stepwell/domain/core/wording';
import { essentialSkills, groupSkills } from '@stepwell/domain/goals/gap';
import type { Holdings } from '@stepwell/domain/goals/holdings';
import { useState } from 'react';
import { useFirstFew } from '../../../hooks/app/useFirstFew';
import { useTickSkills } from '../../../hooks/goals/useTickSkills';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { SkillGroupCard } from './SkillGroupCard';

/** A longer list starts with only its first group open. */
const MOST_SKILLS_UNFOLDED = 12;
const GROUPS_SHOWN_FIRST = 6;
const OUTSIDE_GAP = 'They are not part of this goal’s gap or pathway.';

function SkillGroups({ skills, holdings }: { skills: GoalSkill[]; holdings: Holdings }) {
  const tick = useTickSkills();
  // A skill that is held through other ticks stays held until they go too.
  const ticksBehind = (skillId: string) =>
    (skills.find(({ id }) => id === skillId)?.heldThrough ?? [])
      .filter((others) => others.every((id) => holdings.has(id)))
      .flat();
  const onTick = (ids: string[], ticked: boolean) =>
    tick(ticked ? ids : [...ids, ...ids.flatMap(ticksBehind)], ticked);
  const [groups, more] = useFirstFew(groupSkills(skills), GROUPS_SHOWN_FIRST, 'groups of skills');
  return (
    <Stack gap="sm">
      {groups.map((group, place) => (
        <SkillGroupCard
          key={group.name}
          group={group}
          holdings={holdings}
          startsOpen={place === 0 || skills.length <= MOST_SKILLS_UNFOLDED}
          onTick={onTick}
        />
      ))}
      {more && <Button kind="secondary" {...more} />}
    </Stack>
  );
}

/** A goal's skills by group, each with a tick that is saved at once. A long list unfolds a part at a time. */
export function SkillChecklist({
  goal: { skills },
  holdings,
}: {
  goal: Pick<Goal, 'skills'>;
  holdings: Holdings;
}) {
  const [withOptional, setWithOptional] = useState(false);
  const optional = skills.filter(({ essential }) => !essential);
  const essentialGroups = <SkillGroups skills={essentialSkills(skills)} holdings={holdings} />;
  if (optional.length === 0) return essentialGroups;

  return (
    <Stack gap="sm">
      {essentialGroups}
      <Button
        kind="quiet"
        icon={withOptional ? 'chevron-up' : 'chevron-down'}
        label={`${withOptional ? 'Hide' : 'Show'} ${countOf(optional.length, 'optional skill')}`}
        onPress={() => setWithOptional(!withOptional)}
      />
      {withOptional && (
        <>
          <Text variant="small" tone="quiet">
            Only some employers ask for these. {OUTSIDE_GAP}
          </Text>
          <SkillGroups skills={optional} holdings={holdings} />
        </>
      )}
    </Stack>
  );
}
