import { strengthSchema, type Strength } from '@stepwell/domain/adaptation/answerTraits';
import { scoreOf } from '@stepwell/domain/adaptation/strengths';
import { countOf, listOf } from '@stepwell/domain/core/wording';
import type { ReactNode } from 'react';
import { useLearnerModel } from '../../hooks/adaptation/useTeachingPlan';
import { useProfile } from '../../hooks/profile/useProfile';
import { Card } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { ProgressBar } from '../kit/ProgressBar';
import { Section } from '../kit/Section';
import { Text } from '../kit/Text';
import { certaintyWords, STRENGTH_WORDS } from './strengthWords';

export function StrengthBar({ strength }: { strength: Strength }) {
  const { score, certainty, puzzles, realAnswers } = scoreOf(
    strength,
    useProfile().puzzleAnswers,
    useLearnerModel(),
  );
  const { title, hue } = STRENGTH_WORDS[strength];
  const sources = [
    ...(puzzles.tried > 0 ? [countOf(puzzles.tried, 'puzzle')] : []),
    ...(realAnswers > 0 ? [countOf(realAnswers, 'lesson question')] : []),
  ];
  return (
    <Stack gap="xs">
      <Row wrap gap="xs" justify="space-between">
        <Text>{title}</Text>
        <Text variant="small" tone="quiet">
          {certaintyWords(certainty)}
        </Text>
      </Row>
      <ProgressBar label={title} share={score} hue={certainty > 0 ? hue : 'neutral'} />
      {sources.length > 0 && <Text variant="small" tone="quiet">{`From ${listOf(sources)}`}</Text>}
    </Stack>
  );
}

export function Strengths({ children }: { children?: ReactNode }) {
  return (
    <Section title="Strengths so far">
      <Card>
        {strengthSchema.options.map((strength) => (
          <StrengthBar key={strength} strength={strength} />
        ))}
        <Text variant="small" tone="quiet">
          Each starts in the middle. These guide your lessons. They are not a test or a diagnosis.
        </Text>
        {children}
      </Card>
    </Section>
  );
}
