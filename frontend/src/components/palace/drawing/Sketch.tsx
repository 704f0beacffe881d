import type { Size } from '@stepwell/domain/core/geometry';
import type { Scene } from '@stepwell/domain/palace/scene';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { seriesHue } from '../../../theme/colours';
import { Network } from './Network';

export interface Figure extends Size {
  orbs: [x: number, y: number, radius: number, colour: number, due?: 'due'][];
  /** By each orb's place in `orbs`. */
  links?: [from: number, to: number, strength: number][];
  hazy?: boolean;
}

function sceneFrom(figure: Figure): Scene {
  const orbs = figure.orbs.map(([x, y, radius, colour, due], index) => ({
    id: String(index),
    moduleKey: String(colour),
    label: '',
    due: due !== undefined,
    x,
    y,
    radius,
  }));
  const strands = (figure.links ?? []).flatMap(([start, end, strength]) => {
    const [from, to] = [orbs[start], orbs[end]];
    return from && to ? { id: `${start}-${end}`, from, to, strength, far: false } : [];
  });
  const clouds = figure.hazy ? orbs.map((orb) => ({ ...orb, radius: orb.radius * 5 })) : [];
  return { shows: 'concepts', orbs, strands, clouds, specks: [] };
}

/** A picture in the palace's style that stands for nobody's data. It fills its parent. */
export function Sketch({ figure }: { figure: Figure }) {
  return (
    <View aria-hidden style={{ position: 'absolute', inset: 0 }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${figure.width} ${figure.height}`}>
        <Network scene={sceneFrom(figure)} hueOf={(colour) => seriesHue(Number(colour))} />
      </Svg>
    </View>
  );
}
