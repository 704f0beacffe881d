import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { ICON_BOX, type IconDrawingProps } from './iconDrawingProps';

export function IconDrawing({ shapes, size, colour }: IconDrawingProps) {
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <SvgXml xml={`<svg viewBox="${ICON_BOX}">${shapes}</svg>`} width={size} height={size} color={colour} />
    </View>
  );
}
