import { clamp } from '@stepwell/domain/core/numbers';
import { StyleSheet, View } from 'react-native';
import type { HueName } from '../../theme/colours';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

export interface ProgressProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  hue?: HueName;
}

export function progressRole({ label, share }: ProgressProps) {
  const percent = Math.round(clamp(share, 0, 1) * 100);
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  } as const;
}

export function ProgressBar({ hue = 'accent', ...progress }: ProgressProps) {
  const { colours } = useTheme();
  const role = progressRole(progress);
  const shape = { height: 8, borderRadius: radius.round };
  return (
    <View {...role} style={[shape, { backgroundColor: colours.raised, overflow: 'hidden' }]}>
      <View style={[shape, { width: `${role['aria-valuenow']}%`, backgroundColor: colours.hues[hue].ink }]} />
    </View>
  );
}

const MOST_PIECES = 30;

/** A bar with one piece for each thing that it counts. */
export function PieceBar({
  done,
  of,
  hue = 'accent',
  ...progress
}: ProgressProps & { done: number; of: number }) {
  const { ink } = useTheme().colours.hues[hue];
  if (of > MOST_PIECES) return <ProgressBar hue={hue} {...progress} />;
  return (
    <View {...progressRole(progress)} style={styles.pieces}>
      {Array.from({ length: Math.max(1, of) }, (_, place) => (
        <View key={place} style={[styles.piece, { backgroundColor: place < done ? ink : `${ink}38` }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pieces: { flexDirection: 'row', gap: 3 },
  piece: { flex: 1, height: 8, borderRadius: radius.round },
});
