import { withoutAnswers } from '@stepwell/domain/assessments/brief';
import { Failure } from '@stepwell/domain/core/failure';
import { getCourseParts } from '@stepwell/domain/courses/callables';
import type { CoursePart } from '@stepwell/domain/courses/part';
import { endpoint } from '../core/endpoint';
import type { CoursePorts } from './author';
import { requestParts } from './requestParts';

export const makeGetCourseParts = (ports: CoursePorts) =>
  endpoint(getCourseParts, async ({ uid }, request) => {
    if (request.keys.some(({ kind }) => kind === 'sealed')) {
      throw new Failure('forbidden', 'Questions for assigned quizzes open only inside the quiz.');
    }
    const { parts, ...rest } = await requestParts(ports, uid, request);
    return { parts: parts.map(forLearner), ...rest };
  });

const forLearner = (part: CoursePart | null) =>
  part?.kind === 'brief' ? { ...part, brief: withoutAnswers(part.brief) } : part;
