import { isCourseGoal } from '@stepwell/domain/courses/courseGoal';
import { Stack } from '../../kit/Layout';
import { Notice } from '../../kit/Notice';
import { GoalSection } from '../GoalList';
import { GoalFigures } from './GoalFigures';
import { GoalHeading } from './GoalHeading';
import { GoalSkills } from './GoalSkills';
import { AwardingBodyChoice, TierChoice, type ChoiceProps } from './QualificationChoices';
import { Cost, EntryNeeds, FundingOffers, HowAssessed, WhatItOpens } from './QualificationFacts';

const WARNINGS = {
  withdrawn: 'This qualification no longer takes new learners.',
  notYet: 'This qualification is on the register, but does not take learners yet.',
  endPoint: 'This is the final test of an apprenticeship. Only apprentices can take it.',
};

export function QualificationView({ goal, onSwitch }: ChoiceProps) {
  return (
    <>
      <Stack gap="lg">
        <GoalHeading goal={goal} />
        {goal.availability !== 'open' && <Notice kind="warning" message={WARNINGS[goal.availability]} />}
        <GoalSection title="Open in its place" goals={goal.openInstead ?? []} first={3} />
        <TierChoice goal={goal} onSwitch={onSwitch} />
        <GoalFigures goal={goal} />
        <GoalSkills goal={goal} />
      </Stack>
      <EntryNeeds goal={goal} />
      {!isCourseGoal(goal) && <HowAssessed goal={goal} />}
      <Cost goal={goal} />
      <FundingOffers goal={goal} />
      <AwardingBodyChoice goal={goal} onSwitch={onSwitch} />
      <WhatItOpens goal={goal} />
      <GoalSection title="Jobs it leads to" goals={goal.leadsTo} first={3} />
      <GoalSection title="The next level up" goals={goal.nextLevel} first={3} />
    </>
  );
}
