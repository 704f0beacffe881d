import { hasEarned } from '@stepwell/domain/session/log';
import { stageOf } from '@stepwell/domain/session/state';
import type { LiveSession } from '../../hooks/session/useSession';
import type { AwaitedContent } from '../../hooks/session/useSessionParts';
import { useGo } from '../../navigation/useGo';
import { BeingWritten } from '../kit/BeingWritten';
import { Button } from '../kit/Button';
import { Waiting } from '../kit/Loadable';
import { TutorSays } from '../tutors/TutorSays';

const MEANWHILE = 'While you wait, read the title. Think of one thing that you already know about it.';

export function Preparing({ session, source }: LiveSession & { source: AwaitedContent }) {
  const go = useGo();
  const { writing, error, goWithout } = source;
  const subject = stageOf(session)?.kind === 'lesson' ? 'lesson' : 'revision';
  const heldUp = !!(writing?.problem ?? writing?.overdue);
  return (
    <>
      {writing && !error ? (
        // A lesson waits for its own first questions only, so a count of its whole bank would mislead.
        <BeingWritten
          progress={{ ...writing, passed: 0, wanted: 0 }}
          title={`Writing your ${goWithout ? 'questions' : subject}`}
        />
      ) : (
        <Waiting source={source} skeleton={[56, 280]} />
      )}
      {!goWithout && !error && writing && !heldUp && (
        <TutorSays id={session.characterId} mood="thinking" text={MEANWHILE} />
      )}
      {goWithout && (writing || error) && (
        <Button kind="secondary" label="Carry on without questions" onPress={goWithout} />
      )}
      {!goWithout && heldUp && !hasEarned(session) && (
        <Button
          kind="secondary"
          label="Find a course that is ready"
          onPress={() => go.fromHome('GoalSearch')}
        />
      )}
    </>
  );
}
