import type { MappedModule } from '@stepwell/domain/pathways/courseMap';
import { StyleSheet, View } from 'react-native';
import type { HueName } from '../../theme/colours';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../kit/Icon';

export const MARKER_SIZE = 40;

const ICONS = { done: 'checkmark', open: 'footsteps', locked: 'lock-closed' } as const;

/** One module on the map. Its picture tells the status as well as its colour does. */
export function ModuleMarker({ status, hue }: { status: MappedModule['status']; hue: HueName }) {
  const { colours } = useTheme();
  const { ink, tint } = status === 'locked' ? { ink: colours.edge, tint: colours.card } : colours.hues[hue];
  return (
    <View style={[styles.marker, { borderColor: ink, backgroundColor: status === 'done' ? ink : tint }]}>
      <Icon
        name={ICONS[status]}
        size={status === 'done' ? 22 : 18}
        colour={status === 'done' ? colours.page : ink}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
  },
});
