import { dayInWords } from '@stepwell/domain/core/dateWords';
import { groupBy, type NonEmpty } from '@stepwell/domain/core/lists';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { latenessOf, recentNewsOf, undecidedWorkOf } from '@stepwell/domain/teams/notices';
import { Fragment } from 'react';
import { useOpenAssigned } from '../../../hooks/teams/useOpenAssigned';
import { useSeenNotices } from '../../../hooks/teams/useSeenNotices';
import { useGo } from '../../../navigation/useGo';
import { Notice } from '../../kit/Notice';
import { CarryOverOffer } from './CarryOverOffer';
import { ReturnedWork } from './ReturnedWork';

function describeLateness(livePathway: LivePathway): string {
  const { pathway, today } = livePathway;
  const day = dayInWords(pathway.assignment?.dueDate ?? today, today);
  return latenessOf(livePathway) === 'expired'
    ? `Your pass in ${pathway.title} ended on ${day}.`
    : `${pathway.title} was due on ${day}.`;
}

/** One notice for each team, so that a whole induction does not fill the screen. */
function Overdue({ late }: { late: NonEmpty<LivePathway> }) {
  const go = useGo();
  const openAssigned = useOpenAssigned();
  const { id, assignment } = late[0].pathway;
  const expired = late.every((livePathway) => latenessOf(livePathway) === 'expired');
  const advice = expired ? 'Finish the training to renew it.' : 'You can still finish.';
  return (
    <Notice
      kind="warning"
      icon={expired ? 'hourglass' : 'calendar'}
      title={expired ? 'Your pass has expired' : 'Your training is overdue'}
      message={[...late.map(describeLateness), advice].join(' ')}
      action={
        late.length > 1 && assignment
          ? { label: 'See my training', onPress: () => go.to('Membership', { teamId: assignment.teamId }) }
          : { label: 'Open the training', onPress: () => openAssigned(id) }
      }
    />
  );
}

function News({ livePathway }: { livePathway: LivePathway }) {
  const go = useGo();
  const { isNew, markSeen } = useSeenNotices();
  const { pathway, today } = livePathway;
  const news = recentNewsOf(livePathway);
  const key = [pathway.id, news?.kind, news?.on, pathway.assignment?.dueDate].join(':');
  if (!news || !isNew(key)) return null;

  function openPlan() {
    markSeen(key);
    go.to('Plan', { pathwayId: pathway.id });
  }

  return pathway.assignment ? (
    <Notice
      icon="calendar"
      title="Your plan has changed"
      message={`${pathway.title} is due on ${dayInWords(pathway.assignment.dueDate, today)}, so its plan now has more study each week.`}
      action={{ label: 'See my plan', onPress: openPlan }}
    />
  ) : (
    <Notice
      icon="archive"
      title={news.kind === 'removed' ? 'You are no longer in the team' : 'Your training was withdrawn'}
      message={`${pathway.title} is no longer due. It is now your own pathway, with all your work. If anything was waiting for sign-off, you can ask for a mark in Assessments.`}
      action={{ label: 'Hide this notice', onPress: () => markSeen(key) }}
    />
  );
}

/** What a member needs to know about their assigned training. It needs no call to the team, so it works offline. */
export function TrainingNotices({ livePathways }: { livePathways: LivePathway[] }) {
  const lateByTeam = groupBy(livePathways.filter(latenessOf), ({ pathway }) => pathway.assignment?.teamId);
  const fromTeams = livePathways.filter(({ pathway }) => pathway.assignment || pathway.news);
  return (
    <>
      {[...lateByTeam].map(([teamId, late]) => (
        <Overdue key={teamId} late={late} />
      ))}
      {fromTeams.map((livePathway) => (
        <Fragment key={livePathway.pathway.id}>
          {undecidedWorkOf(livePathway).map((assessment) => (
            <ReturnedWork key={assessment.id} pathwayId={livePathway.pathway.id} assessment={assessment} />
          ))}
          <News livePathway={livePathway} />
          <CarryOverOffer askOnce pathwayId={livePathway.pathway.id} />
        </Fragment>
      ))}
    </>
  );
}
