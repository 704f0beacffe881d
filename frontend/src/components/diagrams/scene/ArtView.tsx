import { memo, type ReactNode } from 'react';
import { G, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';
import type { Art } from './art/pen';

function drawn(art: Art, fontFamily: string, key = 0): ReactNode {
  if (Array.isArray(art)) return art.map((part, place) => drawn(part, fontFamily, place));
  if ('transform' in art)
    return (
      <G key={key} transform={art.transform}>
        {drawn(art.art, fontFamily)}
      </G>
    );
  if ('d' in art) return <Path key={key} fill="none" strokeLinecap="round" strokeLinejoin="round" {...art} />;
  const { text, size, ...rest } = art;
  return (
    <SvgText key={key} {...rest} fontSize={size} fontFamily={fontFamily} textAnchor="middle">
      {text}
    </SvgText>
  );
}

export const ArtView = memo(function ArtView({ art }: { art: Art }) {
  return drawn(art, useTheme().type('heading').fontFamily);
});
