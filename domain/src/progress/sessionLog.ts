import { z } from 'zod';
import { helpKindSchema } from '../adaptation/helpKind';
import { localDateSchema } from '../core/dates';
import { formatVersion, idSchema, instantSchema } from '../core/fields';
import { responseSchema } from '../questions/question';
import { tutorIdSchema } from '../tutors/tutorId';

export const MAX_LOGGED_ANSWERS = 80;
export const MAX_LOGGED_IDS = 12;
export const MAX_LOGGED_MESSAGES = 60;
export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_SESSION_MINUTES = 120;

const fewIds = z.array(idSchema).max(MAX_LOGGED_IDS);

export const SESSION_LOGS = 'sessionLogs';
export const sessionLogPath = (logId: string) => `${SESSION_LOGS}/${logId}`;

/** Study that the learner logged, or a round of their own cards. No tutor took part, and nothing was marked. */
export const isOwnStudy = ({ kind }: Pick<SessionLog, 'kind'>) => kind === 'selfStudy' || kind === 'cards';

/** A first try at a question. It holds no mark: the server scores it against the course. */
export const loggedAnswerSchema = z.object({
  questionId: idSchema,
  conceptId: idSchema,
  response: responseSchema,
  /** From seeing the question to answering it. */
  seconds: z.number().nonnegative(),
  hints: z.number().int().min(0).max(3),
  /** A worked example of this concept came just before. */
  afterExample: z.boolean(),
  /** How far into the session the answer came. */
  atMinute: z.number().nonnegative(),
  /** The help that followed this answer. */
  helpGiven: helpKindSchema.optional(),
});
export type LoggedAnswer = z.infer<typeof loggedAnswerSchema>;

export const messageSchema = z.object({
  role: z.enum(['learner', 'tutor']),
  text: z.string().min(1).max(MAX_MESSAGE_LENGTH),
  at: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** The paper that a section of a mock belongs to, and how much of it is still to sit. */
export const mockPlaceSchema = z.object({
  paperId: idSchema,
  partId: idSchema,
  minutesLeft: z.number().int().min(0).max(240),
});

/**
 * What a learner did in a session, up to the end of a lesson or of the session. They write it once, and the
 * server works out what it earned.
 */
export const sessionLogSchema = z.object({
  v: formatVersion(1),
  id: idSchema,
  userId: z.string(),
  kind: z.enum(['lesson', 'revision', 'placement', 'selfStudy', 'cards', 'mock']),
  /** Null for a placement check that is taken before there is a pathway. */
  pathwayId: idSchema.nullable(),
  courseId: idSchema,
  segmentId: idSchema.nullable(),
  characterId: tutorIdSchema,
  startedAt: instantSchema,
  endedAt: instantSchema,
  /** The date and hour on the learner's own clock when this work ended. */
  localDate: localDateSchema,
  localHour: z.number().int().min(0).max(23),
  minutes: z.number().int().min(0).max(MAX_SESSION_MINUTES),
  /** False when the learner stopped before finishing any lesson. */
  completed: z.boolean(),
  /** The lessons that were finished. */
  lessonIds: fewIds,
  /** Concepts met before, which this session went over again. */
  revisitedConceptIds: fewIds,
  /** What the same session's earlier logs held, so that mastery, links and sessions each count once. */
  earlier: z.object({ lessonIds: fewIds, revisitedConceptIds: fewIds }).optional(),
  /** The learner chose to take lessons that their device already showed as done. */
  retaken: z.boolean().optional(),
  mock: mockPlaceSchema.optional(),
  answers: z.array(loggedAnswerSchema).max(MAX_LOGGED_ANSWERS),
  messages: z.array(messageSchema).max(MAX_LOGGED_MESSAGES),
  /** True until the server has counted it. */
  pendingSync: z.boolean(),
});
export type SessionLog = z.infer<typeof sessionLogSchema>;
