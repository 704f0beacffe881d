import type { TutorId } from '@stepwell/domain/tutors/tutorId';
import { TUTORS } from '@stepwell/domain/tutors/tutors';
import { useState, type ReactNode } from 'react';
import { useTheme } from '../../theme/useTheme';
import { Appear } from '../kit/Appear';
import { Row, Stack } from '../kit/Layout';
import { Markdown } from '../markdown/Markdown';
import { ReadAloud } from '../voice/ReadAloud';
import { TutorBubble } from './TutorSays';

interface TutorSampleProps {
  id: TutorId;
  autoplay: boolean;
  /** The screen's main button, which shares a row with the play button. */
  children: ReactNode;
}

/** A line in the tutor's own manner, which can be heard in their voice. */
export function TutorSample({ id, autoplay, children }: TutorSampleProps) {
  const { cramped } = useTheme();
  const [sentence, setSentence] = useState<number | null>(null);
  const { name, sample, voice } = TUTORS[id];
  return (
    <>
      {!cramped && (
        <Appear key={id}>
          <TutorBubble id={id} mood={sentence === null ? 'calm' : 'pleased'}>
            <Markdown text={sample} variant="small" marked={sentence} />
          </TutorBubble>
        </Appear>
      )}
      <Row gap="none">
        <ReadAloud
          label={`Hear ${name}`}
          text={sample}
          voice={voice}
          autoplay={autoplay}
          onSentence={setSentence}
        />
        <Stack grow>{children}</Stack>
      </Row>
    </>
  );
}
