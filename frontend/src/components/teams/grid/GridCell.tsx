import type { StandingRow } from '@stepwell/domain/teams/rows';
import { STATUS_NAMES } from '@stepwell/domain/teams/words';
import { View } from 'react-native';
import { radius } from '../../../theme/metrics';
import { IconTile } from '../../kit/IconTile';
import { Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { Touchable } from '../../kit/Touchable';
import { STATUS_LOOKS, StatusTag } from '../StatusTag';
import { describeDates, shortDate } from '../teamWords';

export const NOT_ASSIGNED = 'Not assigned';

export interface GridCellProps {
  /** The course's. */
  title: string;
  row?: StandingRow | null;
  /** A symbol and no words. */
  compact?: boolean;
  onOpen: (opened: { title: string; row: StandingRow }) => void;
}

function mainDate({ status, completedOn, dueOn }: StandingRow): string {
  return status === 'passed' ? `On ${shortDate(completedOn)}` : `Due ${shortDate(dueOn)}`;
}

export function GridCell({ title, row, compact, onOpen }: GridCellProps) {
  if (!row) {
    return (
      <View accessible role="img" aria-label={NOT_ASSIGNED} style={compact && { alignItems: 'center' }}>
        <Text variant="small" tone="quiet">
          {compact ? '–' : NOT_ASSIGNED}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      label={`${STATUS_NAMES[row.status]} ${compact ? describeDates(row) : mainDate(row)}: ${row.name}, ${title}`}
      onPress={() => onOpen({ title, row })}
      style={{ borderRadius: radius.md }}
    >
      {compact ? (
        <Stack align="center">
          <IconTile size={36} {...STATUS_LOOKS[row.status]} />
        </Stack>
      ) : (
        <Stack gap="xs">
          <StatusTag status={row.status} />
          <Text variant="caption" tone="quiet">
            {mainDate(row)}
          </Text>
        </Stack>
      )}
    </Touchable>
  );
}
