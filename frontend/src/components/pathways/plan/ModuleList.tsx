import { Pressable } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { haptics } from '../../../services/device/haptics';
import { Icon } from '../../kit/Icon';
import { HANDLE_STYLE, ModuleRow, type ModuleListProps } from './ModuleRow';

/** Further than a scroll needs, so the page still scrolls when a swipe starts on the list. */
const DRAG_AFTER = 20;

/** The handle is for fingers only. Screen readers and keyboards use each row's buttons. */
export function ModuleList({
  onDragging,
  ...list
}: ModuleListProps & { onDragging: (dragging: boolean) => void }) {
  return (
    <DraggableFlatList
      data={list.modules}
      keyExtractor={({ id }) => id}
      scrollEnabled={false}
      initialNumToRender={list.modules.length}
      activationDistance={DRAG_AFTER}
      onDragBegin={() => {
        haptics.select();
        onDragging(true);
      }}
      onRelease={() => onDragging(false)}
      onDragEnd={({ from, to }) => from !== to && list.onMove(from, to)}
      renderItem={({ item, drag }) => (
        <ModuleRow
          {...list}
          index={list.modules.indexOf(item)}
          handle={
            <Pressable aria-hidden onPressIn={drag} onPressOut={() => onDragging(false)} style={HANDLE_STYLE}>
              <Icon name="reorder-three" size={24} tone="quiet" />
            </Pressable>
          }
        />
      )}
    />
  );
}
