import { stageOf } from '@stepwell/domain/session/state';
import type { Loading } from '../../utils/loading';
import type { LiveSession } from '../../hooks/session/useSession';
import { Appear } from '../kit/Appear';
import { Waiting } from '../kit/Loadable';
import { TutorSays } from '../tutors/TutorSays';

const BEING_WRITTEN =
  'I am getting this lesson ready. If nobody has taken it before, that can take a minute or two.';
/** A lesson that is already written arrives before this. */
const EXPLAIN_AFTER_MS = 800;

export function Preparing({ session, context, source }: LiveSession & { source: Loading<unknown> }) {
  const mayBeNew = !context.outline.builtIn && stageOf(session)?.kind === 'lesson';
  return (
    <>
      {mayBeNew && !source.error && (
        <Appear delay={EXPLAIN_AFTER_MS}>
          <TutorSays id={session.characterId} mood="thinking" text={BEING_WRITTEN} />
        </Appear>
      )}
      <Waiting source={source} skeleton={[56, 280]} />
    </>
  );
}
