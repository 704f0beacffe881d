import { placeOfSmaller } from '@stepwell/domain/goals/comparison';
import { useGo } from '../../../navigation/useGo';
import { space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { Card, ListCard } from '../../kit/Card';
import { Icon } from '../../kit/Icon';
import { IconTile } from '../../kit/IconTile';
import { Row, Stack } from '../../kit/Layout';
import { Chevron } from '../../kit/ListRow';
import { Tag } from '../../kit/Tag';
import { Text } from '../../kit/Text';
import { claimOf, CourseTag } from '../CourseTag';
import { kindOf, spokenLine } from '../goalWords';
import { sectorLook } from '../sectorLooks';
import type { Measure, Pair } from './measure';
import { measuresFor, NOT_STATED } from './measures';

const LONGEST_IN_LARGE_TYPE = 14;

function MeasureRow({ measure: { name, icon, read, smaller }, pair }: { measure: Measure; pair: Pair }) {
  const { cramped } = useTheme();
  const isWordy = pair.some((side) => (read(side)?.figure.length ?? 0) > LONGEST_IN_LARGE_TYPE);
  const marked = smaller && placeOfSmaller(pair.map(smaller.amount));
  return (
    <Stack gap="xs" style={{ padding: space.md }}>
      <Row gap="xs">
        <Icon name={icon} size={16} tone="accent" />
        <Text variant="label" tone="accent" level={2}>
          {name}
        </Text>
      </Row>
      <Row stacks gap={cramped ? 'lg' : 'xxl'} align="flex-start">
        {pair.map((side, place) => {
          const { figure, note } = read(side) ?? NOT_STATED;
          const mark = marked === place && smaller?.label;
          return (
            <Stack
              key={place}
              accessible
              role="group"
              aria-label={spokenLine(`${name}: ${side.goal.title}`, figure, note, mark)}
              grow={!cramped}
              gap="xs"
            >
              <Stack gap="none">
                {cramped && <Text variant="caption">{side.goal.title}</Text>}
                <Text variant={isWordy ? 'label' : 'heading'}>{figure}</Text>
                {!!note && (
                  <Text variant="small" tone="quiet">
                    {note}
                  </Text>
                )}
              </Stack>
              {!!mark && <Tag label={mark} hue="good" icon="checkmark" />}
            </Stack>
          );
        })}
      </Row>
    </Stack>
  );
}

/** Two columns, one for each goal. With large text the columns stack, and each figure names its goal. */
export function ComparisonTable({ pair }: { pair: Pair }) {
  const go = useGo();
  const { cramped } = useTheme();
  return (
    <Stack gap="sm">
      <Row stacks gap="sm" align="stretch">
        {pair.map(({ goal }, place) => (
          <Card
            key={place}
            label={spokenLine(goal.title, kindOf(goal))}
            onPress={() => go.to('GoalDetail', { goalType: goal.goalType, goalRef: goal.goalRef })}
            style={[
              { padding: space.md, gap: space.sm, justifyContent: 'flex-start' },
              !cramped && { flex: 1 },
            ]}
          >
            <Row justify="space-between">
              <IconTile {...sectorLook(goal.sector)} size={36} />
              <Chevron />
            </Row>
            <Stack gap="none">
              <Text variant="strong">{goal.title}</Text>
              <Text variant="small" tone="quiet">
                {kindOf(goal)}
              </Text>
            </Stack>
            <CourseTag goal={claimOf(goal)} />
          </Card>
        ))}
      </Row>
      <ListCard>
        {measuresFor(pair).map((measure) => (
          <MeasureRow key={measure.name} measure={measure} pair={pair} />
        ))}
      </ListCard>
    </Stack>
  );
}
