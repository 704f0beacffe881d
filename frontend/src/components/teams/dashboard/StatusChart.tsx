import type { LocalDate } from '@stepwell/domain/core/dates';
import { sumBy } from '@stepwell/domain/core/numbers';
import { statusSchema, type Status } from '@stepwell/domain/teams/standing';
import type { Dashboard } from '@stepwell/domain/teams/views';
import { STATUS_NAMES } from '@stepwell/domain/teams/words';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import { Icon } from '../../kit/Icon';
import { Row, Stack } from '../../kit/Layout';
import { Section } from '../../kit/Section';
import { Text } from '../../kit/Text';
import { STATUS_LOOKS } from '../StatusTag';
import { describeUpToDate, shortDate } from '../teamWords';

const STATUSES = statusSchema.options;
const BAND = { cx: 50, cy: 50, r: 43, fill: 'none', strokeWidth: 12 };
const ROUND = 2 * Math.PI * BAND.r;
const GAP = 2;

export function StatusChart({ totals, asOf }: Pick<Dashboard, 'totals'> & { asOf: LocalDate }) {
  const { colours, textScale, wide } = useTheme();
  const peopleIn = (statuses: Status[]) => sumBy(statuses, (status) => totals[status]);
  const everyone = peopleIn(STATUSES);
  // An expiring pass is still a pass.
  const upToDate = peopleIn(['passed', 'expiring']);
  const percentage = `${Math.floor((100 * upToDate) / Math.max(1, everyone))}%`;
  const present = STATUSES.filter((status) => totals[status] > 0);
  const perPerson = (ROUND - (present.length > 1 ? present.length * GAP : 0)) / everyone;
  const side = (wide ? 176 : 132) * (1 + (textScale - 1) * 0.6);

  return (
    <Section title={describeUpToDate(totals)} detail={`On ${shortDate(asOf)}`}>
      <Row wrap gap={wide ? 'xxl' : 'lg'} justify="center">
        <View
          accessible
          role="img"
          aria-label={`${percentage} up to date`}
          style={[styles.ring, { width: side, height: side }]}
        >
          <Svg viewBox="0 0 100 100" width={side} height={side} style={StyleSheet.absoluteFill}>
            {everyone === 0 && <Circle {...BAND} stroke={colours.raised} />}
            {present.map((status, place) => (
              <Circle
                key={status}
                {...BAND}
                stroke={status === 'notStarted' ? colours.edge : colours.hues[STATUS_LOOKS[status].hue].ink}
                strokeDasharray={`${totals[status] * perPerson} ${ROUND}`}
                transform={`rotate(${(360 * (peopleIn(present.slice(0, place)) * perPerson + place * GAP)) / ROUND - 90} 50 50)`}
              />
            ))}
          </Svg>
          <Text variant={wide ? 'display' : 'title'}>{percentage}</Text>
          <Text variant="caption" tone="quiet">
            up to date
          </Text>
        </View>
        <Stack
          role="list"
          aria-label="Totals"
          gap={wide ? 'md' : 'xs'}
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: 140 * textScale }}
        >
          {STATUSES.map((status) => (
            <Row key={status} accessible role="listitem" gap="sm">
              <Icon name={STATUS_LOOKS[status].icon} size={18 * textScale} tone={STATUS_LOOKS[status].hue} />
              <Text variant="small" style={{ flexGrow: 1 }}>
                {STATUS_NAMES[status]}
              </Text>
              <Text variant="strong" style={{ flexShrink: 0 }}>
                {totals[status].toLocaleString('en-GB')}
              </Text>
            </Row>
          ))}
        </Stack>
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
