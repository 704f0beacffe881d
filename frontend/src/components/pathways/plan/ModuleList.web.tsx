import { clamp } from '@stepwell/domain/core/numbers';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Icon } from '../../kit/Icon';
import { HANDLE_STYLE, ModuleRow, type ModuleListProps } from './ModuleRow';

function DraggableRow({ index, rowHeight, ...list }: ModuleListProps & { index: number; rowHeight: number }) {
  const offset = useSharedValue(0);
  const following = useAnimatedStyle(() => ({
    zIndex: offset.get() === 0 ? 0 : 1,
    transform: [{ translateY: offset.get() }],
  }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .activeCursor('grabbing')
    .onUpdate(({ translationY }) => offset.set(translationY))
    .onEnd(({ translationY }) => {
      const to = clamp(index + Math.round(translationY / rowHeight), 0, list.modules.length - 1);
      if (to !== index) list.onMove(index, to);
    })
    .onFinalize(() => offset.set(0));

  const handle = (
    <GestureDetector gesture={drag}>
      <View aria-hidden testID="drag-handle" style={[HANDLE_STYLE, { cursor: 'pointer' }]}>
        <Icon name="reorder-three" size={24} tone="quiet" />
      </View>
    </GestureDetector>
  );
  return (
    <Animated.View style={following}>
      <ModuleRow {...list} index={index} handle={handle} />
    </Animated.View>
  );
}

/** react-native-draggable-flatlist does not follow a finger in a browser, so the web has a handle of its own. */
export function ModuleList({ modules, onMove }: ModuleListProps) {
  const [height, setHeight] = useState(1);
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {modules.map(({ id }, index) => (
        <DraggableRow
          key={id}
          modules={modules}
          onMove={onMove}
          index={index}
          rowHeight={height / modules.length}
        />
      ))}
    </View>
  );
}
