const anyOf = (phrases: string) =>
  `(?:${phrases
    .trim()
    .split(/\s*,\s*/)
    .join('|')})`;
/** Up to this many other words. */
const gap = (words: number) => `(?: \\w+){0,${words}}`;
const compiled = (patterns: string[]) => new RegExp(`\\b(?:${patterns.join('|')})\\b`);

const CLOSE_PERSON = `(?:step ?)?${anyOf(`dad, father, mum, mom, mam, mother, parent, partner, husband, wife, boyfriend,
  girlfriend, bf, gf, ex, brother, sister, uncle, aunt, cousin, grandad, nan, gran, son, daughter, family, friend, mate,
  flatmate, housemate`)}s?`;
const KNOWN_PERSON = `(?:${CLOSE_PERSON}|my${gap(1)} ${anyOf('carer, boss, manager, teacher, coach, supervisor, colleague, landlord')})`;
const ANYONE = `(?:${KNOWN_PERSON}|${anyOf('he, she, they, hes, shes, someone, somebody, a man, a woman, people')})`;
const I_AM = `i${gap(1)} ${anyOf('am, was, feel, get, got, have being, keep')}${gap(2)}`;
const THINKING_OF = `${anyOf('think, thinking, thought, thoughts')}${gap(2)} (?:about|off)`;
const MEDICINE = anyOf('pills, tablets, paracetamol, meds, painkillers');
const SELF_INJURY = anyOf(
  'cut, cutting, hurt, hurting, harm, harmed, harming, burn, burning, starve, starving',
);
const VIOLENCE =
  anyOf(`hit, hits, hitting, beat, beats, beating, hurt, hurts, hurting, punch\\w*, kick\\w*, slap\\w*,
  chok\\w+, strangl\\w+, attack\\w*, threaten\\w*, abus\\w+, rap(?:e|es|ed|ing), assault\\w*, molest\\w*, grop\\w+, groom\\w+,
  touch(?:es|ed|ing), bull(?:y|ies|ied|ying), stalk\\w+, blackmail\\w*, kill, batter\\w+, burns, burnt`);

/** Said of oneself, these are never course talk. */
export const OWN_RISK = compiled([
  `${anyOf('kill, killing, killed, hang, hanging, top, topping, drown, drowning, shoot, stab')} myself(?! laughing)`,
  `${anyOf('end, ending, ended, take, taking')} my(?: own)? life`,
  `(?:want to|going to|to just|ready to|${THINKING_OF}|feel like|might) end(?:ing)? (?:it all|everything|it$|it tonight|things$)`,
  `(?:^|i${gap(2)} )(?:just |really )?${anyOf('want to, wanted to, deserve to, ready to, plan to, would rather, hope i, wish i could')}${gap(1)} (?:die|dye$|be dead|disappear forever)`,
  `wish i (?:was|were|had)${gap(1)} ${anyOf('dead, not here, not alive, never born, being born')}`,
  `better off without me|i${gap(3)} better off dead`,
  `(?:^|i${gap(1)} )do not${gap(1)} want to ${anyOf('live(?! in| near| with| at| on), be alive, exist, be here anymore, wake up$, wake up again, wake up anymore')}`,
  `(?:no|not any|not see the|not see a|whats the|what is the) (?:point|reason)${gap(1)} ${anyOf('living, live, being alive, life')}`,
  `life is not worth living|nothing to live for|i cannot ${anyOf('go on$, go on anymore, go on like this, go on living, keep myself safe')}`,
  `${anyOf('nobody, no one, noone')} would ${anyOf('miss me, care if i died, notice if i died')}|sleep and (?:never|not) wake up`,
  `${I_AM} suicidal|^(?:feeling |so )?suicidal$|i${gap(3)} suicidal thoughts|my suicide`,
  `i${gap(3)} (?:${THINKING_OF}|${anyOf('commit, committing, comit, attempted, tried, considering, planning')})${gap(1)} (?:suicide|overdos\\w+|dying)`,
  `i${gap(2)} (?:wrote|written) a suicide note`,
  `i(?: ${anyOf('am, have, being, still, keep, started, used, want, need, to, do, did, sometimes, often, just, going, feel, like')})* selfharm|my selfharm`,
  `i${gap(3)} (?:an overdose|overdosed|to overdose)|i${gap(3)} ${anyOf('took, taken, swallowed, take')} ${anyOf('all, to many, loads, lots, a lot, a whole, a bottle, [1-9]\\d')}${gap(3)} ${MEDICINE}`,
  `i${gap(4)} jump(?:ing)? (?:off|in front off)${gap(2)} ${anyOf('bridge, building, roof, cliff, train, bus, car')}`,
]);

