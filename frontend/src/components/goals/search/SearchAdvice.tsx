import { takesNoLearners } from '@stepwell/domain/catalogue/availability';
import { findOutsideRegister } from '@stepwell/domain/catalogue/outsideRegister';
import type { Found } from '../../../hooks/goals/useSearch';
import { space } from '../../../theme/metrics';
import { ListCard } from '../../kit/Card';
import { Stack } from '../../kit/Layout';
import { ListRow } from '../../kit/ListRow';
import { Notice } from '../../kit/Notice';
import { OutsideLink } from '../../kit/OutsideLink';
import { Text } from '../../kit/Text';

/** Says where to turn when what the learner named is closed, or is not a qualification on the register. */
export function SearchAdvice({ found: { terms, results, elsewhere } }: { found: Found }) {
  const outside = findOutsideRegister(terms.query);
  if (outside) {
    return (
      <Stack gap="lg" style={{ marginBottom: space.sm }}>
        <ListCard>
          <ListRow
            icon="compass"
            hue="amber"
            title={`${outside.name} is outside Ofqual’s register`}
            detail={outside.advice}
          />
          <OutsideLink {...outside.link} />
        </ListCard>
        {results.length > 0 && !elsewhere && <Text variant="label">Nearest in Stepwell</Text>}
      </Stack>
    );
  }
  const [first, second] = results;
  if (!first || terms.includeWithdrawn || !takesNoLearners(first.availability)) return null;
  const next = second
    ? 'Under it is what you can take instead.'
    : 'Its page shows any open ones that are like it.';
  return (
    <Stack style={{ marginBottom: space.md }}>
      <Notice message={`That qualification takes no new learners. ${next}`} />
    </Stack>
  );
}
