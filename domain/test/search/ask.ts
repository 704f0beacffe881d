import { SEARCH_ENTRIES } from '../../../test/support/searchEntries';
import type { InputOf } from '../../src/core/callable';
import { buildSearchIndex } from '../../src/search/buildIndex';
import { searchCatalogue } from '../../src/search/contract';
import { searchInMemory } from '../../src/search/engine';

type Options = Partial<InputOf<typeof searchCatalogue>>;

const search = searchInMemory(buildSearchIndex(SEARCH_ENTRIES));

export const requestFor = (query: string, options: Options = {}) =>
  searchCatalogue.input.parse({ query, tab: 'qualifications', ...options });

export const ask = async (query: string, options?: Options) => (await search)(requestFor(query, options));

export async function titlesFor(query: string, options?: Options): Promise<string[]> {
  return (await ask(query, options)).results.map(({ title }) => title);
}
