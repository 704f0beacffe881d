import { countOf } from '@stepwell/domain/core/wording';
import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { earlierCards } from '@stepwell/domain/session/earlierCards';
import { hasEarned } from '@stepwell/domain/session/log';
import type { Course } from '@stepwell/domain/session/context';
import { isTeaching } from '@stepwell/domain/session/position';
import { stageOf, type Session, type Step } from '@stepwell/domain/session/state';
import { directionsFor } from '@stepwell/domain/session/wording';
import { useState, type ReactNode } from 'react';
import type { SavedSession } from '../../hooks/session/useSavedSession';
import { useSession } from '../../hooks/session/useSession';
import { useSessionEnd } from '../../hooks/session/useSessionEnd';
import { useSessionTutor } from '../../hooks/session/useSessionTutor';
import { space } from '../../theme/metrics';
import { Button } from '../kit/Button';
import { Chip } from '../kit/Chip';
import { ConfirmSheet } from '../kit/ConfirmSheet';
import { Row, Stack } from '../kit/Layout';
import { SayableButtons } from '../kit/sayable';
import { TutorOfflineBanner } from '../tutors/TutorOfflineBanner';
import { TutorThread } from '../tutors/TutorThread';
import { ReadAloud } from '../voice/ReadAloud';
import { EarlierCards } from './EarlierCards';
import { Feed, InView } from './Feed';
import { Preparing } from './Preparing';
import { Provenance } from './Provenance';
import { SessionFooter, type Composing } from './SessionFooter';
import { SessionProgress, StepHeading } from './SessionProgress';
import { StepByStepSwitch } from './StepByStepSwitch';
import { Steps } from './Steps';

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
  const { chat, handsFree, playing, beingRead } = useSessionTutor(live, livePathway);
  const { finish, error, isFinishing } = useSessionEnd(session, chat.messages, saved, onCounted);
  const [stopping, setStopping] = useState(false);
  const [lookingBack, setLookingBack] = useState<Step[]>();
  // An empty message box closes with its step, to give the next one the room.
  const stepKey = `${session.place}/${session.past.length}`;
  const [{ openedAt, composing }, setComposer] = useState({
    openedAt: stepKey,
    composing: null as Composing,
  });
  const compose = (how: Composing) => setComposer({ openedAt: stepKey, composing: how });
  if (composing && openedAt !== stepKey) compose(chat.typed.get() ? 'typing' : null);

  const stage = stageOf(session);
  const isBetween = session.step.kind === 'waiting' || session.step.kind === 'end';
  const { instruction, ...buttons } = directionsFor(session, context);
  const teaches = isTeaching(session.step);
  const earlier = earlierCards(session, context);
  const lookBack = earlier.length > 0 ? () => setLookingBack(earlier) : undefined;

  function goHandsFree() {
    compose(null);
    handsFree.start();
  }

  // Not the header, since "back" can be an answer and must not end the session.
  const sayable = (part: ReactNode) => <SayableButtons value={handsFree.buttons}>{part}</SayableButtons>;
  const footer = isBetween ? (
    stage &&
    hasEarned(session) && <Button kind="secondary" label="Finish here" onPress={() => setStopping(true)} />
  ) : (
    <SessionFooter
      {...live}
      {...buttons}
      chat={chat}
      handsFree={handsFree}
      composing={composing}
      onCompose={compose}
      onLookBack={lookBack}
    />
  );
  const controls = (
    <>
      <StepByStepSwitch on={context.plan.stepByStep} />
      {!isBetween && !handsFree.on && <ReadAloud label="Play audio" {...playing} />}
    </>
  );

  return (
    <>
      <Feed
        title="Session"
        instruction={instruction}
        speech={null}
        back={hasEarned(session) ? () => setStopping(true) : true}
        middle={<SessionProgress session={session} />}
        action={controls}
        pinned={<TutorOfflineBanner />}
        footer={footer && sayable(footer)}
      >
        {isBetween ? (
          <>
            <StepHeading {...live} />
            <Preparing {...live} source={stage ? awaited : { data: undefined, error, refetch: finish }} />
          </>
        ) : (
          sayable(
            <Steps {...live} livePathway={livePathway} beingRead={beingRead} underCard={chat.underCard?.says}>
              {teaches && (
                <TutorThread
                  chat={chat}
                  from={session.stepStartedAt}
                  ReplyFrame={InView}
                  suggests={!!composing}
                />
              )}
              <Stack gap="none" style={{ marginTop: 'auto', paddingBottom: teaches ? 0 : space.sm }}>
                <Row wrap gap="sm">
                  {!handsFree.on && <Chip icon="headset" label="Hands-free" onPress={goHandsFree} />}
                  {lookBack && (chat.isAsking || !teaches) && (
                    <Chip icon="arrow-undo-outline" label="Previous card" onPress={lookBack} />
                  )}
                </Row>
                {teaches && <Provenance {...live} />}
              </Stack>
            </Steps>,
          )
        )}
      </Feed>
      {lookingBack &&
        sayable(
          <EarlierCards cards={lookingBack} plan={context.plan} onClose={() => setLookingBack(undefined)} />,
        )}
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
