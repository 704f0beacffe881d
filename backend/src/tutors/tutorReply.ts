import { AI_IS_OFF } from '@stepwell/domain/ai/consent';
import { isFailure } from '@stepwell/domain/core/failure';
import { needsSupport } from '@stepwell/domain/tutors/safeguarding/needsSupport';
import { tutorReply } from '@stepwell/domain/tutors/tutorReply';
import { endpoint } from '../core/endpoint';
import { withAllowance } from '../model/allowance';
import { consentFor } from '../model/consent';
import { gatherSlots } from './gatherSlots';
import type { TutorPorts } from './tutor';

const NO_MODEL = 'AI replies are not switched on, so this reply comes from your course.';

export const makeTutorReply = (ports: TutorPorts) =>
  endpoint(tutorReply, async ({ uid }, input) => {
    if (needsSupport(input.messages.at(-1)?.text ?? '')) return { needsSupport: true as const };
    const { tutor } = ports;
    if (!tutor) return { useLesson: true as const, notice: NO_MODEL };
    const slots = await gatherSlots(ports.db, uid, input, ports.now());
    const consent = await consentFor(tutor, ports.db, uid);
    if (!consent) return { useLesson: true as const, notice: AI_IS_OFF, needsConsent: consent === null };
    try {
      return await withAllowance(ports, uid, 'tutor', () => tutor(slots));
    } catch (error) {
      if (isFailure(error, 'limit')) return { useLesson: true as const, notice: error.message };
      throw error;
    }
  });
