import { z } from 'zod';
import { defineCallable } from '../core/callable';
import { idSchema } from '../core/fields';
import { loggedAnswerSchema, messageSchema } from '../progress/sessionLog';
import { tutorIdSchema } from './tutorId';
import { LADDER_STEPS } from './moment';

/** Only the newest are sent, so a long chat costs no more for each turn. */
export const MAX_SENT_MESSAGES = 11;
export const MAX_SENT_ANSWERS = 8;
export const MAX_SENT_TOPICS = 2;

export const tutorReply = defineCallable({
  name: 'tutorReply',
  timeoutSeconds: 20,
  input: z.strictObject({
    characterId: tutorIdSchema,
    courseId: idSchema,
    /** Null when a concept is revised outside any pathway. */
    pathwayId: idSchema.nullable(),
    lessonId: idSchema.nullable(),
    asked: z
      .strictObject({
        questionId: idSchema,
        conceptId: idSchema,
        open: z.boolean(),
        hintsShown: z.number().int().min(0).max(LADDER_STEPS),
      })
      .nullable(),
    /** The session's latest answers. The server works out which were mistakes. */
    answers: z
      .array(loggedAnswerSchema.pick({ questionId: true, conceptId: true, response: true }))
      .max(MAX_SENT_ANSWERS),
    /** The phone works this out, since it takes every concept of the course and earns nothing. */
    readiness: z
      .strictObject({
        level: z.enum(['notYet', 'nearly', 'ready']),
        weakestTopicIds: z.array(idSchema).max(MAX_SENT_TOPICS),
      })
      .nullable()
      .default(null),
    /** What the tutor said under the card, which the learner may be answering. */
    underCard: messageSchema.shape.text.nullable().default(null),
    messages: z
      .array(messageSchema.omit({ at: true }))
      .max(MAX_SENT_MESSAGES)
      .refine((messages) => messages.at(-1)?.role === 'learner', 'The last message must be the learner’s.'),
  }),
  output: z.union([
    /** `notice` is shown beside replies that no model wrote. */
    z.object({ text: messageSchema.shape.text, notice: z.string().nullable() }),
    z.object({ refused: z.literal(true) }),
    /** The app shows the fixed reply and the helplines. */
    z.object({ needsSupport: z.literal(true) }),
    /** There is no model, consent or allowance. The app answers from the lesson, and shows the reason. */
    z.object({
      useLesson: z.literal(true),
      notice: z.string(),
      /** There is a model, and the learner has not been asked about it. */
      needsConsent: z.boolean().optional(),
    }),
  ]),
});
