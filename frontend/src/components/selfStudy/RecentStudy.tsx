import { dateInWords } from '@stepwell/domain/core/dateWords';
import { durationOf, factLine, shortened } from '@stepwell/domain/core/wording';
import { isOwnStudy, SESSION_LOGS, sessionLogSchema } from '@stepwell/domain/progress/sessionLog';
import { useMemo } from 'react';
import { useOwnCollection } from '../../hooks/app/useOwnData';
import type { Notebook } from '../../hooks/selfStudy/useNotebook';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';

const SHOWN = 5;
const LONGEST_TITLE = 90;

export function RecentStudy({ notebook: { livePathway, topics } }: { notebook: Notebook }) {
  const { id } = livePathway.pathway;
  const query = useMemo(() => ({ where: { pathwayId: [id] }, newestBy: 'endedAt', limit: SHOWN }), [id]);
  const logs = (useOwnCollection(SESSION_LOGS, query, sessionLogSchema).data ?? [])
    .filter(isOwnStudy)
    .sort((a, b) => b.endedAt - a.endedAt)
    .slice(0, SHOWN);
  if (logs.length === 0) return null;
  const named = (ids: string[]) => topics.flatMap((topic) => (ids.includes(topic.id) ? topic.label : []));
  return (
    <Section
      title="Latest study"
      detail={`${durationOf(livePathway.progress.minutesLogged ?? 0)} logged in all.`}
    >
      <ListCard>
        {logs.map((log) => (
          <ListRow
            key={log.id}
            icon={log.kind === 'cards' ? 'albums' : 'time'}
            hue={log.kind === 'cards' ? 'purple' : 'blue'}
            title={shortened(named(log.revisitedConceptIds).join('; '), LONGEST_TITLE)}
            detail={factLine(
              dateInWords(log.localDate, 'dayAndMonth'),
              durationOf(log.minutes),
              log.kind === 'cards' && 'Cards',
            )}
          />
        ))}
      </ListCard>
    </Section>
  );
}
