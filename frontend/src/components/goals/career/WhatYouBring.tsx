import { countOf } from '@stepwell/domain/core/wording';
import type { whatYouBring } from '@stepwell/domain/suggestions/careerMoves';
import { useTheme } from '../../../theme/useTheme';
import { HeroCard } from '../../kit/Card';
import { Icon } from '../../kit/Icon';
import { Row, Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { HeadStart } from './CareerChangeCard';

const SKILLS_NAMED = 4;

export function WhatYouBring({ skills, jobCount }: ReturnType<typeof whatYouBring>) {
  const { colours, cramped } = useTheme();
  return (
    <HeroCard>
      <Row>
        <Stack grow gap="none">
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
        {!cramped && <HeadStart ink={colours.onFill} />}
      </Row>
      <Stack gap="sm">
        {skills.slice(0, SKILLS_NAMED).map(({ id, name, uses }) => (
          <Row key={id} stacks gap={cramped ? 'none' : 'sm'}>
            {!cramped && <Icon name="checkmark-circle" size={18} tone="onFill" />}
            <Stack grow={!cramped}>
              <Text variant="label" tone="onFill">
                {name}
              </Text>
            </Stack>
            <Text variant="small" tone="onFill">
              {countOf(uses, 'job')}
            </Text>
          </Row>
        ))}
      </Stack>
    </HeroCard>
  );
}
