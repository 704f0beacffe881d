import { letterOf } from '@stepwell/domain/questions/shown';
import type { SessionSummary } from '@stepwell/domain/session/summary';
import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { seriesHue } from '../../theme/colours';
import { useTheme } from '../../theme/useTheme';
import { Label } from '../diagrams/drawing';

const WIDTH = 250;
const HALO = 26;

/** The session's corner of the Mind Palace. A new link is a solid line, and one made stronger is dashed. */
export function LinkDrawing({ concepts, links }: Pick<SessionSummary, 'concepts' | 'links'>) {
  const { colours } = useTheme();
  const rise = concepts.length > 2 ? 62 : 0;
  const reach = concepts.length > 1 ? WIDTH / 2 - HALO : 0;
  const nodes = concepts.map((concept, place) => {
    const angle = Math.PI * (0.5 + (2 * place + 1) / concepts.length);
    return { ...concept, x: WIDTH / 2 + reach * Math.cos(angle), y: HALO + rise * (1 + Math.sin(angle)) };
  });
  const lines = links.flatMap(({ fromId, toId, isNew }) => {
    const [from, to] = [fromId, toId].map((end) => nodes.find(({ id }) => id === end));
    return from && to ? { from, to, isNew } : [];
  });
  const inWords = lines.map(
    ({ from, to, isNew }) => `${isNew ? 'New' : 'Stronger'}: ${from.label} with ${to.label}.`,
  );

  return (
    <View accessible role="img" aria-label={inWords.join(' ')} style={{ alignSelf: 'center' }}>
      <Svg width={WIDTH} height={HALO + Math.max(HALO, ...nodes.map(({ y }) => y))}>
        {lines.map(({ from, to, isNew }, place) => (
          <Line
            key={place}
            x1={from.x}
            y1={from.y}
            x2={to.x}
            y2={to.y}
            stroke={isNew ? colours.hues.accent.ink : colours.edge}
            strokeWidth={2.5}
            strokeDasharray={isNew ? undefined : '5 5'}
          />
        ))}
        {nodes.map(({ id, x, y }, place) => (
          <Fragment key={id}>
            <Circle cx={x} cy={y} r={HALO} fill={colours.hues[seriesHue(place)].tint} />
            <Circle cx={x} cy={y} r={HALO - 8} fill={colours.hues[seriesHue(place)].ink} />
            <Label x={x} y={y} text={letterOf(place)} tone="page" />
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}
