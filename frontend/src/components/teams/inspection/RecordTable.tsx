import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Card } from '../../kit/Card';
import { Row, Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';

export interface Column<Entry> {
  title: string;
  flex: number;
  cell: (row: Entry) => ReactNode;
}

/** The room that every column needs at the usual text size. */
const FULL_WIDTH = 760;

/** A fact, with quieter lines under it. */
export function Cell({
  text,
  notes = [],
  strong,
}: {
  text: string;
  notes?: (string | false)[];
  strong?: boolean;
}) {
  const under = notes.filter(Boolean).join('\n');
  return (
    <>
      <Text selectable variant={strong ? 'label' : 'small'}>
        {text}
      </Text>
      {under !== '' && (
        <Text selectable variant="caption" tone="quiet">
          {under}
        </Text>
      )}
    </>
  );
}

/** On a phone, all but the first column share one, and each keeps its heading. */
function folded<Entry>(columns: Column<Entry>[]): Column<Entry>[] {
  const rest = (row: Entry) => (
    <Stack gap="sm">
      {columns.slice(1).map(({ title, cell }) => (
        <View key={title}>
          <Text variant="caption" tone="accent">
            {title}
          </Text>
          {cell(row)}
        </View>
      ))}
    </Stack>
  );
  return [
    ...columns.slice(0, 1).map((first) => ({ ...first, flex: 2 })),
    { title: 'Record', flex: 3, cell: rest },
  ];
}

interface RecordTableProps<Entry> {
  label: string;
  /** The first heads each row. */
  columns: Column<Entry>[];
  rows: Entry[];
}

export function RecordTable<Entry extends { id: string }>({ label, columns, rows }: RecordTableProps<Entry>) {
  const { colours, wide, cramped, textScale } = useTheme();
  const room = (useWindowDimensions().width - (wide ? layout.sidebar : 0)) / textScale;
  const shown = room >= FULL_WIDTH ? columns : folded(columns);
  const share = (flex: number) => !cramped && { flex, minWidth: 0 };
  return (
    <Card style={{ padding: 0, overflow: 'hidden' }}>
      <View role="table" aria-label={label}>
        <Row role="row" style={[styles.row, { backgroundColor: colours.raised }]}>
          {shown.map(({ title, flex }) => (
            <View key={title} role="columnheader" style={share(flex)}>
              <Text variant="caption">{title}</Text>
            </View>
          ))}
        </Row>
        {rows.map((row) => (
          <Row
            key={row.id}
            role="row"
            stacks
            align="flex-start"
            style={[styles.row, { borderTopWidth: 1, borderColor: colours.divider }]}
          >
            {shown.map(({ title, flex, cell }, place) => (
              <View key={title} role={place === 0 ? 'rowheader' : 'cell'} style={share(flex)}>
                {cell(row)}
              </View>
            ))}
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { padding: space.md } });
