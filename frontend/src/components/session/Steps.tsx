import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { currentLesson } from '@stepwell/domain/session/context';
import { isTeaching } from '@stepwell/domain/session/position';
import { tutorsOpening } from '@stepwell/domain/session/speech';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useRoomToPin } from '../../hooks/session/useRoomToPin';
import type { LiveSession } from '../../hooks/session/useSession';
import { haptics } from '../../services/device/haptics';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Appear } from '../kit/Appear';
import { Notice } from '../kit/Notice';
import { useFocusOnArrival } from '../kit/useFocusOnArrival';
import { ReadingFrame, SentenceBeingRead } from '../markdown/Markdown';
import { TutorSays } from '../tutors/TutorSays';
import { InView, Screenful, Settled } from './Feed';
import { KeyWords } from './KeyWords';
import { OpeningScene } from './OpeningScene';
import { StepHeading } from './SessionProgress';
import { StepView, StillStep } from './StepView';
import { TutorCorner } from './TutorCorner';

/** Marks the end of a lesson without costing a tap. */
function LessonDone({ count }: { count: number }) {
  useEffect(() => void haptics.succeed(), []);
  return (
    <Appear pop>
      <Notice kind="good" icon="ribbon" message={`Lesson ${count} is finished, and it counts.`} />
    </Appear>
  );
}

type StepsProps = LiveSession & {
  livePathway?: LivePathway;
  beingRead?: string;
  underCard?: string;
  children: ReactNode;
};

/** The stage's finished steps, then the current one with `children` under it. */
export function Steps({ beingRead, underCard, children, ...live }: StepsProps) {
  const { session, context } = live;
  const { step, past, place, stages } = session;
  const { explicitInstructions } = useTheme();
  const isPinned = useRoomToPin();
  const stepKey = `${place}/${past.length}`;
  const start = useFocusOnArrival(stepKey);
  const opening = tutorsOpening(session, context);
  // Where the instruction scrolls with the page, finished steps would push it out of sight.
  const showsPast = !context.plan.oneThingOnScreen && (isPinned || !explicitInstructions);
  const opens = !!opening || step.kind === 'agenda';
  const followsLesson = past.length === 0 && stages[place - 1]?.kind === 'lesson';

  return (
    <>
      {showsPast && (
        <Settled>
          {past.map((finished, turn) => (
            <StillStep key={`${place}/${turn}`} step={finished} plan={context.plan} />
          ))}
        </Settled>
      )}
      <InView cue={stepKey} toTop>
        <Screenful>
          <StepHeading {...live} />
          <View
            key={stepKey}
            ref={start}
            tabIndex={-1}
            collapsable={false}
            role="region"
            aria-label="This step"
          >
            <Appear style={{ gap: space.md }}>
              {followsLesson && !context.plan.smallRewards && (
                <LessonDone count={session.finishedLessonIds.length} />
              )}
              {opens && live.livePathway && <OpeningScene livePathway={live.livePathway} />}
              <SentenceBeingRead value={beingRead}>
                <ReadingFrame value={InView}>
                  {!!opening && <TutorCorner {...live} text={opening} />}
                  <StepView {...live} />
                  {step.kind === 'block' && <KeyWords glossary={currentLesson(session, context)?.glossary} />}
                  {!opening && isTeaching(step) && step.kind !== 'question' && (
                    <TutorCorner {...live} text={underCard ?? 'Ask me if any part is not clear.'} />
                  )}
                  {!!opening && !!underCard && <TutorSays id={session.characterId} text={underCard} />}
                </ReadingFrame>
              </SentenceBeingRead>
            </Appear>
          </View>
          {children}
        </Screenful>
      </InView>
    </>
  );
}
