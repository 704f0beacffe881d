import { MESSAGES } from '@stepwell/domain/core/messages';
import { goalOfResult } from '@stepwell/domain/goals/suggestions';
import { SEARCH_TABS, type SearchResult } from '@stepwell/domain/search/contract';
import { isUndecided } from '@stepwell/domain/suggestions/namedJobs';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, type NativeScrollEvent, type ScrollView } from 'react-native';
import { spokenLine } from '../../components/goals/goalWords';
import { bestMatchIn } from '../../components/goals/search/FoundElsewhere';
import { SearchControls } from '../../components/goals/search/SearchControls';
import { SearchFilters } from '../../components/goals/search/SearchFilters';
import { SearchResults } from '../../components/goals/search/SearchResults';
import { SearchStart } from '../../components/goals/search/SearchStart';
import { Stack } from '../../components/kit/Layout';
import { Screen } from '../../components/shell/Screen';
import { NotSureCard } from '../../components/suggestions/NotSureCard';
import { useRecentSearches } from '../../hooks/goals/useRecentSearches';
import type { Search, SearchTerms } from '../../hooks/goals/useSearch';
import { useSearchInAddress } from '../../hooks/goals/useSearchInAddress';
import type { PropsOf } from '../../navigation/params';
import { useGo } from '../../navigation/useGo';

const RESULTS_READ_ALOUD = 10;

function spokenResults({ active, found: { data } }: Search): string | undefined {
  if (!active || !data) return undefined;
  const first = data.results.slice(0, RESULTS_READ_ALOUD);
  return (
    spokenLine(
      data.elsewhere && `${bestMatchIn(data.elsewhere.tab)}: ${data.elsewhere.result.title}`,
      ...first.map(({ title, kind }, place) => `Result ${place + 1}: ${title}, ${kind}`),
    ) || MESSAGES.noMatches
  );
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement: view }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y < 2 * view.height;
}

export function GoalSearchScreen({ route }: PropsOf<'GoalSearch'>) {
  const go = useGo();
  const search = useSearchInAddress(route.params);
  const { remember } = useRecentSearches();

  // A sector or a tab can be chosen far down the page, and its results begin at the top.
  const page = useRef<ScrollView>(null);
  useEffect(() => {
    page.current?.scrollTo({ y: 0, animated: false });
  }, [search.terms.sector, search.terms.tab]);

  const undecided = isUndecided(search.terms.query);
  const corrected = search.found.data?.correctedQuery;
  const open = useCallback(
    (result: SearchResult, terms: SearchTerms) => {
      Keyboard.dismiss();
      remember({ ...terms, query: corrected ?? terms.query });
      if (terms.tab === 'skills') return go.to('SkillDetail', { skillId: result.id });
      const { goalType, goalRef } = goalOfResult(result, terms.tab);
      go.to('GoalDetail', { goalType, goalRef });
    },
    [go, remember, corrected],
  );

  return (
    <Screen
      title="Find a goal"
      instruction="Type or say a subject, a job or a skill, or describe what you want to do. Choose Qualifications, Jobs or Skills. Then press a result."
      speech={undecided ? undefined : spokenResults(search)}
      onScroll={({ nativeEvent }) => isNearEnd(nativeEvent) && !search.found.error && search.loadMore()}
      scrollRef={page}
    >
      <Stack>
        <SearchControls search={search} tabs={SEARCH_TABS} />
        <SearchFilters search={search} />
        {undecided && <NotSureCard />}
        {search.active && !undecided && <SearchResults search={search} tabs={SEARCH_TABS} onOpen={open} />}
        {!search.active && <SearchStart change={search.change} />}
      </Stack>
    </Screen>
  );
}
