import { verdictOf, type Attempt, type Verdict } from '@stepwell/domain/assessments/attempt';
import { disclosureOf } from '@stepwell/domain/assessments/sealedPaper';
import { afterGiving, papersGiven } from '@stepwell/domain/assessments/sights';
import type { Question } from '@stepwell/domain/questions/question';
import type { CorePorts } from '../core/endpoint';
import { conceptsWithoutPractice } from '../courses/answeredQuestions';
import type { AttemptContext } from './attempts';
import { openSealedRecord, paperAnswered } from './sealedPapers';
import { settle } from './settle';

export const SPENT =
  'These questions had been handed in already, so this try does not count against you. Open the quiz to see when you can have a new paper.';

interface Marked {
  asked: Question[];
  verdict: Verdict;
  /** The phone drew the paper itself, from a whole bank that 1.0.0 gave it. That is good until the first miss. */
  fromWholeBank: boolean;
}

/** Takes a sealed paper in, once, and stores only what may be known of its marks. */
export function settleSealed(ports: CorePorts, attempt: Attempt, context: AttemptContext, marked: Marked) {
  const { asked, fromWholeBank } = marked;
  return settle(ports, attempt, async (number, transaction) => {
    const now = ports.now();
    const record = await openSealedRecord(ports.db, transaction, context);
    const isOpen = fromWholeBank
      ? number === attempt.number && record.sights.some(({ misses }) => misses === 0)
      : paperAnswered(record.paper, attempt.bankVersion);
    if (!isOpen) return { verdict: verdictOf({ status: 'notCounted', problem: SPENT }) };

    const sights = record.paper ? record.sights : afterGiving(record.sights, asked, now);
    const told = disclosureOf(marked.verdict, asked, sights);
    const unrevisable = await conceptsWithoutPractice(ports.db, context.outline.id, told.reviseIds);
    const reviseIds = told.reviseIds.filter((id) => !unrevisable.includes(id));
    return {
      verdict: told.verdict,
      forTeam: { topicScores: told.topicScores, papers: papersGiven(sights, now) },
      write: () => record.takeIn(sights, { ...told, reviseIds }, now),
    };
  });
}
