import { countOf, factLine } from '@stepwell/domain/core/wording';
import { nextStepOf } from '@stepwell/domain/exams/nextStep';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useSessionAction } from '../../hooks/pathways/useSessionAction';
import { calculatorRule, mockTitle } from '../exams/examWords';
import { Button } from '../kit/Button';
import { HeroCard } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { describeSession } from '../pathways/sessionLooks';
import { Thumbnail } from '../pictures/Picture';
import { PictureCard } from '../pictures/PictureCard';
import { pictureOfPathway } from '../pictures/pictureOf';

export function NextStep({ livePathway }: { livePathway: LivePathway }) {
  const actionFor = useSessionAction(livePathway.pathway.id);
  const { exam } = livePathway.outline;
  const step = nextStepOf(livePathway);
  if (!step) return null;
  const { title, detail } =
    step.kind === 'mock' && exam
      ? {
          title: mockTitle(exam, step.part),
          detail: factLine(countOf(step.minutes, 'minute'), calculatorRule(step.part)),
        }
      : describeSession(step);
  const picture = pictureOfPathway(livePathway);
  const body = (
    <>
      <Row>
        <Stack grow gap="xs">
          <Text variant="small" tone="onFill">
            Next · {detail}
          </Text>
          <Text variant="heading" tone="onFill" level={2}>
            {title}
          </Text>
        </Stack>
        {exam && <Thumbnail name={picture} size={64} />}
      </Row>
      <Button
        kind="onHero"
        {...actionFor(step)}
        {...(step.kind === 'assessment' && { label: 'Open next assessment' })}
      />
    </>
  );
  // Under an exam's gauge, a banner would push the button off the screen.
  return exam ? (
    <HeroCard>{body}</HeroCard>
  ) : (
    <PictureCard hero name={picture}>
      {body}
    </PictureCard>
  );
}
