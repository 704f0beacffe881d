import type { QualificationDetail } from '@stepwell/domain/catalogue/detail';
import { fundingMayApply } from '@stepwell/domain/catalogue/funding';
import { dateInWords } from '@stepwell/domain/core/dateWords';
import { useToday } from '../../../hooks/app/useToday';
import { Stack } from '../../kit/Layout';
import { ListRow } from '../../kit/ListRow';
import { Notice } from '../../kit/Notice';
import { Section } from '../../kit/Section';
import { GoalSection } from '../GoalList';
import { FUNDING_MAY_APPLY } from '../goalWords';
import { ShortList } from '../ShortList';
import { GoalFigures } from './GoalFigures';
import { GoalHeading } from './GoalHeading';
import { GoalSkills } from './GoalSkills';
import { AwardingBodyChoice, TierChoice, type ChoiceProps } from './QualificationChoices';

const WARNINGS = {
  withdrawn: 'This qualification no longer takes new learners.',
  notYet: 'This qualification is on the register, but does not take learners yet.',
  endPoint: 'This is the final test of an apprenticeship. Only apprentices can take it.',
};

function Funding({ goal }: { goal: QualificationDetail }) {
  const offers = fundingMayApply(goal.funding, useToday());
  if (offers.length === 0) return null;
  return (
    <Section
      title={FUNDING_MAY_APPLY}
      detail="These offers are for England. Ask a college whether you can get one."
    >
      <ShortList about="Funding offers" first={2}>
        {offers.map(({ name, to }, place) => (
          <ListRow
            key={place}
            icon="wallet"
            hue="teal"
            title={name}
            detail={to ? `Until ${dateInWords(to, 'withYear')}` : 'No end date is set'}
          />
        ))}
      </ShortList>
    </Section>
  );
}

export function QualificationView({ goal, onSwitch }: ChoiceProps) {
  return (
    <>
      <Stack gap="lg">
        <GoalHeading goal={goal} />
        {goal.availability !== 'open' && <Notice kind="warning" message={WARNINGS[goal.availability]} />}
        <TierChoice goal={goal} onSwitch={onSwitch} />
        <GoalFigures goal={goal} />
        <GoalSkills goal={goal} />
      </Stack>
      <AwardingBodyChoice goal={goal} onSwitch={onSwitch} />
      <Funding goal={goal} />
      <GoalSection title="Jobs it leads to" goals={goal.leadsTo} first={3} />
      <GoalSection title="The next level up" goals={goal.nextLevel} first={3} />
    </>
  );
}
