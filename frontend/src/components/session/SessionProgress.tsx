import { countOf, factLine } from '@stepwell/domain/core/wording';
import { positionOf, starsOf, titleOf } from '@stepwell/domain/session/position';
import { stageOf } from '@stepwell/domain/session/state';
import { memo } from 'react';
import { View } from 'react-native';
import type { LiveSession } from '../../hooks/session/useSession';
import { Row, Stack } from '../kit/Layout';
import { PieceBar } from '../kit/ProgressBar';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';

const Pieces = memo(function Pieces({ stepNumber, steps, share }: ReturnType<typeof positionOf>) {
  return (
    <View style={{ paddingRight: 6 }}>
      <PieceBar label="Progress in this part" share={share} done={stepNumber} of={steps} />
    </View>
  );
});

/** One piece of bar for each step of the stage, so that the next stop is always near. */
export function SessionProgress({ session }: Pick<LiveSession, 'session'>) {
  return <Pieces {...positionOf(session)} />;
}

/** Where the learner is, above the current step. */
export function StepHeading({ session, context: { plan } }: LiveSession) {
  const { stepNumber, steps, stageNumber, stagesAlike } = positionOf(session);
  const stage = stageOf(session);
  const place = factLine(
    stepNumber > 0 && `Step ${stepNumber} of ${steps}`,
    stagesAlike > 1 && `${stage?.kind === 'lesson' ? 'Lesson' : 'Concept'} ${stageNumber} of ${stagesAlike}`,
  );
  return (
    <Row stacks gap="sm" justify="space-between">
      <Stack gap="none" style={{ flexShrink: 1 }}>
        <Text variant="label" level={1}>
          {stage ? titleOf(stage) : 'Session'}
        </Text>
        {!!place && (
          <Text variant="caption" tone="quiet">
            {place}
          </Text>
        )}
      </Stack>
      {plan.smallRewards && <Tag icon="star" hue="amber" label={countOf(starsOf(session), 'star')} />}
    </Row>
  );
}
