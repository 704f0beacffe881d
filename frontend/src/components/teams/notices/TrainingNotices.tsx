import { dayInWords } from '@stepwell/domain/core/dateWords';
import { groupBy, type NonEmpty } from '@stepwell/domain/core/lists';
import { listOf } from '@stepwell/domain/core/wording';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { hasHandedInAll, latenessOf, recentNewsOf, undecidedWorkOf } from '@stepwell/domain/teams/notices';
import { Fragment } from 'react';
import { useOpenAssigned } from '../../../hooks/teams/useOpenAssigned';
import { useOwnRenewals } from '../../../hooks/teams/useOwnRenewals';
import { useSeenNotices } from '../../../hooks/teams/useSeenNotices';
import { useGo } from '../../../navigation/useGo';
import { Notice } from '../../kit/Notice';
import { CarryOverOffer } from './CarryOverOffer';
import { NobodyToSignOff } from './NobodyToSignOff';
import { ReturnedWork } from './ReturnedWork';

const HANDED_IN = 'If your work is waiting for sign-off, it counts from the day that you sent it.';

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
  const toDo = expired ? 'Finish the training to renew it.' : 'You can still finish.';
  const advice = late.every(hasHandedInAll) ? HANDED_IN : toDo;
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

/** Null unless the pathway has recent news. */
function newsKeyOf(livePathway: LivePathway): string | null {
  const { id, assignment } = livePathway.pathway;
  const news = recentNewsOf(livePathway);
  return news && [id, news.kind, news.on, assignment?.dueDate].join(':');
}

function Refitted({ livePathway }: { livePathway: LivePathway }) {
  const go = useGo();
  const { isNew, markSeen } = useSeenNotices();
  const { pathway, today } = livePathway;
  const key = newsKeyOf(livePathway);
  if (!pathway.assignment || !key || !isNew(key)) return null;

  const openPlan = () => {
    markSeen(key);
    go.to('Plan', { pathwayId: pathway.id });
  };
  return (
    <Notice
      icon="calendar"
      title="Your plan has changed"
      message={`${pathway.title} is due on ${dayInWords(pathway.assignment.dueDate, today)}, so its plan now has more study each week.`}
      action={{ label: 'See my plan', onPress: openPlan }}
    />
  );
}

/** One notice for all the training that ended in the same way. */
function Released({ livePathways, kind }: { livePathways: LivePathway[]; kind: 'removed' | 'withdrawn' }) {
  const { isNew, markSeen } = useSeenNotices();
  const unseen = livePathways.flatMap((livePathway) => {
    const { news, title } = livePathway.pathway;
    const key = newsKeyOf(livePathway);
    return key && news?.kind === kind && isNew(key) ? { key, title } : [];
  });
  if (unseen.length === 0) return null;

  const titles = listOf(unseen.map(({ title }) => title));
  const ended =
    unseen.length > 1
      ? 'are no longer due. They are now your own pathways'
      : 'is no longer due. It is now your own pathway';
  return (
    <Notice
      icon="archive"
      title={kind === 'removed' ? 'You are no longer in the team' : 'Your training was withdrawn'}
      message={`${titles} ${ended}, with all your work. If anything was waiting for sign-off, you can ask for a mark in Assessments.`}
      action={{ label: 'Hide this notice', onPress: () => markSeen(...unseen.map(({ key }) => key)) }}
    />
  );
}

/** What a member needs to know about their assigned training. It comes from their own pathways, so it works offline. */
export function TrainingNotices({ livePathways }: { livePathways: LivePathway[] }) {
  const lateByTeam = groupBy(livePathways.filter(latenessOf), ({ pathway }) => pathway.assignment?.teamId);
  const assigned = livePathways.filter(({ pathway }) => pathway.assignment);
  useOwnRenewals();
  return (
    <>
      {[...lateByTeam].map(([teamId, late]) => (
        <Overdue key={teamId} late={late} />
      ))}
      {assigned.map((livePathway) => (
        <Fragment key={livePathway.pathway.id}>
          {undecidedWorkOf(livePathway).map((assessment) => (
            <ReturnedWork key={assessment.id} pathwayId={livePathway.pathway.id} assessment={assessment} />
          ))}
        </Fragment>
      ))}
      <Released kind="removed" livePathways={livePathways} />
      <Released kind="withdrawn" livePathways={livePathways} />
      <NobodyToSignOff />
      {assigned.map((livePathway) => (
        <Fragment key={livePathway.pathway.id}>
          <Refitted livePathway={livePathway} />
          <CarryOverOffer askOnce pathwayId={livePathway.pathway.id} />
        </Fragment>
      ))}
    </>
  );
}
