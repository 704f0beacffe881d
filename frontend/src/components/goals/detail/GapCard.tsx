import type { Goal } from '@stepwell/domain/catalogue/goal';
import { hasPlacement } from '@stepwell/domain/courses/outline';
import type { Gap } from '@stepwell/domain/goals/gap';
import { useGoalCourse } from '../../../hooks/goals/useGoalCourse';
import { useBegunPathway } from '../../../hooks/goals/useStartGoal';
import { useGo } from '../../../navigation/useGo';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Row, Stack } from '../../kit/Layout';
import { ProgressRing } from '../../kit/ProgressRing';
import { Tag } from '../../kit/Tag';
import { Text } from '../../kit/Text';
import { describeGap } from '../goalWords';
import { STANDING_LOOKS } from '../skills/SkillRow';

function adviceOn({ toLearn }: Gap, { begun, checkable }: { begun: boolean; checkable: boolean }): string {
  if (begun)
    return 'Untick a skill to bring it back into your pathway. New ticks count towards your next goals.';
  if (toLearn === 0) return 'Your pathway will have no lessons. It will go straight to the assessments.';
  if (checkable) return 'Tick what you can do, or take a short check. Both make your pathway shorter.';
  return 'Tick what you can already do. Your pathway will leave those skills out.';
}

export function GapCard({ goal, gap }: { goal: Goal; gap: Gap }) {
  const go = useGo();
  const outline = useGoalCourse(goal).data;
  const pathway = useBegunPathway(goal);
  const checkable = !!outline && hasPlacement(outline) && gap.shown + gap.signedOff < gap.needed;
  // A pathway keeps the version of the course that it began with.
  const ownCourse = pathway && { courseId: pathway.courseId, pathwayId: pathway.id };

  return (
    <Card>
      <Row stacks gap="lg">
        <ProgressRing
          label="Skills that you have"
          share={gap.share}
          figure={`${gap.held}/${gap.needed}`}
          size={gap.needed < 100 ? 88 : 100}
        />
        <Stack gap="xs" style={{ flexShrink: 1 }}>
          <Text variant="strong" level={2}>
            {describeGap(gap)}
          </Text>
          <Text variant="small" tone="quiet">
            {outline === null
              ? 'Your ticks count towards other goals too.'
              : adviceOn(gap, { begun: !!pathway, checkable })}
          </Text>
        </Stack>
      </Row>
      <Row wrap gap="sm">
        {(['signedOff', 'shown', 'selfMarked', 'said', 'toLearn'] as const).map((holding) => {
          if (gap[holding] === 0 && (holding === 'signedOff' || holding === 'selfMarked')) return null;
          const { words, icon, tone } = STANDING_LOOKS[holding];
          return (
            <Tag
              key={holding}
              icon={icon}
              hue={tone === 'quiet' ? 'neutral' : tone}
              label={`${words}: ${gap[holding]}`}
            />
          );
        })}
      </Row>
      {checkable && (
        <Button
          kind="secondary"
          icon="speedometer"
          label="Take the skills check"
          onPress={() => go.to('Placement', ownCourse ?? { courseId: outline.id })}
        />
      )}
    </Card>
  );
}
