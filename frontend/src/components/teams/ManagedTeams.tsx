import { countOf, factLine } from '@stepwell/domain/core/wording';
import { useMyTeams } from '../../hooks/teams/useTeamView';
import { useGo } from '../../navigation/useGo';
import { ListCard } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Section } from '../kit/Section';
import { ROLE_LOOKS } from './staff/roleLooks';
import { reviewFigure, shortDate } from './teamWords';

export function ManagedTeams() {
  const go = useGo();
  const managed = useMyTeams().data?.managed ?? [];
  if (managed.length === 0) return null;
  return (
    <Section
      title={managed.every(({ role }) => role === 'manager') ? 'Teams you manage' : 'Teams you help to run'}
    >
      <ListCard>
        {managed.map(({ id, name, role, closedOn, memberCount, reviewCount }) => (
          <ListRow
            key={id}
            icon={closedOn ? 'archive' : ROLE_LOOKS[role].icon}
            hue={closedOn ? 'neutral' : ROLE_LOOKS[role].hue}
            title={name}
            detail={
              closedOn
                ? `Closed ${shortDate(closedOn)} · records kept`
                : factLine(
                    role === 'assessor' && ROLE_LOOKS.assessor.title,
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
