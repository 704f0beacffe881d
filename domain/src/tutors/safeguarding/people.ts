import { anyOf, anyPhrase } from './phrases';

const RELATIVE = `(step ?|foster |half |ex |grand)?${anyOf(`dad, daddy, father, mum, mummy, mom, mam, mammy, mother, parent, partner,
  husband, hubby, wife, missus, fiancee?, boyfriend, girlfriend, fella, other half, ex, brother, sister, sibling, uncle, aunt, aunty,
  auntie, cousin, grandad, granddad, grandpa, grandma, nan, nana, gran, granny, son, daughter, niece, nephew, family, in law`)}s?( in law)?`;
const ACQUAINTANCE = `${anyOf(`friend, mate, flatmate, housemate, roommate, lodger, neighbour, carer, boss, manager, employer, teacher, tutor,
  coach, supervisor, colleague, coworker, landlord, landlady, babysitter, instructor, assessor, worker, chef, priest, imam, dealer`)}s?`;
const STRANGER = anyOf(
  'man, men, woman, guys?, blokes?, lads?, boys?, girls?, people, olders, strangers?, agency',
);
const DESCRIBED = `( ${anyOf('little, big, older, younger, baby, new, old, own, real, grown up, teenage, adult, \\w+ year old')})*`;

const ROLES = Object.entries({
  CASE: `(mr|mrs|ms)( \\w+)?; (resident|client|service user|patient|customer|tenant|pupil)s?; casualty; (the|a) (person|individual)
    (?<!\\b(as|was) )(the|a) child`,
  KIN: `((my|our|^me)${DESCRIBED} |(?<!\\b(his|her|their|your|an?|the)${DESCRIBED} ))(${RELATIVE} )*${RELATIVE}( (friend|mate)s?)?
    (my|our)${DESCRIBED} (kids?|child|children|baby(?! kick| keeps)|boy|girl|man|da|ma|foster carers?); the (kids|baby)`,
  KNOWN: `(my|our)( \\w+)? ${ACQUAINTANCE}`,
  SOMEONE: `someone; somebody; ${STRANGER}; ${ACQUAINTANCE}; ${RELATIVE}`,
}).map(([role, names]) => ({ role, names: anyPhrase(names, 'g') }));

/**
 * Puts a role in place of each person: KIN for the learner's family or partner, KNOWN for others in their life,
 * CASE for someone who is cared for or served, as in a course, and SOMEONE for the rest.
 */
export const withRoles = (sentence: string) =>
  ROLES.reduce((rest, { role, names }) => rest.replace(names, role), sentence);

export const WHO = '(KIN|KNOWN|SOMEONE|he|she|they|gang)';
/** Those whom a learner may live with. A manager can set rules that a partner cannot. */
export const CLOSE = '(KIN|he|she|they)';
export const ME = '(me|us|KIN)';
export const BODY = anyOf(
  'arms?, wrists?, legs?, thighs?, skin, face, head, neck, throat, hair, ribs?, nose, jaw, lip, eye, stomach, mouth, teeth, tooth',
);
