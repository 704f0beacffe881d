import type { ActivityId } from '@stepwell/domain/suggestions/activities';
import Svg, { Circle } from 'react-native-svg';
import { Drawn } from './Drawn';
import { WHITE } from './shapes';
import { ACTIVITY_DRAWINGS } from './activityDrawings';

/** Drawn for the gradient card. */
export function ActivityPicture({ activity, height }: { activity: ActivityId; height: number }) {
  return (
    <Svg aria-hidden viewBox="0 0 200 140" width="100%" height={height}>
      <Circle cx={100} cy={70} r={69} fill={WHITE} opacity={0.08} />
      <Circle cx={100} cy={70} r={52} fill={WHITE} opacity={0.08} />
      <Drawn shapes={ACTIVITY_DRAWINGS[activity]} />
    </Svg>
  );
}
