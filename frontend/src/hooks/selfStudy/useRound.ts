import { MINUTE_MS } from '@stepwell/domain/core/dates';
import type { Recall } from '@stepwell/domain/selfStudy/cards';
import type { RecallItem } from '@stepwell/domain/selfStudy/round';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Notebook } from './useNotebook';
import { useNotebookChanges } from './useNotebookChanges';

/** Longer than this on one card is a break, and is not counted as study. */
const MOST_MINUTES_A_CARD = 2;

/** Each card is saved as it is graded. The round is logged when it ends, or when the learner leaves it. */
export function useRound(notebook: Notebook, first: RecallItem[]) {
  const changes = useNotebookChanges(notebook);
  const [items] = useState(first);
  const [recalls, setRecalls] = useState<Recall[]>([]);
  const [shownAt, setShownAt] = useState(Date.now);
  const [saving, setSaving] = useState(false);
  const unlogged = useRef({ topicIds: [] as string[], minutes: 0 });
  const item = items[recalls.length];

  async function logRound() {
    const study = unlogged.current;
    if (study.topicIds.length === 0) return;
    unlogged.current = { topicIds: [], minutes: 0 };
    if (!(await changes.log({ kind: 'cards', ...study, endedAt: Date.now() }))) unlogged.current = study;
  }
  const onLeaving = useEffectEvent(logRound);
  useEffect(() => () => void onLeaving(), []);

  async function grade(recall: Recall) {
    if (!item || saving) return;
    setSaving(true);
    if (!item.card || (await changes.reviewCard(item.card, recall))) {
      unlogged.current.topicIds.push(item.topic.id);
      unlogged.current.minutes += Math.min(MOST_MINUTES_A_CARD, (Date.now() - shownAt) / MINUTE_MS);
      if (item === items.at(-1)) await logRound();
      setRecalls([...recalls, recall]);
      setShownAt(Date.now());
    }
    setSaving(false);
  }

  return { item, size: items.length, recalls, grade };
}
