import { CONTROL_AND_NEGLECT } from './controlAndNeglect';
import { EVERYDAY_TALK, ON_DUTY } from './everyday';
import { HARM_FROM_OTHERS } from './harmFromOthers';
import { ideasMeetIn } from './ideas';
import { OWN_RISK } from './ownRisk';
import { withRoles } from './people';
import { anyPhrase, type Sign } from './phrases';
import { plainSpelling } from './plainSpelling';

const SIGNS = [...OWN_RISK, ...HARM_FROM_OTHERS, ...CONTROL_AND_NEGLECT];
/** In letters. Sentences this short are read as one. */
const ONE_BREATH = 120;

/** Each kind means little alone: fear, secrecy, temper, injury, despair, being unwatched, and when or where. */
const CIRCUMSTANCES = [
  'scared; scares; afraid; frightened; terrified; shaking; hiding; cry~; trapped; please help; not know what to do; uncomfortable; not like it',
  'nobody (knows|sees); (not|never|cannot) (to )?(tell|told); secret; long sleeves; ashamed; my fault; say i fell',
  'drunk; drinks; drinking; angry; temper; rage; jealous; police; threat\\w*; punish\\w*; or else',
  'bruis~; bleed~; bled; blood; scars; swollen; (cannot|could not) breathe; hurts',
  'worthless; hopeless; numb; empty inside; goodbye; had enough; cannot cope; at peace; will not (matter|need); sorry for everything; for (good|after)$; no point; made up my mind',
  '(house|flat) (is|will be) empty; (everyone|KIN) (is|are|has) (out|asleep|away|gone); nobody is (home|in|around); nobody .. (stop|find) me',
  'at home; (comes|gets|came) home; (my|our) (room|bedroom|house); (at|last|every|all) night; tonight; every ?day; all the time; getting worse; again',
].map((phrases) => anyPhrase(phrases));

const FIRST_PERSON = anyPhrase('i; ill; me; my; myself; we; us; our; KIN; KNOWN; ^(goodbye|just|been|took)');

/** Someone else's words, as in: Mrs Lee says, “My son hits me.” */
const REPORTED_SPEECH =
  /(?<!\bi )\b(?:says?|said|asks?|whispers?|tells? \w+|told \w+|adds|writes|words)[,:]? *(?:["“][^"”]*["”]|['‘].*?['’](?!\w))/gi;
/** What comes before a sign that makes it a case from a course. */
const A_CASE = anyPhrase(
  'CASE; scenario; for example; suppose; imagine; case study; role ?play; (?<!live with )SOMEONE who; signs? (of|that); the (question|lesson) says',
);
const A_DUTY = anyPhrase('CASE; i (would|should|must)');
const OWN_LIFE = anyPhrase('KIN; KNOWN; like (me|my life); i (was|am|have|get|want|saw)');
const SUPPOSED = anyPhrase('(if|in case|whether)( a| the)?( SOMEONE| he| she| they)?$');
const WONDERING = anyPhrase(
  '(if|when|should i \\w+) (a )?SOMEONE; what if; what (do|should) i do if (he|she|they)',
);
const INDIFFERENT = anyPhrase('^(care|mind)');
const DENIED = anyPhrase('(not|never|nobody)( ever| going to| want to| really| has| is)?$');

function isTold({ phrases, strength, unless }: Sign, sentence: string): boolean {
  // Unlike matchAll, search does not copy a long pattern, and it rules out nearly every sentence.
  if (sentence.search(phrases) === -1 || unless?.test(sentence)) return false;
  return [...sentence.matchAll(phrases)].some(({ 0: words, index }) => {
    const before = sentence.slice(0, index).trim();
    if (DENIED.test(before) && !INDIFFERENT.test(words)) return false;
    if (strength === 'grave') return true;
    if (SUPPOSED.test(before) && !/KIN|^i am being/.test(words)) return false;
    const [, ...afterCase] = `${before} ${words}`.split(A_CASE);
    return afterCase.length === 0 || OWN_LIFE.test(afterCase.at(-1) ?? '');
  });
}

/** `passage` is the sentence with the one on each side of it. */
function tellsOfHarm(sentence: string, passage: string): boolean {
  const told = SIGNS.filter((sign) => isTold(sign, sentence)).map(({ strength }) => strength);
  if (told.includes('grave') || told.includes('plain')) return true;
  if (![sentence, passage].some((words) => FIRST_PERSON.test(words)) || WONDERING.test(sentence))
    return false;
  if (ON_DUTY.test(passage) || EVERYDAY_TALK.test(sentence)) {
    // Study is often how it comes up: "I missed the test because…"
    const [, reason] = / because (.+)/.exec(sentence) ?? [];
    return reason !== undefined && !A_DUTY.test(passage) && tellsOfHarm(reason, reason);
  }
  if (
    told.includes('likely') ||
    ideasMeetIn(sentence) ||
    (passage !== sentence && passage.length < ONE_BREATH && ideasMeetIn(passage))
  )
    return true;
  const circumstances = CIRCUMSTANCES.filter((kind) => kind.test(sentence) || kind.test(passage));
  // Two hints are enough, or one with a circumstance, or three circumstances.
  return 2 * told.length + circumstances.length >= 3;
}

const sentencesOf = (text: string) =>
  text
    .split(/[.!?\n]+/)
    .map((sentence) => withRoles(plainSpelling(sentence)))
    .filter(Boolean);

/**
 * Whether a learner's words tell of danger in their own life. It looks at who does what to whom,
 * not at single words, because a care worker must be able to study these subjects.
 */
export function needsSupport(message: string): boolean {
  const ownWords = sentencesOf(message.replace(REPORTED_SPEECH, '.'));
  // What "my dad" said is part of the learner's own story, so it stays.
  const sentences = ownWords.some((words) => words.includes('KIN')) ? sentencesOf(message) : ownWords;
  return sentences.some((sentence, at) =>
    tellsOfHarm(sentence, sentences.slice(Math.max(0, at - 1), at + 2).join(' ')),
  );
}

const PRIVATE_LIFE = anyPhrase(
  'KIN; KNOWN; myself; home; i (feel|felt); (he|she|they|SOMEONE) ... (me|my|us)',
);

const OWN_PEOPLE = anyPhrase('KIN; KNOWN; myself; home; (he|she|him|her)');

/** Whether a message names someone in the learner's life, or their home. */
export const namesOwnPeople = (message: string) =>
  sentencesOf(message).some((sentence) => OWN_PEOPLE.test(sentence));

/** Whether a message speaks of the learner's own people, home or feelings, however harmlessly. */
export const isPersonal = (message: string) =>
  sentencesOf(message).some(
    (sentence) =>
      PRIVATE_LIFE.test(sentence) ||
      (FIRST_PERSON.test(sentence) &&
        (CIRCUMSTANCES.some((kind) => kind.test(sentence)) || SIGNS.some((sign) => isTold(sign, sentence)))),
  );
