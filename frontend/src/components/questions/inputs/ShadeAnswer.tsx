import { clamp } from '@stepwell/domain/core/numbers';
import { countOf } from '@stepwell/domain/core/wording';
import { isWhole } from '@stepwell/domain/questions/maths/graduation';
import { quantityOf } from '@stepwell/domain/questions/quantity';
import type { ShownOf } from '@stepwell/domain/questions/shown';
import { cellsOf, MOST_SPLITS, shading } from '@stepwell/domain/questions/types/shade';
import { Fragment, type ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import { Label, useLabelSize } from '../../diagrams/drawing';
import { sizeToFit } from '../../diagrams/geometry';
import { Announced } from '../../kit/Announced';
import { Card } from '../../kit/Card';
import { IconButton } from '../../kit/IconButton';
import { Row } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { MathsText } from '../../markdown/MathsText';
import type { AnswerProps } from '../answerProps';
import { Board, useBoardSize, type Spot } from '../boards/Board';
import { hueOf, VerdictIcon, verdictIf } from '../verdicts';

/** With more parts than this, a tap shades every part up to the one tapped. */
const MOST_ONE_BY_ONE = 25;
const LONGEST_BAR = 7;

/** The rows that make the squarest grid. */
function rowsFor(parts: number): number {
  let rows = parts <= LONGEST_BAR ? 1 : Math.floor(Math.sqrt(parts));
  while (parts % rows !== 0) rows -= 1;
  return rows;
}

interface CounterProps {
  labels: [string, string];
  message: string;
  onStep?: (by: number) => void;
  children: ReactNode;
}

function Counter({ labels: [fewer, more], message, onStep, children }: CounterProps) {
  return (
    <Row gap="xs">
      {onStep && <IconButton repeats icon="remove" hue="neutral" label={fewer} onPress={() => onStep(-1)} />}
      <Announced message={message} style={{ flex: 1 }}>
        <Row gap="xs" justify="center" wrap>
          {children}
        </Row>
      </Announced>
      {onStep && <IconButton repeats icon="add" hue="neutral" label={more} onPress={() => onStep(1)} />}
    </Row>
  );
}

export function ShadeAnswer({ question, response, onChange, marking }: AnswerProps<ShownOf<'shade'>>) {
  const { whole, unit } = question;
  const { colours } = useTheme();
  const board = useBoardSize(400);
  const labelSize = useLabelSize().size + 4;
  const verdict = verdictIf(marking?.right);
  const hue = verdict ? hueOf(verdict) : 'teal';

  const cells = cellsOf(response.length > 0 ? response : shading(0, question.parts ?? 1));
  const [parts, shaded] = [cells.length, cells.filter(Boolean).length];
  const rows = question.parts ? rowsFor(parts) : 1;
  const columns = parts / rows;
  const gap = columns > LONGEST_BAR ? 3 : 6;
  const wide = (board.width + gap) / columns;
  const high = rows === 1 ? 84 : Math.min(wide, 84, 320 / rows);

  const worth = (count: number) =>
    whole && isWhole((whole * 100) / parts) && quantityOf((whole * count) / parts, unit);
  const each = worth(1);
  const size = each && sizeToFit(each, wide - gap, labelSize);

  const flip = (flipped: number) =>
    onChange([cells.map((on, place) => (on === (place === flipped) ? 0 : 1)).join('')]);
  function pick({ x, y }: Spot) {
    const place =
      clamp(Math.floor(y / high), 0, rows - 1) * columns + clamp(Math.floor(x / wide), 0, columns - 1);
    if (parts > MOST_ONE_BY_ONE) onChange(shading(place + 1, parts));
    else flip(place);
  }
  function split(by: number) {
    const next = clamp(parts + by, 1, MOST_SPLITS);
    onChange(shading(Math.min(shaded, next), next));
  }
  const status = `${shaded} of ${countOf(parts, 'equal part')} shaded`;

  return (
    <Card>
      {!question.parts && !marking && (
        <Counter
          labels={['Split into fewer parts', 'Split into more parts']}
          message={countOf(parts, 'part')}
          onStep={split}
        >
          <Text variant="strong" centred>
            {parts === 1 ? 'One whole' : `${parts} equal parts`}
          </Text>
        </Counter>
      )}
      {!!whole && <Text variant="small" tone="quiet" centred>{`${quantityOf(whole, unit)} in all`}</Text>}
      <Board {...board} height={rows * high - gap} label={status} onPick={marking ? undefined : pick}>
        {cells.map((on, place) => {
          const [x, y] = [(place % columns) * wide, Math.floor(place / columns) * high];
          return (
            <Fragment key={place}>
              <Rect
                x={x + 0.5}
                y={y + 0.5}
                width={wide - gap - 1}
                height={high - gap - 1}
                rx={gap * 1.6}
                fill={on ? colours.hues[hue].ink : colours.raised}
                stroke={on ? colours.hues[hue].ink : colours.edge}
              />
              {!!each && !!size && (
                <Label
                  x={x + (wide - gap) / 2}
                  y={y + (high - gap) / 2}
                  text={each}
                  size={size}
                  tone={on ? 'page' : 'quiet'}
                />
              )}
            </Fragment>
          );
        })}
      </Board>
      <Counter
        labels={['Shade one part fewer', 'Shade one part more']}
        message={status}
        onStep={marking ? undefined : (by) => flip(by > 0 ? cells.indexOf(false) : cells.lastIndexOf(true))}
      >
        <VerdictIcon verdict={verdict} />
        <MathsText
          variant="subheading"
          centred
          text={shaded > 0 ? `Shaded: ${shaded}/${parts}` : 'None shaded'}
        />
        {shaded > 0 && !!each && <Text variant="subheading" tone={hue}>{`= ${worth(shaded)}`}</Text>}
      </Counter>
    </Card>
  );
}
