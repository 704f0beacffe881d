import { chunked } from '@stepwell/domain/core/lists';
import { textWidth } from '@stepwell/domain/core/wrapping';
import { columnsFor, digitOf } from '@stepwell/domain/diagrams/kinds/placeValue';
import { Fragment } from 'react';
import Svg, { Circle, Path, Polygon, Rect } from 'react-native-svg';
import { seriesHue } from '../../theme/colours';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { MathsText } from '../markdown/MathsText';
import { Label, useLabelSize, type DrawingProps } from './drawing';
import { arc } from './figures/marks';

interface Counter {
  group: number;
  /** Less than 1 for part of a counter. */
  share: number;
  crossed?: boolean;
}

const LARGEST_CELL = 40;

/** Every other group has a ring, so that colour is not all that tells neighbours apart. */
function Tray({
  counters,
  across,
  cell,
  framed,
}: {
  counters: Counter[];
  across: number;
  cell: number;
  framed?: boolean;
}) {
  const { colours } = useTheme();
  const cells = framed ? 10 : counters.length;
  return (
    <Svg width={across * cell + 2} height={Math.ceil(cells / across) * cell + 2} style={{ flexShrink: 0 }}>
      {Array.from({ length: cells }, (_, place) => {
        const [x, y] = [1 + ((place % across) + 0.5) * cell, 1 + (Math.floor(place / across) + 0.5) * cell];
        const { group = 0, share = 0, crossed } = counters[place] ?? {};
        const r = cell * 0.38;
        return (
          <Fragment key={place}>
            {framed && (
              <Rect
                x={x - cell / 2}
                y={y - cell / 2}
                width={cell}
                height={cell}
                fill="none"
                stroke={colours.edge}
                strokeWidth={1.5}
              />
            )}
            {share > 0 && (
              <Polygon
                points={[{ x, y }, ...arc({ x, y }, r, -90, -360 * share)]
                  .map((point) => `${point.x},${point.y}`)
                  .join(' ')}
                fill={colours.hues[seriesHue(group)].ink}
                opacity={crossed ? 0.35 : 1}
              />
            )}
            {share === 1 && group % 2 === 1 && (
              <Circle cx={x} cy={y} r={r / 2} fill="none" stroke={colours.card} strokeWidth={2} />
            )}
            {crossed && (
              <Path
                d={`M${x - r} ${y + r}L${x + r} ${y - r}`}
                stroke={colours.text}
                strokeWidth={2.5}
                strokeLinecap="round"
              />
            )}
          </Fragment>
        );
      })}
    </Svg>
  );
}

function Meaning({ group, text }: { group: number; text: string }) {
  return (
    <Row gap="xs">
      <Tray counters={[{ group, share: 1 }]} across={1} cell={26} />
      <MathsText variant="small" text={text} />
    </Row>
  );
}

export function CountersDrawing({ diagram: { groups, frames, each }, width }: DrawingProps<'counters'>) {
  const sets = groups.map(
    ({ count, crossed, label, across = Math.min(10, Math.ceil(count) || 1) }, group) => ({
      label,
      across,
      counters: Array.from({ length: Math.ceil(count) }, (_, place) => ({
        group: each ? 0 : group,
        share: Math.min(1, count - place),
        crossed: place >= count - crossed,
      })),
    }),
  );
  const tens = chunked(
    sets.flatMap(({ counters }) => counters),
    10,
  );
  const widest = Math.max(...sets.map(({ across }) => across));
  const cell = Math.min(
    LARGEST_CELL,
    Math.floor(frames ? (width - space.md - 4) / (tens.length > 2 ? 10 : 5) : (width - 2) / widest),
  );
  return (
    <>
      {frames && (
        <Row wrap>
          {tens.map((counters, place) => (
            <Tray key={place} framed counters={counters} across={5} cell={cell} />
          ))}
        </Row>
      )}
      {sets.map(({ label, ...tray }, group) =>
        frames ? (
          !!label && <Meaning key={group} group={group} text={label} />
        ) : (
          <Stack key={group} gap="none">
            {!!label && <MathsText variant="small" text={label} />}
            <Tray {...tray} cell={cell} />
          </Stack>
        ),
      )}
      {!!each && <Meaning group={0} text={`stands for ${each}`} />}
    </>
  );
}

export function PlaceValueDrawing({ diagram: { numbers, counters }, width }: DrawingProps<'placeValue'>) {
  const { colours } = useTheme();
  const { size, laneHeight } = useLabelSize();
  const columns = columnsFor(numbers);
  const cell = Math.min(96, width / columns.length);
  const isNamed = columns.every(({ name }) => textWidth(name, size) <= cell - 2);
  const headSize = isNamed
    ? size
    : Math.min(size, ...columns.map(({ short }) => (cell - 4) / textWidth(short, 1)));
  const pitch = Math.min(18, (cell - 6) / 3);
  const digitHeight = size + 30;
  const row = digitHeight + (counters ? 3 * pitch + 6 : 0);
  const height = laneHeight + 4 + numbers.length * row;
  return (
    <>
      <Svg width={cell * columns.length} height={height} style={{ alignSelf: 'center' }}>
        {columns.map(({ short, name, power }, column) => {
          // A column keeps its colour from one chart to the next.
          const hue = seriesHue(power + 7);
          const { ink, tint } = colours.hues[hue];
          const x = (column + 0.5) * cell;
          return (
            <Fragment key={power}>
              <Rect x={column * cell + 1.5} width={cell - 3} height={height} rx={8} fill={tint} />
              <Label x={x} y={laneHeight / 2 + 3} text={isNamed ? name : short} tone={hue} size={headSize} />
              {numbers.map((number, place) => {
                const [top, digit] = [laneHeight + place * row, digitOf(number, power)];
                return (
                  <Fragment key={place}>
                    <Label x={x} y={top + digitHeight / 2} text={digit} size={size + 12} />
                    {power === -1 && !!digit && (
                      <Circle cx={column * cell} cy={top + digitHeight * 0.66} r={3.5} fill={colours.text} />
                    )}
                    {counters &&
                      Array.from({ length: Number(digit) }, (_, dot) => (
                        <Circle
                          key={dot}
                          cx={x + ((dot % 3) - 1) * pitch}
                          cy={top + digitHeight + (Math.floor(dot / 3) + 0.5) * pitch}
                          r={pitch * 0.4}
                          fill={ink}
                        />
                      ))}
                  </Fragment>
                );
              })}
            </Fragment>
          );
        })}
      </Svg>
      {!isNamed && (
        <Text variant="small" tone="quiet">
          {columns.map(({ short, name }) => `${short}:\u00A0${name}`).join(', ')}
        </Text>
      )}
    </>
  );
}
