import { countOf } from '@stepwell/domain/core/wording';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { hasEarned } from '@stepwell/domain/session/log';
import type { Course } from '@stepwell/domain/session/context';
import { isTeaching, titleOf } from '@stepwell/domain/session/position';
import { stageOf, type Session } from '@stepwell/domain/session/state';
import { directionsFor } from '@stepwell/domain/session/wording';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { SavedSession } from '../../hooks/session/useSavedSession';
import { useSession } from '../../hooks/session/useSession';
import { useSessionEnd } from '../../hooks/session/useSessionEnd';
import { useSessionTutor } from '../../hooks/session/useSessionTutor';
import { Button } from '../kit/Button';
import { Chip } from '../kit/Chip';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { TutorOfflineBanner } from '../tutors/TutorOfflineBanner';
import { TutorThread } from '../tutors/TutorThread';
import { ReadAloud } from '../voice/ReadAloud';
import { Feed, InView } from './Feed';
import { Preparing } from './Preparing';
import { Provenance } from './Provenance';
import { SessionFooter } from './SessionFooter';
import { SessionProgress } from './SessionProgress';
import { Steps } from './Steps';

/** A longer title would fill the screen from the header, so it goes in the page. */
const longestHeader = (width: number) => (width < 360 ? 20 : 42);

interface SessionPlayerProps {
  opened: Session;
  saved: SavedSession;
  course: Course;
  livePathway?: LivePathway;
}

function whatIsKept({ kind, finishedLessonIds, revisitedIds }: Session): string {
  if (kind === 'revision') return `You have revised ${countOf(revisitedIds.length, 'concept')}. That counts.`;
  return `You have finished ${countOf(finishedLessonIds.length, 'lesson')}. That counts. Next time, you carry on from here.`;
}

export function SessionPlayer({ opened, saved, course, livePathway }: SessionPlayerProps) {
  const { live, awaited, onCounted } = useSession(opened, course);
  const { session, context } = live;
  const { chat, handsFree, playing, beingRead } = useSessionTutor(live);
  const { finish, error, isFinishing } = useSessionEnd(session, chat.messages, saved, onCounted);
  const { width } = useWindowDimensions();
  const [stopping, setStopping] = useState(false);

  const stage = stageOf(session);
  const title = stage ? titleOf(stage) : 'Session';
  const fitsHeader = title.length <= longestHeader(width);
  const isOpeningGone = context.plan.oneThingOnScreen && session.past.length > 0;
  const isBetween = session.step.kind === 'waiting' || session.step.kind === 'end';
  const { instruction } = directionsFor(session, context);
  const teaches = isTeaching(session.step);
  const handsFreeChip = !handsFree.on && <Chip icon="headset" label="Hands-free" onPress={handsFree.start} />;

  const footer = isBetween ? (
    stage &&
    hasEarned(session) && <Button kind="secondary" label="Finish here" onPress={() => setStopping(true)} />
  ) : (
    <SessionFooter {...live} chat={chat} handsFree={handsFree} />
  );
  const pinned = (
    <>
      <TutorOfflineBanner />
      <SessionProgress {...live} />
    </>
  );

  return (
    <>
      <Feed
        title={fitsHeader ? title : 'Session'}
        instruction={instruction}
        speech={null}
        back={hasEarned(session) ? () => setStopping(true) : true}
        action={!isBetween && !handsFree.on && <ReadAloud label="Play audio" {...playing} />}
        pinned={pinned}
        footer={footer}
      >
        {!fitsHeader && !isOpeningGone && (
          <Text variant="subheading" level={2}>
            {title}
          </Text>
        )}
        {isBetween ? (
          <Preparing {...live} source={stage ? awaited : { data: undefined, error, refetch: finish }} />
        ) : (
          <>
            <Steps {...live} livePathway={livePathway} beingRead={beingRead} />
            {session.step.kind === 'agenda' && <Row>{handsFreeChip}</Row>}
            {teaches && (
              <Stack gap="none">
                <TutorThread chat={chat} from={session.stepStartedAt} ReplyFrame={InView}>
                  {handsFreeChip}
                </TutorThread>

                <Provenance {...live} />
              </Stack>
            )}
          </>
        )}
      </Feed>
      {stopping && (
        <ConfirmSheet
          title="Stop here?"
          message={whatIsKept(session)}
          confirmLabel="Stop and see my summary"
          cancelLabel="Keep going"
          busy={isFinishing}
          error={error}
          onConfirm={finish}
          onClose={() => setStopping(false)}
        />
      )}
    </>
  );
}
