import type { Milestone } from '@stepwell/domain/routes/route';
import { type ReactNode } from 'react';
import { ACTIVE_DAY } from '../../theme/colours';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Row, Stack } from '../kit/Layout';
import { Chevron } from '../kit/ListRow';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { TrailMarker, TrailStop, type MarkerLook } from '../kit/Trail';
import { stepLook } from './routeLooks';

const HALO = 64;
/** How far each marker stands from the edge, so that the trail winds. */
const SWAY = [0, 26, 0, 30, 4, 24];

function Marker({ step, current }: { step: Milestone; current: boolean }) {
  const { hues } = useTheme().colours;
  const { kind, doneBy } = step;
  const { icon, hue } = stepLook(step);
  function look(): MarkerLook {
    if (doneBy === 'assumed') return { icon: 'help', colour: hues.good.ink };
    if (doneBy) return { icon: 'checkmark', colour: hues.good.ink, filled: true };
    if (kind === 'job') return { icon, colour: ACTIVE_DAY.fill, ink: ACTIVE_DAY.ink, filled: true };
    return { icon, colour: hues[current ? 'accent' : hue].ink, filled: current };
  }
  return <TrailMarker {...look()} room={HALO} halo={current ? hues.accent.tint : undefined} />;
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

  const swayAt = (at: number) => (cramped ? 0 : (SWAY[at % SWAY.length] ?? 0));
  const [from, to] = [swayAt(place) + HALO / 2, swayAt(place + 1) + HALO / 2];
  const walked = step.doneBy ? colours.hues.good.ink : undefined;
  const isLast = step.kind === 'job';
  return (
    <TrailStop
      role="listitem"
      stretch={isLast || cramped ? null : { from, to, top: HALO / 2, walked }}
      style={{ paddingBottom: isLast ? 0 : space.lg }}
    >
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
    </TrailStop>
  );
}
