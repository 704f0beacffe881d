import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';

const CENTRED = { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round } as const;
const THICKNESS = 5;

export interface MarkerLook {
  icon: IconName;
  colour: string;
  /** A solid disc. Without it, the marker is a ring. */
  filled?: boolean;
  /** The icon's colour on a solid disc, where the page's would not show. */
  ink?: string;
  /** Its colour, round the marker where the learner is. */
  halo?: string;
}

/** A stop on a trail, in the middle of a square of `room`. */
export function TrailMarker({ icon, colour, filled, ink, halo, room }: MarkerLook & { room: number }) {
  const { page } = useTheme().colours;
  const size = room - (halo ? 14 : 20);
  const disc = { width: size, height: size, borderWidth: 3, borderColor: colour };
  return (
    <View style={[CENTRED, { width: room, height: room, backgroundColor: halo }]}>
      <View style={[CENTRED, disc, { backgroundColor: filled ? colour : page }]}>
        <Icon name={icon} size={Math.round(size * 0.47)} colour={filled ? (ink ?? page) : colour} />
      </View>
    </View>
  );
}

interface Stretch {
  /** The middle of this stop's marker, from the left and from the top. */
  from: number;
  top: number;
  /** The middle of the next stop's marker, from the left. */
  to: number;
  /** Its colour once it has been walked. Until then it is dotted. */
  walked?: string;
}

/** A stop, over the stretch of trail that winds from it to the next. */
export function TrailStop({
  stretch,
  children,
  ...view
}: ViewProps & { stretch: Stretch | null; children: ReactNode }) {
  const { edge } = useTheme().colours;
  const [height, setHeight] = useState(2 * (stretch?.top ?? 0));
  return (
    <View {...view} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {stretch && (
        <View aria-hidden style={{ position: 'absolute', top: stretch.top, pointerEvents: 'none' }}>
          <Svg width={Math.max(stretch.from, stretch.to) + THICKNESS} height={height}>
            <Path
              d={`M${stretch.from} 0C${stretch.from} ${height / 2} ${stretch.to} ${height / 2} ${stretch.to} ${height}`}
              fill="none"
              strokeWidth={THICKNESS}
              strokeLinecap="round"
              stroke={stretch.walked ?? edge}
              strokeDasharray={stretch.walked ? undefined : '1 10'}
            />
          </Svg>
        </View>
      )}
      {children}
    </View>
  );
}
