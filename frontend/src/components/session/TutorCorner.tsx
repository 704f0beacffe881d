import { TUTORS } from '@stepwell/domain/tutors/tutors';
import { useDeferredValue, useState } from 'react';
import type { LiveSession } from '../../hooks/session/useSession';
import { radius } from '../../theme/metrics';
import { Touchable } from '../kit/Touchable';
import { Markdown } from '../markdown/Markdown';
import type { Mood } from '../tutors/portraits/face';
import { TutorPortrait } from '../tutors/TutorPortrait';
import { TutorBubble } from '../tutors/TutorSays';
import { TutorSheet } from '../tutors/TutorSheet';

/** The tutor, who is in every step once. Their portrait is the way to change tutor. */
export function TutorCorner({
  session: { characterId },
  dispatch,
  text,
  mood,
}: LiveSession & { text: string; mood?: Mood }) {
  const [choosing, setChoosing] = useState(false);
  // A portrait is slow to draw, so feedback does not wait for the new face.
  const face = useDeferredValue(mood);
  const portrait = (
    <Touchable
      label={`Change tutor: ${TUTORS[characterId].name}`}
      onPress={() => setChoosing(true)}
      style={{ borderRadius: radius.md }}
    >
      <TutorPortrait id={characterId} size={48} mood={face} />
    </Touchable>
  );
  return (
    <>
      <TutorBubble id={characterId} portrait={portrait}>
        <Markdown text={text} variant="body" />
      </TutorBubble>
      {choosing && (
        <TutorSheet
          current={characterId}
          onClose={() => setChoosing(false)}
          onChoose={(chosen) => dispatch({ type: 'switchTutor', characterId: chosen })}
        />
      )}
    </>
  );
}
