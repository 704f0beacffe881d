import { groupBy } from '../core/lists';
import type { SessionSummary } from './summary';

/** How a session went, in words that are kind and true. Under half right brings advice in place of a celebration. */
export function outcomeOf({ kind, answered, right, missedConceptIds }: SessionSummary) {
  const wasHard = right < answered / 2;
  const mostMissedFirst = [...groupBy(missedConceptIds, (id) => id).values()].sort(
    (a, b) => b.length - a.length,
  );
  const complete = kind === 'revision' ? 'Revision complete' : 'Session complete';
  return {
    wasHard,
    heading: wasHard ? 'That was hard, and you kept going' : complete,
    score: answered > 0 ? `${right} of ${answered} right first time` : null,
    advice: wasHard
      ? 'New ideas often take more than one go. Go over this again now, or after a rest.'
      : null,
    conceptIdsToRevise: mostMissedFirst.map(([id]) => id),
  };
}
