import { nameChangeOf } from '@stepwell/domain/teams/renaming';
import type { Grid } from '@stepwell/domain/teams/trainingViews';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Card } from '../../kit/Card';
import { Row, Stack } from '../../kit/Layout';
import { RowBody } from '../../kit/ListRow';
import { Text } from '../../kit/Text';
import { Initials } from '../Initials';
import { describePerson, describeUpToDate } from '../teamWords';
import { GridCell, type GridCellProps } from './GridCell';
import { columnLetter, GridKey } from './GridKey';

/** The least room for a name and for each course, at the usual text size. */
const WORDS = { name: 260, course: 140 };
const SYMBOLS = { name: 116, course: TARGET };

type GridProps = Pick<Grid, 'courses' | 'rows'> & Pick<GridCellProps, 'onOpen'>;

function Table({ courses, rows, onOpen, compact }: GridProps & { compact: boolean }) {
  const { colours } = useTheme();
  const nameColumn = compact ? styles.rest : { width: WORDS.name };
  const courseColumn = compact ? styles.symbol : styles.rest;
  const line = { paddingLeft: compact ? space.md : space.lg, paddingVertical: compact ? space.xs : space.md };
  return (
    <Card style={{ padding: 0 }}>
      <View role="table" aria-label="People by course">
        <Row role="row" gap="none" align="flex-end" style={[line, styles.head]}>
          <View role="columnheader" style={nameColumn}>
            <Text variant="caption" tone="quiet">
              Name
            </Text>
          </View>
          {courses.map(({ id, title, totals }, place) => (
            <View
              key={id}
              role="columnheader"
              aria-label={title}
              style={[courseColumn, compact && styles.centred]}
            >
              <Text variant={compact ? 'strong' : 'label'} tone={compact ? 'accent' : 'text'}>
                {compact ? columnLetter(place) : title}
              </Text>
              {!compact && (
                <Text variant="caption" tone="quiet">
                  {describeUpToDate(totals)}
                </Text>
              )}
            </View>
          ))}
        </Row>
        {rows.map((person) => (
          <Row
            key={person.uid}
            role="row"
            gap="none"
            style={[line, { borderTopWidth: 1, borderColor: colours.divider }]}
          >
            <Row role="rowheader" style={nameColumn}>
              {!compact && <Initials name={person.name} />}
              <Stack grow gap="none">
                <Text variant="label">{person.name}</Text>
                {(!compact || person.renamed) && (
                  <Text variant="small" tone="quiet">
                    {compact ? nameChangeOf(person) : describePerson(person)}
                  </Text>
                )}
              </Stack>
            </Row>
            {courses.map(({ id, title }, place) => (
              <View key={id} role="cell" style={courseColumn}>
                <GridCell title={title} row={person.cells[place]} compact={compact} onOpen={onOpen} />
              </View>
            ))}
          </Row>
        ))}
      </View>
    </Card>
  );
}

function Cards({ courses, rows, onOpen }: GridProps) {
  const { textScale } = useTheme();
  return rows.map((person) => (
    <Card key={person.uid}>
      <RowBody title={person.name} detail={describePerson(person)} />
      {courses.map(({ id, title }, place) => (
        <Row key={id} wrap gap="xs">
          <Text variant="small" style={{ flexGrow: 1, flexShrink: 1, flexBasis: WORDS.course * textScale }}>
            {title}
          </Text>
          <GridCell title={title} row={person.cells[place]} onOpen={onOpen} />
        </Row>
      ))}
    </Card>
  ));
}

/** A table of words where there is room, of symbols on a phone, and a card for each person when neither fits. */
export function TrainingGrid(grid: GridProps) {
  const { textScale } = useTheme();
  const [width, setWidth] = useState<number | null>(null);
  const { length } = grid.courses;
  const roomForWords = (width ?? 0) >= (WORDS.name + length * WORDS.course) * textScale;
  const roomForSymbols = (width ?? 0) >= SYMBOLS.name * textScale + length * SYMBOLS.course;
  return (
    <Stack onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {roomForSymbols && !roomForWords && <GridKey courses={grid.courses} />}
      {roomForSymbols && <Table {...grid} compact={!roomForWords} />}
      {!roomForSymbols && width !== null && <Cards {...grid} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: { paddingVertical: space.md },
  rest: { flex: 1, minWidth: 0, paddingRight: space.sm },
  symbol: { width: SYMBOLS.course },
  centred: { alignItems: 'center' },
});
