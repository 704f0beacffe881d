import type { Guide } from '@stepwell/domain/careers/guide';
import { FIELDS } from '@stepwell/domain/careers/vocabulary';
import type { Sector } from '@stepwell/domain/catalogue/sectors';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon, type IconName } from '../../kit/Icon';
import { DRAWINGS } from './drawings';
import { Drawn } from './Drawn';
import { INK, WHITE } from './shapes';

type Field = Guide['field'];

/** The drawing for a qualification or a course. A sector that is no kind of work is a school subject. */
export const fieldOfSector = (sector: Sector): Field =>
  (Object.keys(FIELDS) as Field[]).find((field) => FIELDS[field].sector === sector) ?? 'education';

export interface WorkPictureProps {
  field: Field;
  /** On a badge, to tell one job from the others of its kind. */
  icon?: IconName;
  width?: number;
}

/** A kind of work, drawn for the gradient card. */
export function WorkPicture({ field, icon, width = 140 }: WorkPictureProps) {
  const scale = width / 140;
  const badge = 36 * scale;
  return (
    <View aria-hidden style={{ width }}>
      <Svg viewBox="0 0 140 120" width={width} height={120 * scale}>
        <Circle cx={81} cy={61} r={58} fill={WHITE} opacity={0.08} />
        <Circle cx={81} cy={61} r={44} fill={WHITE} opacity={0.08} />
        <Drawn shapes={DRAWINGS[field]} />
      </Svg>
      {icon && (
        <View
          style={[
            { position: 'absolute', left: 4 * scale, top: 0, width: badge, height: badge },
            { borderRadius: badge, backgroundColor: WHITE, alignItems: 'center', justifyContent: 'center' },
          ]}
        >
          <Icon name={icon} size={20 * scale} colour={INK} />
        </View>
      )}
    </View>
  );
}
