import type { SearchTab } from '@stepwell/domain/search/contract';
import type { Search } from '../../../hooks/goals/useSearch';
import { space } from '../../../theme/metrics';
import { Button } from '../../kit/Button';
import { Stack } from '../../kit/Layout';
import { Waiting } from '../../kit/Loadable';
import { ErrorNotice } from '../../kit/Notice';
import { FoundElsewhere } from './FoundElsewhere';
import { NoResults } from './NoResults';
import { OtherTabs } from './OtherTabs';
import { ResultCard, type ResultCardProps } from './ResultCard';
import { ResultsSummary } from './ResultsSummary';
import { SearchAdvice } from './SearchAdvice';

interface SearchResultsProps extends Pick<ResultCardProps, 'onOpen'> {
  search: Search;
  tabs: readonly SearchTab[];
}

export function SearchResults({ search, tabs, onOpen }: SearchResultsProps) {
  const { data, error } = search.found;
  if (!data) return <Waiting source={search.found} skeleton={[40, 114, 114, 114]} />;
  const found = data.elsewhere && !tabs.includes(data.elsewhere.tab) ? { ...data, elsewhere: null } : data;
  const isAnsweredElsewhere = found.elsewhere && found.emptyBecause === 'noMatch';
  return (
    <Stack gap="xs">
      <ResultsSummary found={found} search={search} />
      <SearchAdvice found={found} />
      <FoundElsewhere found={found} onOpen={onOpen} />
      {found.total === 0 && !isAnsweredElsewhere && <NoResults found={found} change={search.change} />}
      <Stack role="group" aria-label="Results" style={found.total > 0 && { paddingBottom: space.md }}>
        {found.results.map((result) => (
          <ResultCard key={result.id} result={result} terms={found.terms} onOpen={onOpen} />
        ))}
      </Stack>
      <ErrorNotice error={error} />
      {search.hasMore ? (
        <Button kind="quiet" label="Show more results" busy={search.loadingMore} onPress={search.loadMore} />
      ) : (
        <OtherTabs search={search} tabs={tabs} />
      )}
    </Stack>
  );
}
