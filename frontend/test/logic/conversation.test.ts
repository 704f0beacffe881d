import { Failure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { sessionLogSchema } from '@stepwell/domain/progress/sessionLog';
import { SUPPORT_REPLY } from '@stepwell/domain/tutors/helplines';
import { saying, withButtons } from '@stepwell/domain/tutors/move';
import { tutorReply } from '@stepwell/domain/tutors/tutorReply';
import { expect, it, vi } from 'vitest';
import { LESSON } from '../../../test/support/tutorLesson';
import { keptMessages, openConversation, type ChatContext } from '../../src/services/tutors/conversation';

const CONTEXT: ChatContext = {
  characterId: 'coach',
  courseId: 'food',
  pathwayId: null,
  lesson: LESSON,
  asked: null,
  answers: [],
};

function chat() {
  const call = vi.fn().mockResolvedValue({ text: 'A reply.', notice: null });
  const { state, typed, send } = openConversation({ call }, []);
  function type(text: string, context = CONTEXT) {
    typed.set(text);
    return send(text, context);
  }
  return { call, state, typed, type, thread: () => state.get().turns.map(({ text }) => text) };
}

it('keeps the text after a timeout, and ends with one question and one reply', async () => {
  const { call, state, typed, type, thread } = chat();
  call.mockRejectedValueOnce(new Failure('timeout', MESSAGES.timeout));
  await type('Why?');
  expect([typed.get(), state.get().problem?.unsent, thread()]).toEqual(['Why?', 'Why?', []]);
  await type('Why?');
  expect([typed.get(), state.get().problem, thread()]).toEqual(['', null, ['Why?', 'A reply.']]);
});

it('answers from the course beside Retry when the model fails, and keeps that reply if the learner goes on', async () => {
  const { call, state, typed, type, thread } = chat();
  call.mockRejectedValue(new Failure('unavailable', 'The AI is busy.'));
  expect(await type('Test me')).toMatch(/The AI is busy.*gap/s);
  expect([typed.get(), state.get().problem?.unsent, thread()]).toEqual(['Test me', 'Test me', []]);
  expect(await type('the danger zone')).toContain('Yes, that is it.');
  expect(thread()).toEqual(['Test me', expect.stringContaining('gap')]);
});

it('answers an exercise’s button on the phone, and tells a model what was asked under the card', async () => {
  const { call, type } = chat();
  const pending = withButtons(saying('Which note is wrong?'), { 'Note 1': () => saying('You found it.') });
  expect(await type('Note 1', { ...CONTEXT, pending })).toBe('You found it.');
  expect(call).not.toHaveBeenCalled();
  await type('Why is it wrong?', { ...CONTEXT, pending });
  expect(call.mock.lastCall?.[1].underCard).toBe('Which note is wrong?');
});

it('gives the message back after a fault on the phone, and takes the next', async () => {
  const call = vi.fn().mockResolvedValue({ text: 'A reply.', notice: null });
  const savedNotes = vi.fn().mockRejectedValueOnce(new RangeError());
  const { typed, send } = openConversation({ call }, [], savedNotes);
  expect([await send('Why?', CONTEXT), typed.get()]).toEqual([MESSAGES.ourFault, 'Why?']);
  expect(await send('Why?', CONTEXT)).toBe('A reply.');
});

it('sends once on a double tap', async () => {
  const { call, type } = chat();
  await Promise.all([type('Why?'), type('Why?')]);
  expect(call).toHaveBeenCalledTimes(1);
});

it('gives a refused message back to be rephrased', async () => {
  const { call, typed, type } = chat();
  call.mockResolvedValueOnce({ refused: true });
  expect([await type('Something odd'), typed.get()]).toEqual([MESSAGES.tutorRefused, 'Something odd']);
});

it('refuses a message that is too long without cutting it', async () => {
  const { call, typed, type } = chat();
  expect(await type('a'.repeat(1001))).toContain('1,000 characters');
  expect(typed.get()).toHaveLength(1001);
  expect(call).not.toHaveBeenCalled();
});

it('answers from the lesson when offline or over the allowance', async () => {
  const { call, state, type } = chat();
  call.mockRejectedValueOnce(new Failure('offline', MESSAGES.offline));
  expect(await type('Say it another way')).toContain('less energy');
  call.mockResolvedValueOnce({ useLesson: true, notice: 'Used up.' });
  expect(await type('Show me an example')).toContain('Asha');
  expect(state.get().notice).toBe('Used up.');
});

it('answers a disclosure on the phone, and never sends or logs it', async () => {
  const { call, state, type } = chat();
  expect(await type('my dad hits me')).toBe(SUPPORT_REPLY);
  await type('Thanks');
  expect(call).toHaveBeenCalledTimes(1);
  expect(JSON.stringify([call.mock.calls[0]?.[1], keptMessages(state.get().turns)])).not.toMatch(
    /dad|Samaritans/,
  );
});

it('keeps the conversation when the tutor changes', async () => {
  const { call, state, type } = chat();
  await type('First');
  await type('Second', { ...CONTEXT, characterId: 'artist' });
  expect(call.mock.lastCall?.[1]).toMatchObject({ characterId: 'artist', messages: { length: 3 } });
  expect(state.get().turns.flatMap(({ by }) => by ?? [])).toEqual(['coach', 'artist']);
});

it('keeps a long chat within what the server and the log accept', async () => {
  const { call, state, type } = chat();
  for (let turn = 0; turn < 50; turn += 1) await type(`Message ${turn}`);
  expect(tutorReply.input.parse(call.mock.lastCall?.[1]).messages.at(-1)?.text).toBe('Message 49');
  expect(sessionLogSchema.shape.messages.parse(keptMessages(state.get().turns))).toHaveLength(60);
});

it('holds a message until the learner has answered about the AI, and sends nothing after a no', async () => {
  const { call, state, typed, type, thread } = chat();
  call.mockResolvedValue({ useLesson: true, notice: 'Off.', needsConsent: true });
  expect(await type('Why?')).toMatch(/outside AI provider.*Allow the AI.*Keep the AI off/s);
  expect([typed.get(), state.get().held?.text, thread()]).toEqual(['Why?', 'Why?', []]);

  await type('Why?', { ...CONTEXT, aiConsent: false });
  expect([typed.get(), state.get().held, thread().length]).toEqual(['', null, 2]);
  expect(call).toHaveBeenCalledOnce();
});
