import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { usePages } from './usePages';

const TYPING_PAUSE_MS = 300;

export type Listing = ReturnType<typeof useListing>;

/** The search box and pages of a list of people. A new search or `arrangement` starts at the first page. */
export function useListing(arrangement?: object) {
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const pages = usePages(JSON.stringify([search, arrangement]));
  return { typed, setTyped, pages, asked: { search, after: pages.after } };
}
