import { useState, type ReactNode } from 'react';
import { Button } from '../kit/Button';
import { ListCard } from '../kit/Card';

interface ShortListProps {
  /** What the rows are, for a screen reader. */
  about: string;
  first?: number;
  children: ReactNode[];
}

/** A card with the first few rows, and the rest on request. One row alone is never hidden. */
export function ShortList({ about, first = 4, children: rows }: ShortListProps) {
  const [whole, setWhole] = useState(false);
  if (rows.length <= first + 1) return <ListCard>{rows}</ListCard>;
  return (
    <ListCard>
      {whole ? rows : rows.slice(0, first)}
      <Button
        kind="quiet"
        label={whole ? 'Show fewer' : `Show ${rows.length - first} more`}
        about={about}
        onPress={() => setWhole(!whole)}
      />
    </ListCard>
  );
}
