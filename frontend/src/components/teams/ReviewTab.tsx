import { localDateOf, type LocalDate } from '@stepwell/domain/core/dates';
import { whenInWords } from '@stepwell/domain/core/dateWords';
import { nameChangeOf } from '@stepwell/domain/teams/renaming';
import { queueView, type QueuedWork, type TeamOverview } from '@stepwell/domain/teams/views';
import { useToday } from '../../hooks/app/useToday';
import { usePages } from '../../hooks/teams/usePages';
import { useTeamView } from '../../hooks/teams/useTeamView';
import { useGo } from '../../navigation/useGo';
import { ListCard } from '../kit/Card';
import { EmptyState } from '../kit/EmptyState';
import { Row } from '../kit/Layout';
import { ListRow } from '../kit/ListRow';
import { Loadable } from '../kit/Loadable';
import { Section } from '../kit/Section';
import { Tag } from '../kit/Tag';
import { ASSESSMENT_LOOKS } from '../pathways/assessmentLooks';
import { Initials } from './Initials';
import { NobodyToSignOff } from './notices/NobodyToSignOff';
import { Pager } from './Pager';

const handedIn = (at: number, today: LocalDate) =>
  `Handed in ${whenInWords(localDateOf(new Date(at)), today)}`;

export function QueuedRow({ work, onPress }: { work: QueuedWork; onPress?: () => void }) {
  const today = useToday();
  const { name: kind, ...look } = ASSESSMENT_LOOKS[work.type];
  return (
    <ListRow
      leading={<Initials name={work.name} />}
      title={work.name}
      detail={[nameChangeOf(work), work.title, handedIn(work.submittedAt, today)].filter(Boolean).join('\n')}
      onPress={onPress}
    >
      <Row wrap gap="xs">
        <Tag label={kind} {...look} />
        <Tag label={work.goalTitle} />
        {work.own && <Tag label="Your own work" icon="lock-closed" />}
      </Row>
    </ListRow>
  );
}

export function ReviewTab({ team: { id: teamId } }: { team: TeamOverview }) {
  const go = useGo();
  const pages = usePages();
  return (
    <Loadable source={useTeamView(queueView, { view: 'queue', teamId, after: pages.after })}>
      {({ rows, next }) => (
        <>
          <NobodyToSignOff teamId={teamId} />
          {rows.length > 0 ? (
            <Section
              title={rows.some(({ own }) => own) ? 'Waiting for review' : 'Waiting for you'}
              detail="The work that has waited longest is first."
            >
              <ListCard>
                {rows.map((work) => (
                  <QueuedRow
                    key={work.id}
                    work={work}
                    onPress={() => go.to('ReviewWork', { teamId, reviewId: work.id })}
                  />
                ))}
              </ListCard>
            </Section>
          ) : (
            <EmptyState
              icon="checkmark-done"
              hue="good"
              title="Nothing to review"
              message="Portfolios and practicals come here for you to sign off. So do scenario answers that need a person to check them."
            />
          )}
          <Pager pages={pages} next={next} rowCount={rows.length} />
        </>
      )}
    </Loadable>
  );
}
