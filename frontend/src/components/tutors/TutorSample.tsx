import type { CharacterId } from '@stepwell/domain/tutor/characterId';
import { CHARACTERS } from '@stepwell/domain/tutor/characters';
import { useState } from 'react';
import { Appear } from '../kit/Appear';
import { Row } from '../kit/Layout';
import { Text } from '../kit/Text';
import { ReadAloud } from '../voice/ReadAloud';
import { TutorBubble } from './TutorSays';

/** A line in the tutor's own manner, which can be heard in their voice. */
export function TutorSample({ id, autoplay }: { id: CharacterId; autoplay: boolean }) {
  const [sentence, setSentence] = useState<number | null>(null);
  const { name, sample, voice } = CHARACTERS[id];
  return (
    <Appear key={id}>
      <TutorBubble id={id} mood={sentence === null ? 'calm' : 'pleased'}>
        <Row stacks gap="none">
          <Text variant="small">{sample}</Text>
          <ReadAloud
            label={`Hear ${name}`}
            text={sample}
            voice={voice}
            autoplay={autoplay}
            onSentence={setSentence}
          />
        </Row>
      </TutorBubble>
    </Appear>
  );
}
