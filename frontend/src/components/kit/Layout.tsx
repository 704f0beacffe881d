import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { space, type Space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  align?: FlexStyle['alignItems'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

const layouts = new Map<string, FlexStyle>();

/** There are few layouts, and a browser draws one from a style sheet much faster than one that is written inline. */
function shared(layout: FlexStyle): FlexStyle {
  const name = JSON.stringify(layout);
  const kept = layouts.get(name) ?? StyleSheet.create({ layout }).layout;
  layouts.set(name, kept);
  return kept;
}

export function Stack({ gap = 'md', align, grow, style, ...props }: StackProps) {
  const layout = shared({ gap: gap === 'none' ? 0 : space[gap], alignItems: align });
  return <View style={[layout, grow && styles.grow, style]} {...props} />;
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
  const row = shared({ flexDirection: 'row', justifyContent: justify, flexWrap: wrap ? 'wrap' : 'nowrap' });
  return <Stack align={align} style={[row, style]} {...props} />;
}

const styles = StyleSheet.create({ grow: { flex: 1, minWidth: 0 } });
