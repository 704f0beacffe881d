import type { GoalKey } from '@stepwell/domain/catalogue/goal';
import { useWindowDimensions } from 'react-native';
import { useGo } from '../../../navigation/useGo';
import { space } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import { IconButton } from '../../kit/IconButton';
import { Stack } from '../../kit/Layout';
import { TextLink } from '../../kit/TextLink';

/** A narrower header has no room for the word beside its title and the sync indicator. */
const WIDTH_FOR_WORD = 375;

export function CompareButton({ goal }: { goal: GoalKey }) {
  const go = useGo();
  const { width } = useWindowDimensions();
  const { textScale } = useTheme();
  const control = {
    label: 'Compare',
    icon: 'git-compare-outline',
    onPress: () => go.to('CompareGoals', goal),
  } as const;
  if (width < WIDTH_FOR_WORD * textScale) return <IconButton {...control} tone="accent" />;
  return (
    <Stack style={{ paddingHorizontal: space.sm }}>
      <TextLink {...control} />
    </Stack>
  );
}
