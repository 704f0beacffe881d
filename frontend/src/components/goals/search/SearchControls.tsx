import { listOf } from '@stepwell/domain/core/wording';
import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, type SearchTab } from '@stepwell/domain/search/contract';
import type { Search } from '../../../hooks/goals/useSearch';
import { useTheme } from '../../../theme/useTheme';
import { Segmented } from '../../kit/Segmented';
import { DictationField } from '../../voice/DictationField';
import { TAB_WORDS } from './tabWords';

function hintFor({ terms: { query, level }, active }: Search): string | undefined {
  if (query.length >= MAX_QUERY_LENGTH) return `A search can have up to ${MAX_QUERY_LENGTH} characters.`;
  if (active) return undefined;
  if (query.trim()) return `Type at least ${MIN_QUERY_LENGTH} characters.`;
  return level ? 'Now type some words, or choose a sector.' : undefined;
}

interface SearchControlsProps {
  search: Search;
  tabs: readonly SearchTab[];
}

export function SearchControls({ search, tabs }: SearchControlsProps) {
  const { cramped } = useTheme();
  const { terms, change } = search;
  return (
    <>
      <DictationField
        label={`Search ${listOf(tabs)}`}
        hideLabel
        hint={hintFor(search)}
        placeholder={cramped ? 'Search' : `Try “${TAB_WORDS[terms.tab].example}”`}
        icon="search"
        onePhrase
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        maxLength={MAX_QUERY_LENGTH}
        value={terms.query}
        onChangeText={(query) => change({ query })}
      />
      {tabs.length > 1 && (
        <Segmented
          tabs
          label="What to search"
          options={tabs.map((value) => ({ value, label: TAB_WORDS[value].label }))}
          value={terms.tab}
          onChange={(tab) => change({ tab })}
        />
      )}
    </>
  );
}
