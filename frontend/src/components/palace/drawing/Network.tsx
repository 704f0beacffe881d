import type { Orb, Scene } from '@stepwell/domain/palace/scene';
import { memo, useId } from 'react';
import { Circle } from 'react-native-svg';
import type { Growth } from '../../../hooks/palace/useGrowth';
import type { HueOf } from '../../../hooks/palace/useModuleHues';
import { Links } from './Links';
import { Neuron } from './Neuron';
import { paintOf, Paints } from './Paints';

const CLOUD_OPACITY = 0.24;

interface NetworkProps {
  scene: Scene;
  hueOf: HueOf;
  growth?: Growth;
}

/** The glowing network, to go inside an Svg. */
export const Network = memo(function Network({ scene, hueOf, growth = () => 1 }: NetworkProps) {
  const paints = useId();
  const grown = (orb: Orb) => ({ ...orb, radius: orb.radius * Math.min(1, growth(orb.id) * 1.5) });
  const orbs = scene.orbs.map(grown);
  return (
    <>
      <Paints id={paints} />
      {scene.clouds.map(({ id, moduleKey, x, y, radius }) => (
        <Circle
          key={id}
          cx={x}
          cy={y}
          r={radius}
          fill={paintOf(paints, 'glow', hueOf(moduleKey))}
          fillOpacity={CLOUD_OPACITY * growth(id)}
        />
      ))}
      <Links
        strands={scene.strands.map((strand) => ({
          ...strand,
          from: grown(strand.from),
          to: grown(strand.to),
        }))}
        orbs={orbs}
        specks={scene.specks.map(grown)}
        hueOf={hueOf}
        growth={growth}
      />
      {orbs.map(({ id, moduleKey, x, y, radius, due }) => (
        <Neuron
          key={id}
          {...{ x, y, radius, due, paints }}
          hue={hueOf(moduleKey)}
          testID={`${scene.shows}:${id}`}
        />
      ))}
    </>
  );
});
