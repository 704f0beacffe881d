import { AI_QUESTION } from '@stepwell/domain/ai/consent';
import { Fragment } from 'react';
import type { TutorChat } from '../../hooks/tutors/useTutorChat';
import { useTheme } from '../../theme/useTheme';
import { AiQuestionCard } from '../ai/AiQuestion';
import { Announced } from '../kit/Announced';
import { Chip } from '../kit/Chip';
import { Row, Stack } from '../kit/Layout';
import { Notice } from '../kit/Notice';
import { Text } from '../kit/Text';
import type { Frame } from '../markdown/rules';
import { Pulse } from '../voice/Pulse';
import { HelpOffer } from './Helplines';
import { TutorReply } from './TutorReply';
import { LearnerSays, TutorBubble } from './TutorSays';

interface TutorThreadProps {
  chat: TutorChat;
  /** Shows only the messages since this time, in epoch milliseconds. */
  from?: number;
  /** Goes round each thing that the tutor says, so that the screen can scroll to it. */
  ReplyFrame?: Frame;
  /** Shows the quick replies. */
  suggests: boolean;
}

export function TutorThread({ chat, from = 0, ReplyFrame = Fragment, suggests }: TutorThreadProps) {
  const { colours } = useTheme();
  const { characterId, tutor, thinking, problem, notice, send } = chat;
  const turns = [...chat.turns, ...(problem?.meanwhile ?? [])].filter(({ at }) => at >= from);
  const latest = turns.at(-1);
  const held = chat.held && chat.held.at >= from ? chat.held.text : null;
  const unsent = problem?.unsent;
  const choices = (latest?.by === characterId ? latest.move : chat.underCard)?.choices ?? [];
  // An exercise's own buttons stand alone, so that there is one thing to choose.
  const offers = choices.length > 0 || !suggests || latest?.sensitive ? choices : chat.offers();
  const quickReply = (label: string) => ({
    label,
    disabled: thinking !== null,
    onPress: () => void send(label),
  });

  return (
    <Stack gap={latest || thinking ? 'md' : 'none'}>
      <Announced role="log" aria-label="Conversation" message={latest?.text ?? ''}>
        <Stack>
          {turns.map((turn, place) =>
            turn.role === 'learner' ? (
              <LearnerSays key={`learner${turn.at}`} text={turn.text} />
            ) : (
              <ReplyFrame key={turn.at}>
                <TutorReply
                  turn={turn}
                  id={turn.by ?? characterId}
                  isLatest={turn === latest && !thinking && (!problem || !!problem.meanwhile)}
                  notice={notice}
                  courseId={chat.courseId}
                  asked={turns[place - 1]?.text}
                />
              </ReplyFrame>
            ),
          )}
          {thinking !== null && (
            <>
              <LearnerSays text={thinking} />
              <ReplyFrame>
                <TutorBubble id={characterId} mood="thinking">
                  <Row gap="sm">
                    <Text>{tutor.name} is thinking</Text>
                    <Pulse shape="dots" colour={colours.text} />
                  </Row>
                </TutorBubble>
              </ReplyFrame>
            </>
          )}
        </Stack>
      </Announced>
      <Stack>
        {problem && (
          <ReplyFrame>
            <Stack>
              <Notice
                kind={unsent ? 'error' : 'warning'}
                message={problem.message}
                action={unsent ? { label: 'Retry', onPress: () => void send(unsent) } : undefined}
              />
              {!(problem.meanwhile && latest?.offersHelp) && <HelpOffer />}
            </Stack>
          </ReplyFrame>
        )}
        {held !== null && (
          <ReplyFrame>
            <Announced message={AI_QUESTION.title}>
              <Stack>
                <AiQuestionCard onAnswered={(justAllowed) => void send(held, { justAllowed })} />
                <HelpOffer />
              </Stack>
            </Announced>
          </ReplyFrame>
        )}
        {offers.length > 0 && held === null && (
          <Row wrap gap="sm">
            {offers.map((label) => (
              <Chip key={label} {...quickReply(label)} />
            ))}
          </Row>
        )}
      </Stack>
    </Stack>
  );
}
