import { countOf, listOf } from '@stepwell/domain/core/wording';
import { earlierWorkFor } from '@stepwell/domain/teams/carryOver';
import { useState } from 'react';
import { useLivePathway, useOpenPathways } from '../../../hooks/pathways/usePathways';
import { useProgress } from '../../../hooks/progress/useProgress';
import { useSeenNotices } from '../../../hooks/teams/useSeenNotices';
import { Choice } from '../../kit/Choice';
import { RowBody } from '../../kit/ListRow';
import { Notice } from '../../kit/Notice';
import { ConfirmChange } from '../ConfirmChange';

interface CarryOverOfferProps {
  pathwayId: string;
  /** For Home. The team's own screen goes on offering it. */
  askOnce?: boolean;
}

/** Asks a member whether work that they did by themselves should count for assigned training. */
export function CarryOverOffer({ pathwayId, askOnce }: CarryOverOfferProps) {
  const livePathway = useLivePathway(pathwayId).data;
  const progress = useProgress().data;
  const open = useOpenPathways().data;
  const { isNew, markSeen } = useSeenNotices();
  const [asking, setAsking] = useState(false);
  const [sendsEvidence, setSendsEvidence] = useState(false);
  const earlier = livePathway && progress && open && earlierWorkFor(livePathway, progress, open);
  const assignment = livePathway?.pathway.assignment;
  const key = `${pathwayId}:carryOver`;
  if (!earlier || !assignment || (askOnce && !isNew(key))) return null;

  const { lessonIds, evidence, copies } = earlier;
  const lessons = lessonIds.length > 0 && countOf(lessonIds.length, 'lesson');
  const tasks = evidence.length > 0 && `${countOf(evidence.length, 'piece')} of evidence`;
  const withEvidence = sendsEvidence || !lessons;

  function close() {
    setAsking(false);
    markSeen(key);
  }

  return (
    <>
      <Notice
        kind="good"
        icon="git-merge"
        title="You have done some of this already"
        message={`${listOf([lessons, tasks].filter((part) => part !== false))} from your earlier work can count for ${livePathway.pathway.title}, from ${assignment.teamName}.`}
        action={{ label: 'Use my earlier work', onPress: () => setAsking(true) }}
      />
      {asking && (
        <ConfirmChange
          title="Use your earlier work?"
          message={`${assignment.teamName} sees none of it unless you agree.`}
          confirmLabel="Use my work"
          cancelLabel="Not now"
          change={{
            action: 'carryOver',
            teamId: assignment.teamId,
            assignmentId: assignment.id,
            withEvidence,
          }}
          doneMessage="Your earlier work is now part of this training."
          onClose={close}
        >
          {lessons && (
            <RowBody
              icon="book"
              hue="good"
              title={`${lessons} will count as done`}
              detail="Your manager sees your progress go up."
            />
          )}
          <RowBody
            icon="help-circle"
            hue="blue"
            title="You still take the quizzes"
            detail="Your earlier marks stay private."
          />
          {copies.length > 0 && (
            <RowBody
              icon="archive"
              hue="neutral"
              title="Your own copy is put away"
              detail="It keeps its work, and you can bring it back."
            />
          )}
          {tasks && lessons && (
            <Choice
              role="checkbox"
              title={`Also send ${tasks}`}
              detail="Your words and files go to the team for sign-off."
              selected={sendsEvidence}
              onPress={() => setSendsEvidence(!sendsEvidence)}
            />
          )}
          {tasks && !lessons && (
            <RowBody
              icon="folder"
              hue="purple"
              title={`You send ${tasks}`}
              detail="Your words and files go to the team for sign-off."
            />
          )}
        </ConfirmChange>
      )}
    </>
  );
}
