import { listOf } from '@stepwell/domain/core/wording';
import { qualificationOf } from '@stepwell/domain/routes/study';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../hooks/app/useToday';
import { useGoal } from '../../hooks/goals/useCatalogue';
import { useSaveRoute } from '../../hooks/routes/useSavedRoute';
import { useGo } from '../../navigation/useGo';
import { Card, ListCard } from '../kit/Card';
import { Chip } from '../kit/Chip';
import { Choice } from '../kit/Choice';
import { Row } from '../kit/Layout';
import { ListRow, RowBody } from '../kit/ListRow';
import { Notice } from '../kit/Notice';
import { OutsideLink } from '../kit/OutsideLink';
import { Sheet } from '../kit/Sheet';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { describeStep, NEED_TAGS } from './routeLooks';
import { StartingPointSheet } from './StartingPointSheet';
import { StepDate, StepResult, type StepProps } from './StepFields';

/** Science is the only step that a route assumes. */
function ScienceQuestion({ assumed }: { assumed: boolean }) {
  const { setStart } = useSaveRoute();
  return (
    <Card>
      <RowBody
        title="Do you have this?"
        detail={assumed ? 'Most people with your grades do, so your route counts it.' : undefined}
      />
      <Row wrap gap="sm" role="radiogroup" aria-label="Do you have this?">
        <Chip
          role="radio"
          label="Yes, I have it"
          selected={!assumed}
          onPress={() => void setStart({ science: true })}
        />
        <Chip role="radio" label="No, not yet" onPress={() => void setStart({ science: false })} />
      </Row>
    </Card>
  );
}

function NextAction({ step }: StepProps) {
  const { action, link, price, course } = step;
  const go = useGo();
  const qualification = qualificationOf(step);
  const hasTopics = !!useGoal(course ? null : qualification).data?.skills.length;
  return (
    <ListCard>
      {action && link && <OutsideLink label={action} url={link} />}
      {price && <ListRow title={`Cost: ${price.label}`} detail={price.text} />}
      {price?.link && price.link !== link && (
        <OutsideLink label="Check what you would pay" url={price.link} />
      )}
      {qualification && (
        <ListRow
          title="About this qualification"
          detail={hasTopics ? 'See its topics, and plan your own study in Stepwell.' : undefined}
          onPress={() => go.to('GoalDetail', qualification)}
        />
      )}
    </ListCard>
  );
}

export function StepSheet({
  footer,
  onClose,
  ...props
}: StepProps & { footer: ReactNode; onClose: () => void }) {
  const { step, mark, framework } = props;
  const { doneBy, kind } = step;
  const today = useToday();
  const save = useSaveRoute();
  const [correcting, setCorrecting] = useState(false);
  if (correcting) return <StartingPointSheet framework={framework} onClose={onClose} />;

  const fromAnswers = doneBy === 'said' || doneBy === 'assumed';
  const isScience = step.id === framework.ladder.science;
  const isMarkable = !doneBy || doneBy === 'ticked' || doneBy === 'result';
  const hasAction = !doneBy && kind !== 'preparation' && step.action !== null;
  return (
    <Sheet title={step.title} onClose={onClose} footer={footer}>
      <Row wrap gap="sm">
        <Tag label={describeStep(step, today)} hue={doneBy ? 'good' : 'accent'} />
        {step.need && <Tag {...NEED_TAGS[step.need]} />}
      </Row>
      <Text>{step.detail}</Text>
      {step.includes.length > 0 && (
        <Text tone="quiet">It includes: {listOf(step.includes.map(({ title }) => title))}.</Text>
      )}
      {hasAction && step.course && (
        <Text variant="small" tone="quiet">
          Stepwell prepares you. You take the real assessment at a college or test centre.
        </Text>
      )}
      {hasAction && step.unfunded && <Notice kind="warning" message={step.unfunded} />}
      {fromAnswers && isScience && <ScienceQuestion assumed={doneBy === 'assumed'} />}
      {fromAnswers && !isScience && (
        <Notice
          message="You told us that you have this."
          action={{ label: 'Change my answers', onPress: () => setCorrecting(true) }}
        />
      )}
      {hasAction && <NextAction {...props} />}
      {hasAction && <StepDate {...props} />}
      {isMarkable && (kind === 'qualification' || step.level !== undefined) && <StepResult {...props} />}
      {isMarkable && !mark?.result && (
        <Choice
          role="checkbox"
          title={kind === 'job' ? 'I have this job' : 'I have finished this step'}
          selected={doneBy === 'ticked'}
          onPress={() => void save.mark(step, { ticked: doneBy !== 'ticked' })}
        />
      )}
    </Sheet>
  );
}
