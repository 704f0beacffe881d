import { getQuiz } from '@stepwell/domain/assessments/callables';
import { sealQuestion } from '@stepwell/domain/assessments/sealQuestion';
import type { OutputOf } from '@stepwell/domain/core/callable';
import { Failure } from '@stepwell/domain/core/failure';
import { endpoint } from '../core/endpoint';
import type { CoursePorts } from '../courses/author';
import { requestParts } from '../courses/requestParts';
import { requestSealedBanks } from '../courses/sealedBanks';
import { fingerprint } from '../core/fingerprint';
import { readAttemptContext } from './attempts';
import { bankKeys, issueBank, questionsToIssue } from './quizBanks';
import { givePaper, questionsOn } from './sealedPapers';

export const makeGetQuiz = (ports: CoursePorts) =>
  endpoint(getQuiz, async ({ uid }, { types, ahead, ...key }): Promise<OutputOf<typeof getQuiz>> => {
    const context = await readAttemptContext(ports.db, { userId: uid, ...key });
    const { pathway, outline, assessment } = context;
    if (assessment.type !== 'quiz') throw new Failure('invalid', 'That assessment is not a quiz.');
    const sealed = pathway.assignment !== null;
    const { parts, writing } = sealed
      ? await requestSealedBanks(ports, uid, { outline, conceptIds: assessment.conceptIds, ahead })
      : await requestParts(ports, uid, { courseId: outline.id, keys: bankKeys(assessment, false), ahead });
    if (writing) return { writing };
    const all = questionsToIssue(
      parts.flatMap((part) => part ?? []),
      pathway,
    );
    const questions = all.filter(({ type }) => types?.includes(type) ?? true);
    // Nobody may narrow an assigned quiz to the types that they find easiest.
    if (questions.length < all.length && (sealed || questions.length === 0)) {
      throw new Failure(
        'invalid',
        'This quiz needs a newer version of Stepwell. Update the app, then try again.',
      );
    }
    const bank = { assessmentId: assessment.id, sealed, questions, ...(sealed && { byPaper: true }) };
    const version = await issueBank(ports.db, outline.id, bank);
    if (!sealed) return { v: 1, version, sealed, questions };

    const given = await givePaper(ports, context, { version, questions });
    if ('hold' in given) return { v: 1, version: 'held', sealed, drawn: true, questions: [], ...given };
    // The secret comes from text that stays on the server, so a client cannot undo the shuffle to find a key.
    const shown = (await questionsOn(ports.db, given.paper)).map((question) =>
      sealQuestion(question, fingerprint([uid, question], 32)),
    );
    return { v: 1, version: given.paper.id, sealed, drawn: true, questions: shown };
  });
