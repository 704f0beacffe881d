import type { Orb, Strand } from '@stepwell/domain/palace/scene';
import { Fragment } from 'react';
import { Path } from 'react-native-svg';
import type { Growth } from '../../../hooks/palace/useGrowth';
import type { HueOf } from '../../../hooks/palace/useModuleHues';
import { useTheme } from '../../../theme/useTheme';
import { dendritePath, dotPath, linkShape } from './fibres';
import { lightOf, WHITE } from './Paints';

const LEAST_RADIUS_WITH_DENDRITES = 6;

interface LinksProps {
  strands: Strand[];
  orbs: Orb[];
  specks: Orb[];
  hueOf: HueOf;
  growth: Growth;
}

/** Everything between the orbs, as a few paths for each colour however many links there are. */
export function Links({ strands, orbs, specks, hueOf, growth }: LinksProps) {
  const { dark } = useTheme();
  const links = strands
    .filter(({ id }) => growth(id) > 0)
    .map((strand) => ({ orb: strand.from, ...linkShape(strand, growth(strand.id)) }));
  const fibres = links.flatMap((link) => link.fibres);
  const branching = orbs.filter(({ due, radius }) => !due && radius >= LEAST_RADIUS_WITH_DENDRITES);
  const hues = new Set(
    [...orbs, ...specks, ...fibres.map(({ orb }) => orb)].map(({ moduleKey }) => hueOf(moduleKey)),
  );

  return (
    <>
      {[...hues].sort().map((hue) => {
        const colour = lightOf(hue, dark);
        const hasHue = ({ moduleKey }: Orb) => hueOf(moduleKey) === hue;
        const fibresOf = (faint: boolean, part: 'core' | 'glow') =>
          fibres.map((fibre) => (hasHue(fibre.orb) && fibre.faint === faint ? fibre[part] : '')).join('');
        const halos = links
          .filter(({ orb }) => hasHue(orb))
          .map(({ synapse }) => dotPath({ ...synapse, radius: synapse.radius * (dark ? 2.2 : 1.6) }));
        return (
          <Fragment key={hue}>
            <Path
              d={branching.filter(hasHue).map(dendritePath).join('')}
              fill="none"
              stroke={colour}
              strokeOpacity={0.4}
              strokeWidth={0.8}
              strokeLinecap="round"
            />
            <Path d={fibresOf(false, 'glow')} fill={colour} fillOpacity={0.13} />
            <Path d={fibresOf(false, 'core')} fill={colour} fillOpacity={0.85} />
            <Path d={fibresOf(true, 'core')} fill={colour} fillOpacity={0.36} />
            <Path d={halos.join('')} fill={colour} fillOpacity={dark ? 0.25 : 0.9} />
            <Path d={specks.filter(hasHue).map(dotPath).join('')} fill={colour} fillOpacity={0.6} />
          </Fragment>
        );
      })}
      <Path testID="synapses" d={links.map(({ synapse }) => dotPath(synapse)).join('')} fill={WHITE} />
    </>
  );
}
