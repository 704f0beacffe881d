import { chunked } from '@stepwell/domain/core/lists';
import { sumBy } from '@stepwell/domain/core/numbers';
import { textWidth } from '@stepwell/domain/core/wrapping';
import { cellsOf, saidCell, tallyIn } from '@stepwell/domain/diagrams/kinds/table';
import { Platform, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Row } from '../kit/Layout';
import { MathsText } from '../markdown/MathsText';
import type { DrawingProps } from './drawing';

const PADDING = 6;

function Cell({ text, strong }: { text: string; strong?: boolean }) {
  const { colours, textScale } = useTheme();
  const marks = tallyIn(text);
  if (!marks)
    return (
      <MathsText text={text} variant={strong ? 'label' : 'small'} tone={text === '?' ? 'amber' : 'text'} />
    );
  return (
    <Row wrap gap="xs" accessible role="img" aria-label={saidCell(text)}>
      {Array.from({ length: Math.ceil(marks / 5) }, (_, gate) => (
        <Svg key={gate} width={26 * textScale} height={20 * textScale} viewBox="0 0 26 20">
          <Path
            d={['M5 2v16', 'M10 2v16', 'M15 2v16', 'M20 2v16', 'M1 15L24 5']
              .slice(0, marks - 5 * gate)
              .join('')}
            stroke={colours.text}
            strokeWidth={1.6}
            strokeLinecap="round"
          />
        </Svg>
      ))}
    </Row>
  );
}

/** Nothing scrolls sideways. A wide table is cut into several that repeat its first column, or else becomes a list. */
export function TableDrawing({ diagram, width }: DrawingProps<'table'>) {
  const { colours, type } = useTheme();
  const { fontSize, letterSpacing } = type('label');
  const rows = cellsOf(diagram.rows);
  const [headings = [], ...body] = rows;
  const widthOf = (text: string) => textWidth(text, fontSize, letterSpacing);
  // No word breaks, and no cell runs far past three lines.
  const needOf = (column: number) =>
    2 * PADDING +
    Math.max(
      ...rows.flatMap(({ [column]: cell = '' }) => [widthOf(cell) / 3, ...cell.split(' ').map(widthOf)]),
    );
  const wishOf = (column: number) =>
    2 * PADDING + Math.max(...rows.map(({ [column]: cell = '' }) => widthOf(cell)));
  const fits = (columns: number[]) => sumBy(columns, needOf) <= width - 2;

  const others = headings.map((_, column) => column).slice(1);
  const parts = others
    .map((count) => chunked(others, Math.ceil(others.length / count)).map((columns) => [0, ...columns]))
    .find((tables) => tables.every(fits));

  const frame = {
    borderWidth: 1,
    borderColor: colours.edge,
    borderRadius: radius.md,
    overflow: 'hidden',
  } as const;
  const head = colours.hues.accent.tint;
  if (!parts) {
    return body.map(([name = '', ...cells], row) => (
      <View key={row} style={frame}>
        <View style={{ padding: space.sm, backgroundColor: head }}>
          <Cell strong text={[headings[0], name].filter(Boolean).join(': ')} />
        </View>
        {cells.map((cell, column) => (
          <Row
            key={column}
            wrap
            gap="sm"
            justify="space-between"
            style={{ paddingHorizontal: space.sm, paddingVertical: space.xs }}
          >
            <MathsText text={headings[column + 1] ?? ''} variant="small" tone="quiet" />
            <Cell strong text={cell} />
          </Row>
        ))}
      </View>
    ));
  }
  return parts.map((columns, part) => (
    <View key={part} role="table" aria-label={diagram.title} style={frame}>
      {rows.map((cells, row) => (
        <Row
          key={row}
          role="row"
          gap="none"
          style={row % 2 === 0 && { backgroundColor: row ? colours.hues.neutral.tint : head }}
        >
          {columns.map((column) => (
            <View
              key={column}
              role={row === 0 && cells[column] ? 'columnheader' : 'cell'}
              // A phone's screen reader has no tables, so each cell names its column.
              {...(Platform.OS !== 'web' &&
                row > 0 && {
                  accessible: true,
                  'aria-label': `${headings[column]}: ${saidCell(cells[column] ?? '')}`,
                })}
              style={{
                flexBasis: needOf(column),
                flexGrow: 10 + wishOf(column) - needOf(column),
                paddingHorizontal: PADDING,
                paddingVertical: space.sm,
              }}
            >
              <Cell text={cells[column] ?? ''} strong={row === 0 || column === 0} />
            </View>
          ))}
        </Row>
      ))}
    </View>
  ));
}
