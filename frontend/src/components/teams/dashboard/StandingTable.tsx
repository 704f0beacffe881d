import { isRenewing, type StandingRow } from '@stepwell/domain/teams/rows';
import type { Sort } from '@stepwell/domain/teams/views';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Card } from '../../kit/Card';
import { Icon } from '../../kit/Icon';
import { Row, Stack } from '../../kit/Layout';
import { ProgressBar } from '../../kit/ProgressBar';
import { Text } from '../../kit/Text';
import { Touchable } from '../../kit/Touchable';
import { Initials } from '../Initials';
import { WAITING } from '../StandingCard';
import { STATUS_LOOKS, StatusTag } from '../StatusTag';
import { describePerson, scoreInWords, shortDate } from '../teamWords';
import type { Arranging } from './StandingControls';

interface Column {
  title: string;
  sort?: Sort;
  flex: number;
  cell: (row: StandingRow, open: () => void) => ReactNode;
}

function Figure({ text, note }: { text: string; note?: string | false }) {
  return (
    <>
      <Text variant="small">{text}</Text>
      {note && (
        <Text variant="caption" tone="quiet">
          {note}
        </Text>
      )}
    </>
  );
}

function Who({ row, onPress }: { row: StandingRow; onPress: () => void }) {
  const { name } = row;
  return (
    <Touchable
      label={`${name} ${describePerson(row)}: see their marks`}
      onPress={onPress}
      style={{ borderRadius: radius.md }}
    >
      <Row>
        <Initials name={name} />
        <Stack grow gap="none">
          <Text variant="label">{name}</Text>
          <Text variant="small" tone="quiet">
            {describePerson(row)}
          </Text>
        </Stack>
      </Row>
    </Touchable>
  );
}

function Progress({ row }: { row: StandingRow }) {
  const { name, progress, status, waitingIds } = row;
  const note = waitingIds.length > 0 ? WAITING : isRenewing(row) && 'Renewal';
  return (
    <>
      <Row gap="sm">
        <Stack grow>
          <ProgressBar label={`${name}: progress`} share={progress / 100} hue={STATUS_LOOKS[status].hue} />
        </Stack>
        <Text variant="small" style={{ minWidth: 44 }}>
          {scoreInWords(progress)}
        </Text>
      </Row>
      {note && (
        <Text variant="caption" tone={note === WAITING ? 'purple' : 'quiet'}>
          {note}
        </Text>
      )}
    </>
  );
}

const COLUMNS: Column[] = [
  { title: 'Name', sort: 'sortName', flex: 26, cell: (row, open) => <Who row={row} onPress={open} /> },
  { title: 'Status', flex: 13, cell: (row) => <StatusTag status={row.status} /> },
  { title: 'Progress', sort: 'progress', flex: 15, cell: (row) => <Progress row={row} /> },
  { title: 'Score', sort: 'score', flex: 8, cell: (row) => <Figure text={scoreInWords(row.score)} /> },
  { title: 'Attempts', sort: 'attempts', flex: 10, cell: (row) => <Figure text={`${row.attempts}`} /> },
  {
    title: 'Completed',
    sort: 'completedOn',
    flex: 12,
    cell: (row) => <Figure text={shortDate(row.completedOn)} note={row.late && 'Late'} />,
  },
  { title: 'Next due', sort: 'dueOn', flex: 12, cell: (row) => <Figure text={shortDate(row.dueOn)} /> },
];

function Heading({ column: { title, sort, flex }, arrangement, onArrange }: Arranging & { column: Column }) {
  const active = sort === arrangement.sort;
  const { descending } = arrangement;
  const [direction, arrow] = descending
    ? (['descending', 'arrow-down'] as const)
    : (['ascending', 'arrow-up'] as const);
  const words = (
    <Text variant="caption" tone={active ? 'text' : 'quiet'}>
      {title}
    </Text>
  );
  return (
    <View role="columnheader" {...(active && { 'aria-sort': direction })} style={{ flex }}>
      {sort ? (
        <Touchable
          label={`${title}: sort`}
          onPress={() => onArrange({ sort, descending: active && !descending })}
          style={{ borderRadius: radius.sm }}
        >
          <Row gap="xs">
            {words}
            <Icon name={active ? arrow : 'swap-vertical'} size={13} tone={active ? 'accent' : 'quiet'} />
          </Row>
        </Touchable>
      ) : (
        words
      )}
    </View>
  );
}

interface StandingTableProps extends Arranging {
  rows: StandingRow[];
  onOpen: (row: StandingRow) => void;
}

export function StandingTable({ rows, onOpen, ...arranging }: StandingTableProps) {
  const { colours } = useTheme();
  return (
    <Card style={{ padding: 0 }}>
      <View role="table" aria-label="Progress by person">
        <Row role="row" style={styles.row}>
          {COLUMNS.map((column) => (
            <Heading key={column.title} column={column} {...arranging} />
          ))}
        </Row>
        {rows.map((row) => (
          <Row key={row.uid} role="row" style={[styles.row, styles.body, { borderColor: colours.divider }]}>
            {COLUMNS.map(({ title, flex, cell }) => (
              <View key={title} role="cell" style={{ flex }}>
                {cell(row, () => onOpen(row))}
              </View>
            ))}
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg },
  body: { paddingVertical: space.sm, borderTopWidth: 1 },
});
