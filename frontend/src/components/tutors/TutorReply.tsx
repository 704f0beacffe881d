import { TALK_TO_SOMEONE } from '@stepwell/domain/tutors/helplines';
import type { TutorId } from '@stepwell/domain/tutors/tutorId';
import { TUTORS } from '@stepwell/domain/tutors/tutors';
import { useState } from 'react';
import type { Turn } from '../../services/tutors/conversation';
import { space, TARGET } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Appear } from '../kit/Appear';
import { Row, Stack } from '../kit/Layout';
import { Text } from '../kit/Text';
import { Markdown } from '../markdown/Markdown';
import { ReportMistake } from '../questions/ReportMistake';
import { ReadAloud } from '../voice/ReadAloud';
import { HelplinesButton, HelpOffer } from './Helplines';
import { TutorBubble } from './TutorSays';

interface TutorReplyProps {
  id: TutorId;
  turn: Turn;
  /** The latest reply can be heard, and says where it came from. */
  isLatest: boolean;
  notice: string | null;
  courseId: string;
  /** The message that it answers. */
  asked?: string;
}

export function TutorReply({ id, turn, isLatest, notice, courseId, asked = '' }: TutorReplyProps) {
  const { cramped } = useTheme();
  const [sentence, setSentence] = useState<number | null>(null);
  return (
    <Appear>
      <TutorBubble id={id} mood={turn.sensitive ? 'caring' : 'calm'}>
        <Markdown text={turn.text} variant="body" marked={isLatest ? sentence : null} />
      </TutorBubble>
      <Stack gap="none" style={{ marginLeft: cramped ? 0 : TARGET }}>
        {isLatest && notice !== null && (
          <Text variant="caption" tone="quiet" style={{ marginLeft: space.md, marginTop: space.xs }}>
            {notice}
          </Text>
        )}
        <Row wrap gap="none" justify={isLatest ? 'space-between' : 'flex-end'}>
          {isLatest && (
            <ReadAloud
              label="Read this reply aloud"
              text={turn.text}
              voice={TUTORS[id].voice}
              autoplay={turn.autoplay}
              onSentence={setSentence}
            />
          )}
          <ReportMistake
            about="reply"
            courseId={courseId}
            itemId={id}
            quote={turn.text}
            ownWords={turn.sensitive ? '' : asked}
          />
        </Row>
      </Stack>
      {turn.sensitive || (isLatest && turn.text.includes(TALK_TO_SOMEONE)) ? (
        <HelplinesButton />
      ) : (
        isLatest && turn.offersHelp && <HelpOffer />
      )}
    </Appear>
  );
}
