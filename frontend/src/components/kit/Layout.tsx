import { View, type FlexStyle, type ViewProps } from 'react-native';
import { space, type Space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  align?: FlexStyle['alignItems'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

const gapOf = (gap: Space | 'none') => (gap === 'none' ? 0 : space[gap]);

export function Stack({ gap = 'md', align, grow, style, ...props }: StackProps) {
  return (
    <View
      style={[{ gap: gapOf(gap), alignItems: align }, grow && { flex: 1, minWidth: 0 }, style]}
      {...props}
    />
  );
}

interface RowProps extends StackProps {
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Becomes a column when the text is large for the screen. */
  stacks?: boolean;
}

export function Row({ align = 'center', justify, wrap, stacks, style, ...props }: RowProps) {
  const { cramped } = useTheme();
  if (stacks && cramped) return <Stack style={style} {...props} />;
  const row = { flexDirection: 'row', justifyContent: justify, flexWrap: wrap ? 'wrap' : 'nowrap' } as const;
  return <Stack align={align} style={[row, style]} {...props} />;
}
