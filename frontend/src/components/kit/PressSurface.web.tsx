import { Pressable, StyleSheet } from 'react-native';
import type { PressSurfaceProps } from './pressSurfaceProps';

const FOR_PAGE_STYLE = { dataSet: { pressable: true } };

/** `PageStyle` shades it while it is pressed. A ripple drawn by script would hold up whatever the press does. */
export function PressSurface({ style, ...control }: PressSurfaceProps) {
  return <Pressable style={[styles.clipped, style]} {...FOR_PAGE_STYLE} {...control} />;
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
