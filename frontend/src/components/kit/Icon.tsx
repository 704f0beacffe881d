import { memo } from 'react';
import { useTheme } from '../../theme/useTheme';
import { IconDrawing } from './IconDrawing';
import * as icons from './icons';
import { inkOf, type Tone } from './Text';

/** If the compiler refuses an Ionicons name, add it to icons.ts. */
export type IconName = keyof typeof icons;

const ICONS: Record<IconName, { body: string }> = icons;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  colour?: string;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'text', colour }: IconProps) {
  const { colours } = useTheme();
  return <IconDrawing shapes={ICONS[name].body} size={size} colour={colour ?? inkOf(colours, tone)} />;
});
