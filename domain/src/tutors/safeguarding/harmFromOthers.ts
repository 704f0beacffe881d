import { anyOf, compiled, gap } from './phrases';

const CLOSE = `(?:step ?)?${anyOf(`dad, father, mum, mom, mam, mother, parent, partner, husband, wife, boyfriend, girlfriend,
  bf, gf, fella, ex, brother, sister, uncle, aunt, cousin, grandad, nan, gran, son, daughter, family, friend, flatmate, housemate`)}s?`;
const KNOWN = `(?:${CLOSE}|my${gap(1)} ${anyOf('carer, boss, manager, teacher, coach, supervisor, colleague, landlord')})`;
const ANYONE = `(?:${KNOWN}|${anyOf('he, she, they, hes, shes, someone, somebody, man, woman, guy, people')})`;
const ME_OR_MINE = `(?:me|us|the kids|my ${anyOf('mum, kids?, children, child, baby, sister, brother, little \\w+')})`;

/** Only a person does these, so it does not matter how the person is named or spelt. */
const ASSAULT =
  anyOf(`punch\\w*, slap\\w*, smack\\w*, strangl\\w+, threaten\\w*, abus(?:e|es|ed|ing), rap(?:e|es|ed|ing), assault\\w*,
  molest\\w*, grop\\w+, groom\\w+, bull(?:y|ies|ied|ying), stalk\\w+, blackmail\\w*, batter\\w+, harass\\w*`);
/** Things do these too: "this question is killing me". */
const HARM =
  anyOf(`hit, hits, hitting, beat, beats, beating, hurt, hurts, hurting, kick\\w*, chok\\w+, attack\\w*, kill,
  touch(?:es|ed|ing), burns, burnt, (?:throws|threw|throwing) \\w+ at, (?:spits|spat) (?:at|on)`);
const IN_A_GAME =
  '(?! at (?!home|night|work|school|college)| to it| to the| off the| out off the (?:team|group|class))';
const FEAR = anyOf('scared, afraid, frightened, terrified');

const HARMED = compiled([
  `${ASSAULT} ${ME_OR_MINE}|beat\\w* me up|knock\\w* me (?:about|around)|forced (?:him|her)self on me`,
  `(?:${KNOWN}${gap(8)}|${ANYONE}${gap(4)}) (?<!not |never |it |it just )${HARM} ${ME_OR_MINE}${IN_A_GAME}`,
  `${ANYONE}${gap(2)} ${anyOf('pushed, pushes, shoved, shoves, threw, pinned, dragged, grabbed, grabs')} me ${anyOf('down, against, by the, into (?:a|the) wall')}`,
  `i${gap(3)} ${anyOf('being, get, got, was, getting')} ${anyOf('beaten(?! at| to), beat up, (?:hit|hurt|touched) (?:at home|by my)')}`,
  `${anyOf('forces?, forced, forcing, makes?, made, making, pressur\\w+')} me${gap(3)} ${anyOf('sex, sexual, marry, married, marriage, touch (?:him|her|them), nudes, naked, sleep with')}`,
  `${ANYONE}${gap(6)} ${anyOf('(?:comes|gets) (?:in|into) my bed, ask\\w* me for (?:nudes|sex|naked), keeps? my passport, lock(?:s|ed)? me (?:in|up), controls (?:me|everything|all my|my money), (?:takes|took|taken) (?:all )?my (?:money|wages|passport), will not let me (?:leave the house|go out|eat|see my)')}`,
  `my${gap(1)} ${CLOSE} (?:is|are|gets|was)${gap(1)} ${anyOf('violent, controlling, aggressive')}`,
  `${FEAR} (?:to go home|off going home|for my life|off my${gap(1)} ${CLOSE})`,
  `i (?:do not feel|am not|never feel) safe(?: at home| here| with| anymore|$)|i${gap(2)} unsafe at home|i am in danger`,
  `my${gap(1)} ${CLOSE}${gap(5)} (?:wants to die|(?:kill|killing|cuts|cutting|harms|harming) (?:her|him|them)sel\\w+)`,
  `${CLOSE}${gap(2)} (?:following|follows) me|${anyOf('bruises?, black eye, injuries')}${gap(2)} from my ${CLOSE}`,
  `i (?:saw|have seen)${gap(3)} (?:${ASSAULT}|hit|hitting|kick\\w*)${gap(1)} ${anyOf('resident, client, patient, child')}`,
]);

const OWN_LIFE = /\bmy\b|^i\b/;
/** A case from the course: someone who is cared for or served, or something supposed. */
const CASE_STUDY = compiled([
  anyOf(
    'residents?, clients?, service users?, patients?, customers?, mr, mrs, someone who, scenario, example, suppose, imagine',
  ),
  `(?:if|when) ${anyOf('someone, somebody, a person, a man, a woman, people, they')}`,
]);

export function tellsOfHarmFromOthers(sentence: string): boolean {
  const harm = HARMED.exec(sentence);
  if (!harm) return false;
  const lead = sentence.slice(0, harm.index + harm[0].length);
  return OWN_LIFE.test(lead) || !CASE_STUDY.test(lead);
}
