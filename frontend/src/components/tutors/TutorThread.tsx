import { QUICK_REPLIES } from '@stepwell/domain/tutor/requests';
import type { ReactNode } from 'react';
import type { TutorChat } from '../../hooks/tutors/useTutorChat';
import { useTheme } from '../../theme/useTheme';
import { Announced } from '../kit/Announced';
import { Chip } from '../kit/Chip';
import { Row, Stack } from '../kit/Layout';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';
import { Pulse } from '../voice/Pulse';
import { TutorReply } from './TutorReply';
import { LearnerSays, TutorBubble } from './TutorSays';

interface TutorThreadProps {
  chat: TutorChat;
  /** Shows only the messages since this time, in epoch milliseconds. */
  from?: number;
  /** More chips, after the quick replies. */
  children?: ReactNode;
}

export function TutorThread({ chat, from = 0, children }: TutorThreadProps) {
  const { colours } = useTheme();
  const { characterId, tutor, thinking, problem, notice, send } = chat;
  const turns = chat.turns.filter(({ at }) => at >= from);
  const latest = turns.at(-1);
  const unsent = problem?.unsent;
  const quickReply = (label: string) => ({
    label,
    disabled: thinking !== null,
    onPress: () => void send(label),
  });

  return (
    <Stack gap={latest || thinking ? 'md' : 'none'}>
      <Announced role="log" aria-label="Conversation" message={latest?.text ?? ''}>
        <Stack>
          {turns.map((turn) =>
            turn.role === 'learner' ? (
              <LearnerSays key={`learner${turn.at}`} text={turn.text} />
            ) : (
              <TutorReply
                key={turn.at}
                turn={turn}
                id={turn.by ?? characterId}
                isLatest={turn === latest && !thinking}
                notice={notice}
              />
            ),
          )}
          {thinking !== null && (
            <>
              <LearnerSays text={thinking} />
              <TutorBubble id={characterId} mood="thinking">
                <Row gap="sm">
                  <Text>{tutor.name} is thinking</Text>
                  <Pulse shape="dots" colour={colours.text} />
                </Row>
              </TutorBubble>
            </>
          )}
        </Stack>
      </Announced>
      <Stack>
        {problem && (
          <Notice
            kind={unsent ? 'error' : 'warning'}
            message={problem.message}
            action={unsent ? { label: 'Retry', onPress: () => void send(unsent) } : undefined}
          />
        )}
        <Row wrap gap="sm">
          {chat.hasHint && (
            <Chip {...quickReply(QUICK_REPLIES.hint)} icon="bulb-outline" onPress={chat.hint} />
          )}
          <Chip {...quickReply(QUICK_REPLIES.anotherWay)} />
          <Chip {...quickReply(QUICK_REPLIES.example)} />
          {!chat.isAsking && <Chip {...quickReply(QUICK_REPLIES.test)} />}
          {children}
        </Row>
      </Stack>
    </Stack>
  );
}
