import { stepsToAward } from '@stepwell/domain/assessments/realAward';
import type { GoalDetail } from '@stepwell/domain/catalogue/detail';
import { GoalSection } from '../goals/GoalList';
import { ListCard } from '../kit/Card';
import type { IconName } from '../kit/Icon';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';

const STEP_ICONS: IconName[] = ['search', 'chatbubbles', 'ribbon'];
const FIRST_FEW = 3;

/** The way to the real award or job, and the goals that follow from this one. */
export function WhatNext({ goal }: { goal: GoalDetail }) {
  const isJob = goal.goalType === 'job';
  return (
    <>
      <Section
        title={isJob ? 'How to get the job' : 'How to get the real award'}
        detail="Stepwell prepares you. It does not award qualifications."
      >
        <ListCard>
          {stepsToAward(goal).map(({ title, detail }, place) => (
            <ListRow key={title} icon={STEP_ICONS[place]} title={`${place + 1}. ${title}`} detail={detail} />
          ))}
        </ListCard>
      </Section>
      {isJob ? (
        <GoalSection title="Qualifications for this job" goals={goal.qualifications} first={FIRST_FEW} />
      ) : (
        <>
          <GoalSection title="The next level" goals={goal.nextLevel} first={FIRST_FEW} />
          <GoalSection title="Jobs this can lead to" goals={goal.leadsTo} first={FIRST_FEW} />
        </>
      )}
    </>
  );
}
