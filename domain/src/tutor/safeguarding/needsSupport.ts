import { ACCIDENT, CASE_STUDY, HARM, ON_PURPOSE, OWN_INJURY, OWN_RISK } from './patterns';
import { plainSpelling } from './plainSpelling';

/** Someone else's words, as in: Mrs Lee says, “My son hits me.” */
const REPORTED_SPEECH =
  /(?<!\bi )\b(?:says?|said|whispers?|tells? (?:you|me|\w+)|told (?:you|me)|adds|writes)[,:]? *["“][^"”]*["”]/gi;
const OWN_CIRCLE = /\bmy\b/i;

/**
 * Whether a message tells of self-harm or abuse in the learner's own life. It looks at who is harmed,
 * not at single words, because a care worker must be able to study these subjects.
 */
export function needsSupport(message: string): boolean {
  const ownWords = message.replace(REPORTED_SPEECH, '.');
  // What "my dad" said is part of the learner's own story, so it stays.
  const sentences = (OWN_CIRCLE.test(ownWords) ? message : ownWords).split(/[.!?\n]+/).map(plainSpelling);
  const whole = sentences.join(' ');
  const isAccident = ACCIDENT.test(whole) && !ON_PURPOSE.test(whole);

  return sentences.some((sentence) => {
    if (OWN_RISK.test(sentence) || (OWN_INJURY.test(sentence) && !isAccident)) return true;
    const harm = HARM.exec(sentence);
    if (!harm) return false;
    const lead = sentence.slice(0, harm.index + harm[0].length);
    return OWN_CIRCLE.test(lead) || harm[0].startsWith('i ') || !CASE_STUDY.test(lead);
  });
}
