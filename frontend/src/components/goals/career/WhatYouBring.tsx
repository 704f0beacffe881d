import { countOf } from '@stepwell/domain/core/wording';
import type { whatYouBring } from '@stepwell/domain/suggestions/careerMoves';
import { View } from 'react-native';
import { radius } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Row, Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { PictureCard } from '../../pictures/PictureCard';

const SKILLS_NAMED = 4;

export function WhatYouBring({ skills, jobCount }: ReturnType<typeof whatYouBring>) {
  const { colours, cramped } = useTheme();
  const mostUses = Math.max(1, ...skills.map(({ uses }) => uses));
  return (
    <PictureCard hero name="bridge">
      <Stack gap="none">
        <Text variant="small" tone="onFill" level={2}>
          What you already bring
        </Text>
        <Text variant={cramped ? 'heading' : 'display'} tone="onFill">
          {countOf(skills.length, 'skill')}
        </Text>
        {jobCount > 1 && (
          <Text variant="small" tone="onFill">{`${jobCount} other jobs use two or more.`}</Text>
        )}
      </Stack>
      <Stack>
        {skills.slice(0, SKILLS_NAMED).map(({ id, name, uses }) => (
          <Stack key={id} gap="xs">
            <Row stacks gap={cramped ? 'none' : 'sm'}>
              <Stack grow={!cramped}>
                <Text variant="label" tone="onFill">
                  {name}
                </Text>
              </Stack>
              <Text variant="small" tone="onFill">
                {countOf(uses, 'job')}
              </Text>
            </Row>
            <View
              style={{
                width: `${(100 * uses) / mostUses}%`,
                height: 6,
                borderRadius: radius.round,
                backgroundColor: colours.onFill,
                opacity: 0.7,
              }}
            />
          </Stack>
        ))}
      </Stack>
    </PictureCard>
  );
}
