import type { Milestone } from '@stepwell/domain/routes/route';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ACTIVE_DAY } from '../../theme/colours';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../kit/Icon';
import { Row, Stack } from '../kit/Layout';
import { Chevron } from '../kit/ListRow';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { stepLook } from './routeLooks';

const HALO = 64;
/** How far each marker stands from the edge, so that the trail winds. */
const SWAY = [0, 26, 0, 30, 4, 24];
const CENTRED = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round } as const;

function Marker({ step, current }: { step: Milestone; current: boolean }) {
  const { page, hues } = useTheme().colours;
  const { kind, doneBy } = step;
  const { icon, hue } = stepLook(step);
  const filled = (fill: string, ink = page) => ({ fill, edge: fill, ink });
  const ringed = (ink: string) => ({ fill: page, edge: ink, ink });
  function look() {
    if (doneBy === 'assumed') return { ...ringed(hues.good.ink), name: 'help' as const };
    if (doneBy) return { ...filled(hues.good.ink), name: 'checkmark' as const };
    if (kind === 'job') return { ...filled(ACTIVE_DAY.fill, ACTIVE_DAY.ink), name: icon };
    return { ...(current ? filled(hues.accent.ink) : ringed(hues[hue].ink)), name: icon };
  }
  const { fill, edge, ink, name } = look();
  const size = current ? 50 : 44;
  return (
    <View style={[CENTRED, { width: HALO, height: HALO }, current && { backgroundColor: hues.accent.tint }]}>
      <View
        style={[
          CENTRED,
          { width: size, height: size, borderWidth: 3, borderColor: edge, backgroundColor: fill },
        ]}
      >
        <Icon name={name} size={current ? 24 : 20} colour={ink} />
      </View>
    </View>
  );
}

interface TrailStepProps {
  step: Milestone;
  place: number;
  detail: string;
  current: boolean;
  onPress: () => void;
  /** Under its words. */
  children?: ReactNode;
}

/** One milestone, and the stretch of trail from it to the next. Large text takes the trail's room. */
export function TrailStep({ step, place, detail, current, onPress, children }: TrailStepProps) {
  const { colours, cramped } = useTheme();
  const [height, setHeight] = useState(HALO + space.lg);
  const swayAt = (at: number) => (cramped ? 0 : (SWAY[at % SWAY.length] ?? 0));
  const [from, to] = [swayAt(place) + HALO / 2, swayAt(place + 1) + HALO / 2];
  const isLast = step.kind === 'job';
  return (
    <View
      role="listitem"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={{ paddingBottom: isLast ? 0 : space.lg }}
    >
      {!isLast && !cramped && (
        <View aria-hidden style={{ position: 'absolute', top: HALO / 2, pointerEvents: 'none' }}>
          <Svg width={HALO + space.sm} height={height}>
            <Path
              d={`M${from} 0C${from} ${height / 2} ${to} ${height / 2} ${to} ${height}`}
              fill="none"
              strokeWidth={5}
              strokeLinecap="round"
              stroke={step.doneBy ? colours.hues.good.ink : colours.edge}
              strokeDasharray={step.doneBy ? undefined : '1 10'}
            />
          </Svg>
        </View>
      )}
      <Touchable
        label={`Step ${place + 1}: ${step.title}. ${detail}`}
        onPress={onPress}
        style={{ paddingLeft: swayAt(place), borderRadius: radius.lg }}
      >
        <Row stacks gap="sm" align="flex-start">
          <Marker step={step} current={current} />
          <Row grow={!cramped} gap="xs" style={{ minHeight: HALO }}>
            <Stack grow gap="none">
              <Text variant="strong">{step.title}</Text>
              <Text variant="small" tone="quiet">
                {detail}
              </Text>
            </Stack>
            {!cramped && <Chevron />}
          </Row>
        </Row>
      </Touchable>
      {children && (
        <Stack style={{ marginTop: space.sm, marginLeft: cramped ? 0 : swayAt(place) + HALO + space.sm }}>
          {children}
        </Stack>
      )}
    </View>
  );
}
