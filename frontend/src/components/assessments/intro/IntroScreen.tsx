import { readinessFor } from '@stepwell/domain/assessments/readiness';
import { conceptRefs } from '@stepwell/domain/progress/event';
import type { ReactNode } from 'react';
import type { AssessmentContext } from '../../../hooks/assessments/useAssessment';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useGo } from '../../../navigation/useGo';
import { useTheme } from '../../../theme/useTheme';
import { Button } from '../../kit/Button';
import { Card } from '../../kit/Card';
import { Row, Stack } from '../../kit/Layout';
import { ProgressBar } from '../../kit/ProgressBar';
import { PictureCard } from '../../pictures/PictureCard';
import { pictureOfPathway } from '../../pictures/pictureOf';
import { Screen } from '../../shell/Screen';
import { Section } from '../../kit/Section';
import { StatTiles, type Stat } from '../../kit/StatTiles';
import { Tag } from '../../kit/Tag';
import { Text } from '../../kit/Text';
import { assessmentLookOf } from '../../pathways/assessmentLooks';
import { READINESS_LOOKS } from '../attemptWords';
import { Bullets } from '../../kit/Bullets';
import { PastAttempts } from './PastAttempts';

interface IntroScreenProps {
  context: AssessmentContext;
  /** What happens in this kind of assessment. */
  summary: string;
  /** Left out until the assessment has loaded. */
  size?: { minutes: number; count: number; of: string };
  /** How it is marked, to be read aloud. */
  marking?: string[];
  /** Anything to do before it can start. */
  first?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** What every assessment says before it starts. */
export function IntroScreen({
  context,
  summary,
  size,
  marking = [],
  first,
  footer,
  children,
}: IntroScreenProps) {
  const { livePathway, assessment } = context;
  const go = useGo();
  const { cramped } = useTheme();
  const { name, icon, hue } = assessmentLookOf(assessment);
  const { level, covered, weakIds } = readinessFor(
    livePathway,
    assessment,
    useProgress().data?.concepts ?? {},
  );
  const { advice, ...readiness } = READINESS_LOOKS[level];
  const topics = conceptRefs(livePathway.outline, assessment.conceptIds).map(({ label }) => label);
  const stats: Stat[] | undefined = size && [
    { icon: 'list', hue: 'accent', figure: String(size.count), label: size.of },
    { icon: 'time', hue: 'blue', figure: `${size.minutes} min`, label: 'Usual time' },
    { icon: 'flag', hue: 'good', figure: `${assessment.passMark}%`, label: 'Pass mark' },
  ];

  return (
    <Screen
      title={name}
      instruction="Read what this assessment asks. Then press the button at the bottom. You can stop and come back."
      speech={[
        assessment.title,
        summary,
        `The pass mark is ${assessment.passMark}%.`,
        ...marking,
        'It covers:',
        ...topics,
        ...(first ? [] : [advice]),
      ].join('\n')}
      back
      footer={footer}
    >
      <PictureCard name={pictureOfPathway(livePathway)} icon={icon} height={104}>
        <Stack gap="xs">
          <Text variant={cramped ? 'heading' : 'title'} level={2}>
            {assessment.title}
          </Text>
          <Text tone="quiet">{summary}</Text>
        </Stack>
      </PictureCard>
      {stats && <StatTiles stats={stats} />}
      {first}
      <PastAttempts context={context} />
      {children}
      <Section title="What it covers">
        <Card>
          <Bullets items={topics} icon="bookmark" tone={hue} />
        </Card>
      </Section>
      <Section title="How ready you are">
        <Card>
          <Row wrap gap="sm" justify="space-between">
            <Tag {...readiness} />
            <Text variant="small" tone="quiet">{`${Math.floor(covered * 100)}% of its lessons`}</Text>
          </Row>
          <ProgressBar label="Lessons done for this assessment" share={covered} />
          {!first && <Text variant="small">{advice}</Text>}
          {weakIds.length > 0 && (
            <Button
              kind="secondary"
              label="Revise the hard parts"
              onPress={() => go.to('Revise', { conceptIds: weakIds.join() })}
            />
          )}
        </Card>
      </Section>
      {!livePathway.selfStudy && <Tag icon="sparkles" label="AI-written" />}
    </Screen>
  );
}
