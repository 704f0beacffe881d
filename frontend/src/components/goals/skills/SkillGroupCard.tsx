import type { SkillGroup } from '@stepwell/domain/goals/gap';
import { holdingOf, type Holdings } from '@stepwell/domain/goals/holdings';
import { countOf } from '@stepwell/domain/core/wording';
import { useState } from 'react';
import { useFirstFew } from '../../../hooks/app/useFirstFew';
import type { TickSkills } from '../../../hooks/goals/useTickSkills';
import { useGo } from '../../../navigation/useGo';
import { Button } from '../../kit/Button';
import { ListCard } from '../../kit/Card';
import { FoldingRow } from '../../kit/FoldingRow';
import { SkillRow } from './SkillRow';
import { TickAll } from './TickAll';

const SKILLS_SHOWN_FIRST = 7;

interface SkillGroupCardProps {
  group: SkillGroup;
  holdings: Holdings;
  startsOpen: boolean;
  onTick: TickSkills;
}

export function SkillGroupCard({
  group: { name, skills },
  holdings,
  startsOpen,
  onTick,
}: SkillGroupCardProps) {
  const go = useGo();
  const [open, setOpen] = useState(startsOpen);
  const held = skills.filter(({ id }) => holdings.has(id)).length;
  const count = countOf(skills.length, 'skill');
  const words = { title: name || 'Skills', detail: held > 0 ? `You have ${held} of ${count}` : count };
  const [listed, more] = useFirstFew(skills, SKILLS_SHOWN_FIRST, words.title);

  return (
    <ListCard>
      <FoldingRow {...words} open={open} onChange={setOpen} />
      {open &&
        listed.map((skill) => (
          <SkillRow
            key={skill.id}
            skill={skill}
            holding={holdingOf(skill.id, holdings)}
            onTick={onTick}
            onOpen={() => go.to('SkillDetail', { skillId: skill.id })}
          />
        ))}
      {open && more && <Button kind="quiet" {...more} />}
      {open && listed.length === skills.length && (
        <TickAll kind="quiet" about={words.title} skills={skills} holdings={holdings} onTick={onTick} />
      )}
    </ListCard>
  );
}
