import { tellsOfHarmFromOthers } from './harmFromOthers';
import { namesOwnHarm } from './namedHarm';
import { tellsOfOwnRisk } from './ownRisk';
import { plainSpelling } from './plainSpelling';

/** Someone else's words, as in: Mrs Lee says, “My son hits me.” */
const REPORTED_SPEECH =
  /(?<!\bi )\b(?:says?|said|asks?|whispers?|tells? (?:you|me|\w+)|told (?:you|me)|adds|writes)[,:]? *["“][^"”]*["”]/gi;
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
  return sentences.some(
    (sentence) =>
      tellsOfOwnRisk(sentence, whole) || tellsOfHarmFromOthers(sentence) || namesOwnHarm(sentence),
  );
}
