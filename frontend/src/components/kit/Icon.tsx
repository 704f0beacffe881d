import { memo, useEffect, useState } from 'react';
import { useTheme } from '../../theme/useTheme';
import { IconDrawing } from './IconDrawing';
import { loadIcons, shapesOf, type IconName } from './iconShapes';
import { inkOf, type Tone } from './Text';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  colour?: string;
}

/** Keeps its place until the rest of the icons have come. Only a screen in the first script can be that early. */
function LateIcon({ name, ...look }: { name: IconName; size: number; colour: string }) {
  const [shapes, setShapes] = useState<string>();
  useEffect(
    () =>
      void loadIcons().then(
        () => setShapes(shapesOf(name)),
        () => {},
      ),
    [name],
  );
  return <IconDrawing shapes={shapes ?? ''} {...look} />;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'text', colour }: IconProps) {
  const { colours } = useTheme();
  const look = { size, colour: colour ?? inkOf(colours, tone) };
  const shapes = shapesOf(name);
  return shapes ? <IconDrawing shapes={shapes} {...look} /> : <LateIcon name={name} {...look} />;
});
