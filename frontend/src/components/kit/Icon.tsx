import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTheme } from '../../theme/useTheme';
import { inkOf, type Tone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;
export const ICON_FONT = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  colour?: string;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'text', colour }: IconProps) {
  const { colours } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colour ?? inkOf(colours, tone)} />;
});
