import { isTeaching } from '@stepwell/domain/session/position';
import { directionsFor } from '@stepwell/domain/session/wording';
import { useState } from 'react';
import { View } from 'react-native';
import { useObservable } from '../../hooks/app/useObservable';
import { useRoomToPin } from '../../hooks/session/useRoomToPin';
import type { LiveSession } from '../../hooks/session/useSession';
import type { TutorChat } from '../../hooks/tutors/useTutorChat';
import type { HandsFree } from '../../hooks/voice/useHandsFree';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../kit/Button';
import { Row } from '../kit/Layout';
import { TutorComposer } from '../tutors/TutorComposer';
import { HandsFreeBar } from '../voice/HandsFreeBar';

/** Room for one short word and the microphone. */
const FOLDED_WIDTH = 118;
const OWN_ROW = { flexBasis: '100%' } as const;

/** Shares a row with the main button until it is used. */
function FoldedComposer({ chat }: { chat: TutorChat }) {
  const [used, setUsed] = useState(false);
  const folded = !useObservable(chat.typed) && !used;
  return (
    <View style={folded ? { flexBasis: FOLDED_WIDTH, flexGrow: 1, minWidth: 0 } : OWN_ROW}>
      <TutorComposer chat={chat} folded={folded} onFocus={() => setUsed(true)} />
    </View>
  );
}

type SessionFooterProps = LiveSession & { chat: TutorChat; handsFree: HandsFree };

export function SessionFooter({ session, context, dispatch, chat, handsFree }: SessionFooterProps) {
  const { cramped } = useTheme();
  const folds = !useRoomToPin() && !cramped;
  const { button, decline } = directionsFor(session, context);
  const asks = isTeaching(session.step) && !handsFree.on;
  return (
    <>
      <Row wrap gap="sm">
        <Button
          label={button}
          onPress={() => dispatch({ type: 'next' })}
          style={{ flexGrow: 8, flexBasis: '50%' }}
        />
        {asks && folds && <FoldedComposer key={session.stepStartedAt} chat={chat} />}
      </Row>
      {decline && <Button kind="secondary" label={decline} onPress={() => dispatch({ type: 'decline' })} />}
      {asks && !folds && <TutorComposer chat={chat} />}
      {handsFree.on && <HandsFreeBar handsFree={handsFree} />}
    </>
  );
}
