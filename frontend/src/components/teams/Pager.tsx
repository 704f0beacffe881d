import type { Cursor } from '@stepwell/domain/teams/cursor';
import { useEffect, useEffectEvent } from 'react';
import type { Pages } from '../../hooks/teams/usePages';
import { IconButton } from '../kit/IconButton';
import { Row } from '../kit/Layout';
import { Text } from '../kit/Text';

interface PagerProps {
  pages: Pages;
  next: Cursor | null;
  /** On this page. */
  rowCount: number;
  onTurn?: () => void;
}

export function Pager({ pages: { page, after, back, forward }, next, rowCount, onTurn }: PagerProps) {
  // The only row of the last page can go, and the list then ends a page sooner.
  const pastTheEnd = page > 0 && rowCount === 0 && !next;
  const turnBack = useEffectEvent(back);
  useEffect(() => {
    if (pastTheEnd) turnBack();
  }, [pastTheEnd]);

  function turn(to: Cursor | null) {
    if (to) forward(to);
    else back();
    onTurn?.();
  }

  if (page === 0 && !next) return null;
  return (
    <Row justify="center">
      <IconButton
        label="Previous page"
        icon="chevron-back"
        hue="accent"
        disabled={page === 0}
        onPress={() => turn(null)}
      />
      <Text variant="label" aria-live="polite">{`Page ${page + 1}`}</Text>
      <IconButton
        label="Next page"
        icon="chevron-forward"
        hue="accent"
        disabled={!next}
        // Until a page has loaded, `next` still belongs to the one before it.
        onPress={() => next?.id !== after?.id && turn(next)}
      />
    </Row>
  );
}
