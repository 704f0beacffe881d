import type { ReactNode } from 'react';
import { useFirstFew } from '../../hooks/app/useFirstFew';
import { Button } from '../kit/Button';
import { ListCard } from '../kit/Card';

interface ShortListProps {
  /** What the rows are, for a screen reader. */
  about: string;
  first?: number;
  children: ReactNode[];
}

/** A card with the first few rows, and the rest on request. */
export function ShortList({ about, first = 4, children }: ShortListProps) {
  const [rows, more] = useFirstFew(children, first, about);
  return (
    <ListCard>
      {rows}
      {more && <Button kind="quiet" {...more} />}
    </ListCard>
  );
}
