import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const TYPING_PAUSE_MS = 300;

export type Listing = ReturnType<typeof useListing>;

/** The search box and page number of a list of people. A new search starts at the first page. */
export function useListing() {
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const [turned, setTurned] = useState({ search, page: 0 });
  return {
    typed,
    setTyped,
    asked: { search, page: turned.search === search ? turned.page : 0 },
    turnTo: (page: number) => setTurned({ search, page }),
  };
}
