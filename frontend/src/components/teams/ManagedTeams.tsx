import { countOf, factLine } from '@stepwell/domain/core/wording';
import { useMyTeams } from '../../hooks/teams/useTeamView';
import { useGo } from '../../navigation/useGo';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { reviewFigure, shortDate } from './teamWords';

export function ManagedTeams() {
  const go = useGo();
  const managed = useMyTeams().data?.managed ?? [];
  if (managed.length === 0) return null;
  return (
    <Section title="Teams you manage">
      <ListCard>
        {managed.map(({ id, name, closedOn, memberCount, reviewCount }) => (
          <ListRow
            key={id}
            icon={closedOn ? 'archive' : 'stats-chart'}
            hue={closedOn ? 'neutral' : 'accent'}
            title={name}
            detail={
              closedOn
                ? `Closed ${shortDate(closedOn)} · records kept`
                : factLine(
                    countOf(memberCount, 'member'),
                    reviewCount > 0 && `${reviewFigure(reviewCount)} to review`,
                  )
            }
            onPress={() => go.to('Team', { teamId: id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
