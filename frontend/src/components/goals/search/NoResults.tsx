import { levelName } from '@stepwell/domain/catalogue/levels';
import { sectorName } from '@stepwell/domain/catalogue/sectors';
import { MESSAGES } from '@stepwell/domain/core/messages';
import type { Found, Search } from '../../../hooks/goals/useSearch';
import { EmptyState } from '../../kit/EmptyState';

interface NoResultsProps {
  found: Found;
  change: Search['change'];
}

/** Says why nothing was found, and offers the change that would find something. */
export function NoResults({ found: { emptyBecause, terms }, change }: NoResultsProps) {
  if (emptyBecause === 'filters') {
    const level = terms.level && terms.tab !== 'skills' ? ` at ${levelName(terms.level)}` : '';
    const sector = terms.sector ? ` in ${sectorName(terms.sector)}` : '';
    return (
      <EmptyState
        icon="funnel"
        hue="amber"
        title={MESSAGES.noMatches}
        message={`Your filters hide every result. There are none${level}${sector}.`}
        action={{ label: 'Remove filters', onPress: () => change({ level: null, sector: null }) }}
      />
    );
  }
  if (emptyBecause === 'hidden') {
    return (
      <EmptyState
        icon="eye-off"
        hue="amber"
        title={MESSAGES.noMatches}
        message="Only withdrawn qualifications or end-point assessments match."
        action={{
          label: 'Show them',
          onPress: () => change({ includeWithdrawn: true, includeEndPoint: true }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={MESSAGES.noMatches}
      message="Use fewer words, or name a subject such as “care” or “building”."
    />
  );
}
