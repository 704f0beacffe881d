import type { TutorId } from '@stepwell/domain/tutors/tutorId';
import { TUTORS } from '@stepwell/domain/tutors/tutors';
import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import { WHITE, type Mark } from './portraits/drawing';
import { DRAWINGS } from './portraits/drawings';
import { bodyOf, HEAD_TILT, headOf, type Mood } from './portraits/face';

/** Below this size the face fills more of the circle, so that its expression can be read. */
const CLOSE_UP_BELOW = 48;

interface TutorPortraitProps {
  id: TutorId;
  size: number;
  mood?: Mood;
}

const paths = (marks: Mark[] = []) => marks.map((mark, layer) => <Path key={layer} {...mark} />);

/** Decoration: the tutor's name is always given in words nearby. */
export const TutorPortrait = memo(function TutorPortrait({ id, size, mood = 'calm' }: TutorPortraitProps) {
  const frame = `portrait${useId().replace(/\W/g, '')}`;
  const drawing = DRAWINGS[id];
  const closeUp = size < CLOSE_UP_BELOW;
  const tilt = `rotate(${HEAD_TILT[mood]} 60 76)`;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Defs>
          <ClipPath id={frame}>
            <Circle cx={60} cy={60} r={60} />
          </ClipPath>
        </Defs>
        <Circle cx={60} cy={60} r={60} fill={TUTORS[id].colour} />
        <Circle cx={60} cy={56} r={46} fill={WHITE} opacity={0.22} />
        <G strokeLinecap="round" strokeLinejoin="round">
          <G clipPath={`url(#${frame})`}>
            <G transform={closeUp ? 'translate(-14 -4) scale(1.2)' : 'translate(-4 -1) scale(1.05)'}>
              <G transform={tilt}>{paths(drawing.behindHead)}</G>
              {paths(bodyOf(drawing))}
              <G transform={tilt}>{paths(headOf(drawing, mood))}</G>
            </G>
          </G>
          <G transform="translate(97 98) rotate(8)">{paths(drawing.prop)}</G>
        </G>
      </Svg>
    </View>
  );
});
