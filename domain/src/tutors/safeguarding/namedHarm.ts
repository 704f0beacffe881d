import { anyOf, compiled, gap } from './phrases';

const NAMES =
  anyOf(`suicide, suicidal, selfharm, overdos\\w+, abuse, abused, abusive, abuser, rape, raped, assault, assaulted, molested,
  groomed, stalked, trafficked, blackmailed, bullied, harassed, strangled, domestic violence`);

const NAMED = compiled([NAMES]);
const PERSONAL = compiled([anyOf('i, me, my, myself, feel, feeling, thinking, ^(?:so |very )?suicidal$')]);
/** "I was abused" is a disclosure, whatever else its sentence says. */
const OF_ONESELF = compiled([
  `i (?:am|was|feel|got|have being|have|had)(?: being| feeling| having| so| very| really| sexually| also)* ${NAMES}`,
  `i (?:want to|am going to)${gap(1)} (?:suicide|selfharm|overdose)|i (?:commit suicide|stop selfharm)`,
]);
const STUDYING = compiled([
  `^(?:so |and |but |ok )?${anyOf('what, whats, how, why, who, when do, when should, which, is, are, can, could, should, do, does, would, tell me, give me, show me, test me, explain')}`,
  anyOf(`residents?, clients?, service users?, patients?, person, people, mr, mrs, if, scenario, example, lesson, question, answer,
    module, course, quiz, topic, signs?, types?, kinds?, forms?, means?, difference, policy, prevent\\w*, stud\\w+, learn\\w*,
    understand, mix\\w* up, confus\\w+, secret, is abuse$, ask\\w*, report\\w*, record, suspect, spot, chose, choose, picked, i would, i must, i should, my job, my duty`),
  `(?:it|this|that|he|she|they) (?:is|was|are|were|might be|could be|counts as)|its|thats|hes|shes`,
]);

/** A harm that is named in a sentence about the learner, with no sign that they are studying it. */
export function namesOwnHarm(sentence: string): boolean {
  if (!NAMED.test(sentence)) return false;
  return OF_ONESELF.test(sentence) || (PERSONAL.test(sentence) && !STUDYING.test(sentence));
}
