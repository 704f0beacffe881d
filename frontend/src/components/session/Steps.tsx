import type { LivePathway } from '@stepwell/domain/pathways/livePathway';
import { tutorsOpening } from '@stepwell/domain/session/speech';
import { View } from 'react-native';
import { useRoomToPin } from '../../hooks/session/useRoomToPin';
import type { LiveSession } from '../../hooks/session/useSession';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Appear } from '../kit/Appear';
import { useFocusOnArrival } from '../kit/useFocusOnArrival';
import { ReadingFrame, SentenceBeingRead } from '../markdown/Markdown';
import { TutorSays } from '../tutors/TutorSays';
import { InView, Settled } from './Feed';
import { StepView, StillStep } from './StepView';

/** The stage's finished steps, then the current one. */
export function Steps({
  beingRead,
  ...live
}: LiveSession & { livePathway?: LivePathway; beingRead?: string }) {
  const { session, context } = live;
  const { explicitInstructions } = useTheme();
  const isPinned = useRoomToPin();
  const stepKey = `${session.place}/${session.past.length}`;
  const start = useFocusOnArrival(stepKey);
  const opening = tutorsOpening(session, context);
  // Where the instruction scrolls with the page, finished steps would push it out of sight.
  const showsPast = !context.plan.oneThingOnScreen && (isPinned || !explicitInstructions);

  return (
    <>
      {showsPast && (
        <Settled>
          {session.past.map((step, place) => (
            <StillStep key={`${session.place}/${place}`} step={step} plan={context.plan} />
          ))}
        </Settled>
      )}
      <InView key={stepKey} toTop>
        <View ref={start} tabIndex={-1} collapsable={false} role="region" aria-label="This step">
          <Appear style={{ gap: space.md }}>
            <SentenceBeingRead value={beingRead}>
              <ReadingFrame value={InView}>
                {!!opening && <TutorSays id={session.characterId} text={opening} />}
                <StepView {...live} />
              </ReadingFrame>
            </SentenceBeingRead>
          </Appear>
        </View>
      </InView>
    </>
  );
}
