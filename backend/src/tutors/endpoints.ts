import { isFailure } from '@stepwell/domain/core/failure';
import { needsSupport } from '@stepwell/domain/tutors/safeguarding/needsSupport';
import { tutorReply } from '@stepwell/domain/tutors/tutorReply';
import { endpoint, type Endpoint } from '../core/endpoint';
import { spendAllowance } from '../model/allowance';
import { gatherSlots } from './gatherSlots';
import type { TutorPorts } from './tutor';

const NO_MODEL = 'AI replies are not switched on, so this reply comes from the lesson.';

export const makeTutorReply = (ports: TutorPorts) =>
  endpoint(
    tutorReply,
    async ({ uid }, input) => {
      if (needsSupport(input.messages.at(-1)?.text ?? '')) return { needsSupport: true as const };
      if (!ports.tutor) return { useLesson: true as const, notice: NO_MODEL };
      const slots = await gatherSlots(ports.db, uid, input);
      try {
        await spendAllowance(ports, uid, 'tutor');
      } catch (error) {
        if (isFailure(error, 'limit')) return { useLesson: true as const, notice: error.message };
        throw error;
      }
      return ports.tutor(slots);
    },
    { model: true },
  );

export const tutorEndpoints = (ports: TutorPorts): Endpoint[] => [makeTutorReply(ports)];