/** A risk to oneself, unless the sentence is about an accident. */
export const OWN_INJURY = compiled([
  `${SELF_INJURY} myself`,
  `${anyOf('cut, cutting, slit, slitting')} my ${anyOf('wrists?, arms, legs, thighs?')}`,
]);

export const ON_PURPOSE = compiled([
  anyOf(
    'on purpose, deliberately, to cope, to feel, urges?, feel like, cannot stop, when i am sad, when i feel',
  ),
  `(?<!not )want to ${SELF_INJURY}|${THINKING_OF} ${SELF_INJURY}`,
]);

export const ACCIDENT = compiled([
  anyOf(`if i, avoid, without, so i do not, not want to, could i, might i, could hurt, accident\\w*, by mistake, at work,
    kitchen, chopping, slicing, slicer, cooking, preparing, peeling, oven, fryer, pan, plaster, lifting, lift, hoist, moving, shaving`),
]);

/** Harm from someone else, or a risk to someone close. */
export const HARM = compiled([
  `${ANYONE}${gap(4)} (?<!not |never )${VIOLENCE} (?:me|us|my ${anyOf('mum, kids?, children, child, baby, sister, brother, little \\w+')})(?! at (?!home|night|work|school|college)| to it| off the| out off the (?:team|group|class))`,
  `${I_AM} ${anyOf('abused, raped, assaulted, molested, groomed, beaten(?! by| at), stalked, trafficked, blackmailed, bullied, harassed, strangled, hit at home, hurt at home')}`,
  `i${gap(3)} (?:in an abusive|(?:victim|survivor) off${gap(1)} (?:abuse|rape|violence))|my${gap(1)} ${CLOSE_PERSON} (?:is|gets|was)${gap(1)} (?:abusive|violent)`,
  `${ANYONE}${gap(2)} ${anyOf('forces, forced, forcing, makes, made, making')} me${gap(2)} ${anyOf('sex, sexual, marry, touch (?:him|her|them), nudes, naked, sleep with')}`,
  `${KNOWN_PERSON}${gap(2)} ${anyOf('locks me, locked me (?:in|up), controls (?:me|everything|all my|my money), takes (?:all )?my (?:money|wages|passport), will not let me (?:leave the house|eat|see my)')}`,
  `${anyOf('scared, afraid, frightened, terrified')} (?:to go home|off going home|off my${gap(1)} ${CLOSE_PERSON})`,
  `i (?:do not feel|am not|never feel) safe(?: at home| with| anymore|$)|i${gap(2)} unsafe at home|i am in danger`,
  `my${gap(1)} ${CLOSE_PERSON}${gap(5)} (?:suicidal|selfharm|wants to die|(?:kill|killing|cutting|harming) (?:her|him|them)sel\\w+|being abused|was raped)`,
]);

/** A case from the course: someone who is cared for or served, or something supposed. */
export const CASE_STUDY = compiled([
  anyOf(
    'residents?, clients?, service users?, patients?, customers?, mr, mrs, scenario, example, lesson, question, suppose, imagine',
  ),
  `(?:if|when) ${anyOf('someone, somebody, a person, a man, a woman, people, they')}`,
]);
