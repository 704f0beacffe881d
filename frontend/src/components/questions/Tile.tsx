import { withPowersSaid } from '@stepwell/domain/core/notation';
import type { ViewStyle } from 'react-native';
import { haptics } from '../../services/device/haptics';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Touchable } from '../kit/Touchable';
import { MathsText } from '../markdown/MathsText';
import { labelWith, useInk, VerdictIcon, type Verdict } from './verdicts';

/** At the size of a word, a colon is hard to tell from a semicolon. */
const LONE_MARK = /^[.,:;!?'’"]$/;

interface TileProps {
  text: string;
  /** For a screen reader, in place of the text. */
  label?: string;
  role?: 'button' | 'radio' | 'checkbox';
  chosen?: boolean;
  verdict?: Verdict;
  locked?: boolean;
  style?: ViewStyle;
  onPress: () => void;
}

/** A word or a short phrase that can be picked. */
export function Tile({
  text,
  label = text,
  role = 'button',
  chosen = false,
  verdict,
  locked,
  style,
  onPress,
}: TileProps) {
  const { colours } = useTheme();
  const { ink, tint } = useInk(verdict);
  return (
    <Touchable
      role={role}
      label={labelWith(verdict, withPowersSaid(label))}
      aria-checked={role === 'button' ? undefined : chosen}
      disabled={locked}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          gap: 6,
          maxWidth: '100%',
          paddingHorizontal: 10,
          paddingVertical: space.xs,
          borderRadius: radius.md,
          borderWidth: 2,
          borderColor: chosen || verdict ? ink : colours.divider,
          backgroundColor: chosen ? tint : colours.card,
        },
        style,
      ]}
    >
      <MathsText text={text} variant={LONE_MARK.test(text) ? 'title' : 'lesson'} />
      <VerdictIcon verdict={verdict} size={20} />
    </Touchable>
  );
}
