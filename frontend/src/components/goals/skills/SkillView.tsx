import type { SkillDetail } from '@stepwell/domain/catalogue/detail';
import { countOf } from '@stepwell/domain/core/wording';
import { holdingOf } from '@stepwell/domain/goals/holdings';
import { useHoldings } from '../../../hooks/goals/useHoldings';
import { useTickSkills } from '../../../hooks/goals/useTickSkills';
import { useGo } from '../../../navigation/useGo';
import { Bullets } from '../../kit/Bullets';
import { ListCard } from '../../kit/Card';
import { Stack } from '../../kit/Layout';
import { ListRow } from '../../kit/ListRow';
import { Loadable } from '../../kit/Loadable';
import { Notice } from '../../kit/Notice';
import { Section } from '../../kit/Section';
import { Tag } from '../../kit/Tag';
import { Text } from '../../kit/Text';
import { CourseReadyGoals } from '../CourseReadyGoals';
import { GoalSection } from '../GoalList';
import { Headline } from '../Headline';
import { ShortList } from '../ShortList';
import { SkillRow } from './SkillRow';

const firstOf = (listed: number, count: number, noun: string) =>
  count > listed ? `The first ${listed} of ${countOf(count, noun)}.` : undefined;

export function SkillView({ skill }: { skill: SkillDetail }) {
  const { id, name, description, category, jobs, qualifications, relatedSkills } = skill;
  const go = useGo();
  const holdings = useHoldings();
  const onTick = useTickSkills();
  const unused = jobs.length + qualifications.length === 0;

  return (
    <Stack gap="xl">
      <Stack>
        {!!category && <Tag label={category} hue="accent" icon="bulb" />}
        <Headline>{name}</Headline>
        {skill.keyPoints ? (
          <Bullets items={skill.keyPoints} icon="bulb-outline" />
        ) : (
          !!description && description.replace(/\.$/, '') !== name && <Text tone="quiet">{description}</Text>
        )}
        <Loadable source={holdings} skeleton={[62]}>
          {(held) => (
            <ListCard>
              <SkillRow
                skill={{ id, name: held.has(id) ? 'You have this skill' : 'Tick if you can already do this' }}
                holding={holdingOf(id, held)}
                onTick={onTick}
              />
            </ListCard>
          )}
        </Loadable>
        {unused && <Notice message="No job or qualification in the catalogue lists this skill." />}
      </Stack>
      <GoalSection
        title="Jobs that use it"
        detail={firstOf(jobs.length, skill.jobCount, 'job')}
        goals={jobs}
      />
      <GoalSection
        title="Qualifications that teach it"
        detail={firstOf(qualifications.length, skill.qualificationCount, 'qualification')}
        goals={qualifications}
      />
      {relatedSkills.length > 0 && (
        <Section title="Skills like it">
          <ShortList about="Skills like it">
            {relatedSkills.map((other) => (
              <ListRow
                key={other.id}
                title={other.name}
                onPress={() => go.to('SkillDetail', { skillId: other.id })}
              />
            ))}
          </ShortList>
        </Section>
      )}
      {unused && relatedSkills.length === 0 && <CourseReadyGoals />}
    </Stack>
  );
}
