import type { OutputOf } from '@stepwell/domain/core/callable';
import type { tutorReply } from '@stepwell/domain/tutors/tutorReply';
import type { TutorSlots } from '@stepwell/prompts/tutorReply';
import type { AllowancePorts } from '../model/allowance';
import type { ReaderOfWords } from '../model/consent';

export type Tutor = ReaderOfWords & ((slots: TutorSlots) => Promise<OutputOf<typeof tutorReply>>);

export interface TutorPorts extends AllowancePorts {
  /** Null when no model is configured. */
  tutor: Tutor | null;
}
