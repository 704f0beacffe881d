import { useState } from 'react';

/** The first few of a list, and the props of a button that shows the rest. One item alone is never hidden. */
export function useFirstFew<T>(items: readonly T[], count: number, about: string) {
  const [whole, setWhole] = useState(false);
  const rest = items.length - count;
  if (rest < 2) return [items, null] as const;
  const button = {
    label: whole ? 'Show fewer' : `Show ${rest} more`,
    about,
    onPress: () => setWhole(!whole),
  };
  return [whole ? items : items.slice(0, count), button] as const;
}
