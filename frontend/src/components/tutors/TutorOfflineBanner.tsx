import { MESSAGES } from '@stepwell/domain/core/messages';
import { useOnline } from '../../hooks/app/useLearner';
import { radius, space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Announced } from '../kit/Announced';
import { Text } from '../kit/Text';

/** Slimmer than a notice, because it stays above every step for as long as there is no connection. */
export function TutorOfflineBanner() {
  const { colours } = useTheme();
  if (useOnline()) return null;
  return (
    <Announced
      message={MESSAGES.tutorOffline}
      style={{ padding: space.xs, borderRadius: radius.sm, backgroundColor: colours.hues.neutral.tint }}
    >
      <Text variant="caption" centred>
        {MESSAGES.tutorOffline}
      </Text>
    </Announced>
  );
}
