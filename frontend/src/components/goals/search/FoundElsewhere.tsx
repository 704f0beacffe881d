import type { SearchTab } from '@stepwell/domain/search/contract';
import type { Found } from '../../../hooks/goals/useSearch';
import { space } from '../../../theme/metrics';
import { Stack } from '../../kit/Layout';
import { Text } from '../../kit/Text';
import { ResultCard, type ResultCardProps } from './ResultCard';
import { TAB_WORDS } from './tabWords';

export const bestMatchIn = (tab: SearchTab) => `Best match, from ${TAB_WORDS[tab].label}`;

/** The result from another tab that fits better than any on this one. */
export function FoundElsewhere({ found, onOpen }: { found: Found } & Pick<ResultCardProps, 'onOpen'>) {
  const { elsewhere, terms, total } = found;
  if (!elsewhere) return null;
  return (
    <Stack gap="sm" style={{ paddingBottom: total > 0 ? space.xs : space.md }}>
      <Text variant="label">{bestMatchIn(elsewhere.tab)}</Text>
      <ResultCard result={elsewhere.result} terms={{ ...terms, tab: elsewhere.tab }} onOpen={onOpen} />
      {total > 0 && (
        <Text variant="label" style={{ marginTop: space.sm }}>
          Nearest in {TAB_WORDS[terms.tab].label}
        </Text>
      )}
    </Stack>
  );
}
