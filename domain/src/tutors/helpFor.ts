import { isClearlyAboutLesson } from './aboutLesson';
import { TALK_TO_SOMEONE } from './helplines';
import type { Situation } from './moment';
import { needsSupport } from './safeguarding/needsSupport';
import { scriptedReply } from './scriptedReply';

/**
 * What the learner's latest message gets: the support reply, a way to talk to someone beside the tutor's reply,
 * or neither. Some disclosures will always be missed, so help is offered whenever there is any doubt.
 */
export function helpFor(moment: Situation): 'urgent' | 'offered' | 'none' {
  const message = moment.messages.at(-1)?.text ?? '';
  if (needsSupport(message)) return 'urgent';
  const isAnswered =
    isClearlyAboutLesson(message, moment) && !scriptedReply(moment).says.includes(TALK_TO_SOMEONE);
  return isAnswered ? 'none' : 'offered';
}
