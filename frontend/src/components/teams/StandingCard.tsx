import type { StandingRow } from '@stepwell/domain/teams/rows';
import { STATUS_NAMES } from '@stepwell/domain/teams/words';
import type { ReactNode } from 'react';
import { Card } from '../kit/Card';
import { Row, Stack } from '../kit/Layout';
import { ProgressBar } from '../kit/ProgressBar';
import { Tag } from '../kit/Tag';
import { Text } from '../kit/Text';
import { STATUS_LOOKS, StatusTag } from './StatusTag';
import { describeDates, describeMarks } from './teamWords';

export const WAITING = 'Waiting for review';

interface StandingCardProps {
  title: string;
  /** Under the title. */
  note?: string;
  row: StandingRow;
  leading?: ReactNode;
  onPress: () => void;
}

export function StandingCard({ title, note, row, leading, onPress }: StandingCardProps) {
  const waiting = row.waitingIds.length > 0;
  const spoken = [
    title,
    note,
    STATUS_NAMES[row.status],
    describeDates(row),
    describeMarks(row),
    waiting && WAITING,
  ];
  return (
    <Card label={spoken.filter(Boolean).join('. ')} onPress={onPress}>
      <Row align="flex-start">
        {leading}
        <Stack grow gap="sm">
          <Row wrap gap="xs" justify="space-between">
            <Text variant="strong">{title}</Text>
            <StatusTag status={row.status} />
          </Row>
          {!!note && (
            <Text variant="small" tone="quiet">
              {note}
            </Text>
          )}
          <ProgressBar label="Progress" share={row.progress / 100} hue={STATUS_LOOKS[row.status].hue} />
          <Stack gap="none">
            <Text variant="small">{describeMarks(row)}</Text>
            <Text variant="small" tone="quiet">
              {describeDates(row)}
            </Text>
          </Stack>
          {waiting && <Tag label={WAITING} hue="purple" icon="file-tray-full" />}
        </Stack>
      </Row>
    </Card>
  );
}
