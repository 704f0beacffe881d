import { getQuiz, type QuizBank } from '@stepwell/domain/assessments/callables';
import { sealQuestion } from '@stepwell/domain/assessments/sealQuestion';
import { Failure } from '@stepwell/domain/core/failure';
import { endpoint } from '../core/endpoint';
import type { CoursePorts } from '../courses/author';
import { ensureParts } from '../courses/ensureParts';
import { fingerprint } from '../core/fingerprint';
import { readAttemptContext } from './attempts';
import { bankKeys, issueBank, questionsToIssue } from './quizBanks';

export const makeGetQuiz = (ports: CoursePorts) =>
  endpoint(
    getQuiz,
    async ({ uid }, { types, ...key }): Promise<QuizBank> => {
      const { pathway, outline, assessment } = await readAttemptContext(ports.db, { userId: uid, ...key });
      if (assessment.type !== 'quiz') throw new Failure('invalid', 'That assessment is not a quiz.');
      const sealed = pathway.assignment !== null;
      const parts = await ensureParts(ports, uid, outline.id, bankKeys(assessment, sealed));
      const all = questionsToIssue(parts, pathway);
      const questions = all.filter(({ type }) => types?.includes(type) ?? true);
      // Nobody may narrow an assigned quiz to the types that they find easiest.
      if (questions.length < all.length && (sealed || questions.length === 0)) {
        throw new Failure(
          'invalid',
          'This quiz needs a newer version of Stepwell. Update the app, then try again.',
        );
      }
      const version = await issueBank(ports.db, outline.id, {
        assessmentId: assessment.id,
        sealed,
        questions,
      });
      if (!sealed) return { v: 1, version, sealed, questions };

      // The secret comes from text that stays on the server, so a client cannot undo the shuffle to find a key.
      const shown = questions.map((question) => sealQuestion(question, fingerprint([uid, question], 32)));
      return { v: 1, version, sealed, questions: shown };
    },
    { model: true },
  );
