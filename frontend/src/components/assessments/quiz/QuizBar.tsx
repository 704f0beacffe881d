import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TARGET } from '../../../theme/metrics';
import { Row, Stack } from '../../kit/Layout';
import { ProgressBar } from '../../kit/ProgressBar';
import { Tag } from '../../kit/Tag';
import { Text } from '../../kit/Text';
import { useFocusOnArrival } from '../../kit/useFocusOnArrival';

const clockOf = (seconds: number) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

interface QuizBarProps {
  heading: string;
  answeredShare: number;
  secondsLeft: number | null;
  children?: ReactNode;
}

export function QuizBar({ heading, answeredShare, secondsLeft, children }: QuizBarProps) {
  const start = useFocusOnArrival(heading);
  return (
    <Stack gap="sm">
      <ProgressBar label="Questions answered" share={answeredShare} />
      <Row wrap gap="sm" justify="space-between" style={{ minHeight: TARGET, alignContent: 'center' }}>
        <View ref={start} collapsable={false} tabIndex={-1} aria-live="polite" style={{ maxWidth: '100%' }}>
          <Text variant="label" tone="quiet" level={2}>
            {heading}
          </Text>
        </View>
        {secondsLeft !== null && (
          <View role="timer">
            <Tag
              icon="timer"
              hue={secondsLeft <= 60 ? 'amber' : 'neutral'}
              label={`${clockOf(secondsLeft)} left`}
            />
          </View>
        )}
        {children}
      </Row>
    </Stack>
  );
}
