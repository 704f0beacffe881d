import type { GoalSkill } from '@stepwell/domain/catalogue/goal';
import { countOf } from '@stepwell/domain/core/wording';
import { essentialSkills, groupSkills } from '@stepwell/domain/goals/gap';
import type { Holdings } from '@stepwell/domain/goals/holdings';
import { useState } from 'react';
import { useTickSkills } from '../../../hooks/goals/useHoldings';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { SkillGroupCard } from './SkillGroupCard';

/** A longer list starts with only its first group open. */
const MOST_SKILLS_UNFOLDED = 12;
const GROUPS_SHOWN_FIRST = 6;

interface SkillChecklistProps {
  skills: GoalSkill[];
  holdings: Holdings;
}

/** A goal's skills by group, each with a tick that is saved at once. A long list unfolds a part at a time. */
export function SkillChecklist({ skills, holdings }: SkillChecklistProps) {
  const onTick = useTickSkills();
  const [allGroups, setAllGroups] = useState(false);
  const [withOptional, setWithOptional] = useState(false);
  const essential = essentialSkills(skills);
  const optional = skills.filter((skill) => !skill.essential);
  const groups = groupSkills(essential);
  const laterGroups = groups.length - GROUPS_SHOWN_FIRST;

  return (
    <Stack gap="sm">
      {(allGroups || laterGroups < 2 ? groups : groups.slice(0, GROUPS_SHOWN_FIRST)).map((group, place) => (
        <SkillGroupCard
          key={group.name}
          group={group}
          holdings={holdings}
          startsOpen={place === 0 || essential.length <= MOST_SKILLS_UNFOLDED}
          onTick={onTick}
        />
      ))}
      {laterGroups >= 2 && (
        <Button
          kind="secondary"
          label={allGroups ? 'Show fewer groups' : `Show ${laterGroups} more groups`}
          onPress={() => setAllGroups(!allGroups)}
        />
      )}
      {optional.length > 0 && (
        <Button
          kind="quiet"
          icon={withOptional ? 'chevron-up' : 'chevron-down'}
          label={`${withOptional ? 'Hide' : 'Show'} ${countOf(optional.length, 'optional skill')}`}
          onPress={() => setWithOptional(!withOptional)}
        />
      )}
      {withOptional && (
        <>
          <Text variant="small" tone="quiet">
            Only some employers ask for these. They are not part of this goal’s gap or pathway.
          </Text>
          {groupSkills(optional).map((group) => (
            <SkillGroupCard
              key={group.name}
              group={group}
              holdings={holdings}
              startsOpen={optional.length <= MOST_SKILLS_UNFOLDED}
              onTick={onTick}
            />
          ))}
        </>
      )}
    </Stack>
  );
}
