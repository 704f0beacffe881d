import type { GoalDetail } from '@stepwell/domain/catalogue/detail';
import { fundingMayApply } from '@stepwell/domain/catalogue/funding';
import { sectorName } from '@stepwell/domain/catalogue/sectors';
import { factLine, shortened } from '@stepwell/domain/core/wording';
import { useState } from 'react';
import { useToday } from '../../../hooks/app/useToday';
import { Row, Stack } from '../../kit/Layout';
import { Tag } from '../../kit/Tag';
import { Text } from '../../kit/Text';
import { pictureOf } from '../../pictures/pictureOf';
import { claimOf, CourseTag } from '../CourseTag';
import { AVAILABILITY_NAMES, describeLevel, FUNDING_MAY_APPLY, kindOf } from '../goalWords';
import { TextLink } from '../../kit/TextLink';
import { GoalHero } from './GoalHero';

const DESCRIPTION_SHOWN_FIRST = 200;

function Description({ text }: { text: string }) {
  const [whole, setWhole] = useState(false);
  return (
    <Stack gap="none">
      <Text tone="quiet">{whole ? text : shortened(text, DESCRIPTION_SHOWN_FIRST)}</Text>
      {text.length > DESCRIPTION_SHOWN_FIRST && (
        <TextLink label={whole ? 'Read less' : 'Read more'} onPress={() => setWhole(!whole)} />
      )}
    </Stack>
  );
}

export function GoalHeading({ goal }: { goal: GoalDetail }) {
  const today = useToday();
  const qualification = goal.goalType === 'qualification' ? goal : null;
  const lead = factLine(kindOf(goal), sectorName(goal.sector));
  const warning = qualification && AVAILABILITY_NAMES[qualification.availability];
  return (
    <Stack>
      <GoalHero lead={lead} title={goal.title} name={pictureOf(goal.sector, goal.builtInCourse)}>
        <Row wrap gap="sm">
          {goal.level && <Tag label={describeLevel(goal.level)} hue="accent" />}
          <CourseTag goal={claimOf(goal)} />
          {!!warning && <Tag label={warning} hue="amber" />}
          {fundingMayApply(qualification?.funding ?? [], today).length > 0 && (
            <Tag label={FUNDING_MAY_APPLY} hue="teal" />
          )}
        </Row>
      </GoalHero>
      {!!goal.description && <Description text={goal.description} />}
    </Stack>
  );
}
