import { statusSchema } from '@stepwell/domain/teams/standing';
import type { Grid } from '@stepwell/domain/teams/trainingViews';
import { Card } from '../../kit/Card';
import { Row, Stack } from '../../kit/Layout';
import { Tag } from '../../kit/Tag';
import { Text } from '../../kit/Text';
import { StatusTag } from '../StatusTag';
import { describeUpToDate } from '../teamWords';
import { NOT_ASSIGNED } from './GridCell';

export const columnLetter = (place: number) => String.fromCharCode('A'.charCodeAt(0) + place);

/** What the letters and symbols of a compact grid stand for. */
export function GridKey({ courses }: Pick<Grid, 'courses'>) {
  return (
    <Card>
      {courses.map(({ id, title, totals }, place) => (
        <Row key={id} align="flex-start">
          <Text variant="strong" tone="accent" style={{ minWidth: 16 }}>
            {columnLetter(place)}
          </Text>
          <Stack grow gap="none">
            <Text variant="strong">{title}</Text>
            <Text variant="small" tone="quiet">
              {describeUpToDate(totals)}
            </Text>
          </Stack>
        </Row>
      ))}
      <Row wrap gap="xs">
        {statusSchema.options.map((status) => (
          <StatusTag key={status} status={status} />
        ))}
        <Tag icon="remove" label={NOT_ASSIGNED} />
      </Row>
    </Card>
  );
}
