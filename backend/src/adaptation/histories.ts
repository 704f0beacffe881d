import { outcomeOf } from '@stepwell/domain/adaptation/learnerModel';
import type { CourseAnswer } from '@stepwell/domain/adaptation/refit';
import { markAnswer } from '@stepwell/domain/progress/sessionEvent';
import { sessionLogSchema } from '@stepwell/domain/progress/sessionLog';
import { questionNamed } from '@stepwell/domain/templates/draw';
import type { Askable } from '@stepwell/domain/templates/template';
import type { Firestore } from 'firebase-admin/firestore';
import { readSources } from '../courses/answeredQuestions';
import { progressRefs } from '../progress/records';

/** With these, one learner costs at most 160 reads. */
const MAX_LOGS = 100;
const MAX_BANKS = 60;
const MAX_ANSWERS = 1000;

// Conversations with the tutor are never read.
const logSchema = sessionLogSchema.pick({ kind: true, courseId: true, endedAt: true, answers: true });

/**
 * Reads a learner's practice answers from their first session on, marked against the course. A log is new if it
 * reached the server after `from`, and waits for a later run if it did so after `to`.
 */
export function makeHistoryReader(
  db: Firestore,
  { from, to }: { from: number; to: number },
): (uid: string) => Promise<CourseAnswer[]> {
  const banks = new Map<string, Promise<Askable[]>>();

  function bankOf(courseId: string, id: string): Promise<Askable[]> {
    const key = `${courseId}/${id}`;
    const bank = banks.get(key) ?? readSources(db, courseId, [{ kind: 'bank', id }]);
    banks.set(key, bank);
    return bank;
  }

  return async (uid) => {
    const { docs } = await progressRefs(db, uid)
      .sessionLogs.select(...logSchema.keyof().options)
      .orderBy('endedAt')
      .limit(MAX_LOGS)
      .get();
    const logged = docs.flatMap((doc) => {
      const log = logSchema.safeParse(doc.data()).data;
      const arrivedAt = doc.createTime.toMillis();
      if (!log || log.kind === 'placement' || log.kind === 'mock' || arrivedAt > to) return [];
      return log.answers.map((answer) => ({ ...log, answer, wasCounted: arrivedAt <= from }));
    });

    const history: CourseAnswer[] = [];
    const banksUsed = new Set<Promise<Askable[]>>();
    for (const { answer, courseId, endedAt, wasCounted } of logged.slice(0, MAX_ANSWERS)) {
      const bank = bankOf(courseId, answer.conceptId);
      const question = questionNamed(answer.questionId, await bank);
      if (question) {
        const outcome = outcomeOf(markAnswer(answer, question), endedAt);
        history.push({ learnerId: uid, courseId, wasCounted, ...outcome });
      }
      if (banksUsed.add(bank).size === MAX_BANKS) break;
    }
    return history;
  };
}
