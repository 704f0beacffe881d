import { countOf, factLine } from '@stepwell/domain/core/wording';
import { nextStepOf } from '@stepwell/domain/exams/nextStep';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { useSessionAction } from '../../hooks/pathways/useSessionAction';
import { calculatorRule, mockTitle } from '../exams/examWords';
import { Button } from '../kit/Button';
import { HeroCard } from '../kit/Card';
import { Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { describeSession } from '../pathways/sessionLooks';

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
  return (
    <HeroCard>
      <Stack gap="xs">
        <Text variant="small" tone="onFill">
          Next · {detail}
        </Text>
        <Text variant="heading" tone="onFill" level={2}>
          {title}
        </Text>
      </Stack>
      <Button
        kind="onHero"
        {...actionFor(step)}
        {...(step.kind === 'assessment' && { label: 'Open next assessment' })}
      />
    </HeroCard>
  );
}
