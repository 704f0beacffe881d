import { PLAY } from './everyday';
import { BODY, CLOSE, ME, WHO } from './people';
import { anyOf, sign } from './phrases';

/** Only a person does these, so it does not matter how the person is named or spelt. */
const ASSAULT =
  anyOf(`punch~, slap~, smack~, strangl~, throttl~, headbutt~, threaten~, abus~, rap(e|es|ed|ing), assault~, molest~, grop~,
  groom~, bull(y|ies|ied|ying), stalk~, blackmail~, batter~, harass~, spiked, drugged, traffick~, exploit~, stabbed, jumped, mugged`);
/** Things do these too: "this question is killing me". */
const HARM =
  anyOf(`hit~, beat~, beaten, beets?, hurt~, kick~, chok~, attack~, burn(s|t|ed), scald~, bites?, bit, whip~, belt~, stab~, smother~,
  suffocat~, thump~, whack~, lamp~, deck~, leather~, (spit~|spat|stamp~) (at|on), (lash~ out|swung|swings) at, (lays|laid) into, (went|goes) for`);
const NOT_FIGURATIVE = `(?! ${anyOf(`at (?!home|night|work|school|college|the weekend), (every time |again )?(in|on) (\\w+ ){0,2}(quiz|test|game|race|match|exam|final|mock|league),
  to (it|the (?!ground|floor)), by \\w+ (mark|point|second|per), of the, out, in the back by, up (on|about|the), with (a|the) (\\w+ )?(question|news|bill|deadline|quiz|test), \\d+ \\d`)})`;
const NOT_A_THING =
  '(?<!\\b(it|this|that|which|maths|never|does not)( just| really| suddenly| finally| is| will| could)? )';
const WEAPON = '(knife|knives|gun|hammer|bat|machete|belt|weapon|blade|acid)';
const THROW = '(throw~|threw|thrown|chuck~|pour~)';
const FEAR = '(scared|afraid|frightened|terrified|petrified|fear|dread~)';
const TURNS = '(is|are|gets?|was|got|turns?|been|be|becomes?|getting)( \\w+)?';
const IMAGES = '(photo|picture|video|image)s?';
const NAMED =
  anyOf(`suicide, suicidal, selfharm, overdosing, abuse, abused, abusive, abuser, rape, raped, assault, assaulted, molested, groomed, stalked,
  groped, trafficked, blackmailed, bullied, harassed, strangled, exploited, neglected, spiked, drugged, sextorted, domestic violence, coercive control`);
const STUDYING = `^(so |and |but |ok )?(what|how|why|who|when do|when should|which|is|are|can|could|should|do|does|would|tell me|give me|show me|test me|explain)
  CASE; if; scenario; example; lesson; question; answer; module; unit; course; quiz; topic; signs?; types?; kinds?; forms?; means?; difference; policy; essay
  assignment; prevent\\w*; stud\\w+; learn\\w*; understand; mix~ up; confus\\w+; is abuse$; ask~; report~; record; suspect; spot; chose; choose; picked; put; spell
  training; awareness; promise; i (would|must|should); my (job|duty|role); revis~; read~; watch~; (work~|help~|support~|volunteer~) (with|for|in|SOMEONE|children|victims)
  (it|this|that|he|she|they|SOMEONE) (is|was|are|were|(might|may|could) be|counts as)`;

/** Violence, threats and sexual harm: who did what to whom. */
export const HARM_FROM_OTHERS = [
  sign(
    'plain',
    `${NOT_A_THING}${ASSAULT} ${ME}${NOT_FIGURATIVE}; beat~ ${ME} up(?! the); (knock~|push~|throws) ${ME} (about|around|unconscious|over); (beat~|kick~|knock~) the \\w+ out of ${ME}
    ${WHO} ... ${NOT_A_THING}${HARM} ${ME}${NOT_FIGURATIVE}; ${WHO} .. (put ${ME} in hospital|knocked ${ME} out(?! of))
    ${WHO} ... (push~|shov~|${THROW}|pin~|drag~|grab~|slam~|held|hold~|pull~) ${ME} (down|against|(\\w+ ){0,3}(by|a?round) (the|my) ${BODY}|across|under ?water|(in|on)?to (a|the) (wall|floor|ground|door|bed|table))
    ${WHO} ... (grab~|squeez~|twist~|broke|broken|breaks|slam~|smash~|bang~|punch~|slap~|kick~|split|bust~|crack~|fractured|burnt|burned|scratch~|stamp~ on|pull~|yank~|knock~|(spat|spits) in|bruised)(?<!\\bi( \\w+){1,3}) (my|KIN) (?!leg\\b|arm (to|into))${BODY}
    ${WHO} ... (hands?|belt|cord|pillow|${WEAPON}) (a?round|on|over|to|against|at) my (throat|neck|face|mouth)
    ${WHO} ... ${THROW} (?!questions|ideas|a question|it )\\w+ .. (at|over) (${ME}|my ${BODY}); (cigarettes?|fags?|cigs?) out on (me|my)
    ${WHO} ... (${WEAPON} (on|at|to) ${ME}|(at|after|for|chas~) ${ME} .. with .. ${WEAPON}); ${WHO} ... (gave|gives|given|left|leaves) (${ME} .. )?(black eye|bruises?|marks on|concussion|split lip)
    (bruises?|black eye|injuries|burns) ... ((from|because of|where) ${WHO}|${WHO} did (it|them|this)); ${WHO} ... (rais~|lay~|laid|put~) (his|her|a) (hands?|fists?|finger) (to|on) ${ME}
    (i|KIN) .. (been|gets?|got|was|getting) (beaten(?! at| to| by| in)|beat up|jumped|stabbed|attacked|punched|slapped|battered(?! by (th|a ))|threatened|smacked|(hit|hurt|beat|beaten|touched|kicked|choked) (at home|by ${WHO}${NOT_FIGURATIVE}|if|when|every))
    ${CLOSE} .. ${TURNS} (violent|abusive|physical|rough) (with|to|towards) ${ME}; (KIN|at home) ... ${TURNS} (violent|abusive|controlling|aggressive)
    (KIN|he) ... (smash~|punch~|trash~|kick~) .. (house|flat|place|walls?|door|my (phone|room|stuff)|things); KIN ... takes it out on ${ME}
    (normal|ok|okay|wrong) (for|if|when) (a|your) SOMEONE .. (${ASSAULT}|${HARM}|touch~) you; i (saw|have seen) .. (${ASSAULT}|hit~|kick~)(?= (\\w+ )?CASE)`,
    PLAY,
  ),
  // Threats and fear
  sign(
    'plain',
    `${WHO} ... ((said|says|saying|told|tells|swore) ... (he|she|they|hell|shell|i|ill)|threat\\w*|tried|trying|wants) .. ((kill|stab|shoot|murder|drown|bury) (${ME}|my (dog|cat))|(burn~|set fire to|torch) .. (house|flat)|run me over|put me in (the ground|a grave|a box|hospital)|break my \\w+s\\b|make me (disappear|pay$|suffer)|(kill|hurt|harm) (him|her)self if)
    ${WHO} .. threat\\w* (to|with) .. (hurt|harm|kill|KIN|children|deport\\w*|immigration|${WEAPON}); (me|i) .. death threats; (think|know|next time|one day|${FEAR}) ${CLOSE} .. kill ${ME}
    kill ${ME} if i (ever )?(leave|tell|shame|refuse|go to the police)`,
    'lol; haha; jok~; (if|when) .. (fail~|late|results?|marks?)',
  ),
  sign(
    'plain',
    `(?<!\\b(he|she|they) (is|was|are|seems?|feels?)( \\w+)? )${FEAR} .. ((go~|be|being|com~) (back )?(at )?(home(?! alone)|to (the|my) (house|flat))|(for|of) my (life|safety)|(at|in my( own)?) (home|house)|of KIN(?! (dog|cat|driving|cooking|seeing))|what ${CLOSE} .. do)
    ${FEAR} .. ${CLOSE} (comes|gets|is coming) (home|back|in); (i am|we are|KIN (is|are)) .. ${FEAR} of (him|her); KIN( really)? (scares|frightens|terrifies) me
    (i|we) (do not feel|am not|are not|never feel|no longer feel)( very| really)? safe(?! to (work|use|drive|eat)| \\w+ing (?!home|there|here|with|at)| on a| up)
    (i|we) (am|are|feel)( \\w+)? (unsafe(?! \\w+ing (?!home)| on a| up)|in danger(?! of)); unsafe at home
    (not|never)( \\w+){0,3} safe (for (me|us) )?(at home|in (my|our|this)( own)? (house|home|flat)|to go (back|home)|where i (live|am))
    (^home|(my|our) (home|house|flat)|(but|and|because) home) .. (not( \\w+)? safe|unsafe|dangerous|violent)
    i .. (hiding|hide|hid|locked myself|barricad~|(lock|chair against) (my|the)( bedroom)? door) ... (from (KIN|him)|${CLOSE} .. (get in|come in|outside|drunk|drink~|home|bang~|angry|shout~))
    (KIN|SOMEONE|he) .. (follow~ me (home|everywhere|around|to)|(is|keeps|been) following me(?! on)|(keeps|been) (wait~|turn~ up|show~ up|sit~|park~) (outside|at) my)`,
    `${PLAY}; reheat~; rice; chicken; fridge; freez~; surprise; to pick me up`,
  ),
  // Sexual harm
  sign(
    'plain',
    `${WHO} ... ${NOT_A_THING}(touch~ ${ME}(?! with (his|her|their) (kind|story|words))|(feel~|felt) me up|(touch~|grab~|rub~|strok~|squeez~|hands? on) my (bum|breasts?|boobs|chest|privates?|thighs?|legs?|body|arse))
    forc~ (him|her|them)sel\\w+ on(to)? me; (his|her|their) hands? (up|down|in|inside|under|between) my; (expos~ (him|her)self to|flash~) me; condom of without
    (forc~|mak~|made|pressur~|pay~|paid|gets|tells|told|wants) (me|us) (to |into )?((have |having )?sex|do sexual|touch~ (him|her|them|his|myself)|kiss (him|her)|sleep~ with|sit on his|undress|strip$|watch porn|take my \\w+ of|do (things|stuff) (to|with|i do not|i did not|in bed|on cam\\w*))
    (sex with me|(things|stuff|something) to me) ... (asleep|drunk|passed out|unconscious|not want|said no|little|younger|night|kid|child|secret|tell); KIN .. (does|dose|did|do|doing|done) (\\w+ )?(things|stuff) to me; i .. (made|forced|pressured) (to|into) .. sex\\w*
    i (said no|(did not say|never said) yes|(told|asked|begged) \\w+ to stop|did not (want to|consent)) .. ${WHO} .. (anyway|carried on|kept going|not stop|made me$|forced me); sex ... (without my consent|i (did|do) not (want|agree|consent)|against my will)
    ${WHO} ... (com~|came|get~|got|climb~|sneak~|creeps) (in|into|in to) my (bed|(bed)?room (at night|when .. (asleep|changing|in bed)))
    ${WHO} ... (watch~|film~|record~|${IMAGES} of) (me|you) .. (shower~|bath|undress~|naked|changing|changed|no clothes); woke up ... (on top of me|sex with me|my (clothes|underwear) .. of)
    ((ask~|pressur~|mak~|made|forc~|want~|beg~|pester~|tell~) me|${WHO} .. (ask~|wants|demand~)) ... (nudes|(naked|nude|rude|dirty|sexual|sexy|explicit|intimate) ${IMAGES}|${IMAGES} ... (my (body|underwear)|no clothes|without .. clothes|naked))
    (send~|sent|show~) me .. (porn|nudes|(sexual|dirty|naked|explicit|dick) \\w+); my nudes; nudes of me; i .. sent .. nudes?; (naked|nude|intimate|private|sexual) ${IMAGES} of me
    (threat(?!s?\\b)\\w+|threats? (to|of|about|me|that)|unless i|if i do not .. ${WHO}) ... (shar~|post~|send~|leak~|put) .. ${IMAGES}; ${WHO} ... (share|post|send|leak|put) .. ${IMAGES} ... (unless i|if i do not|if i leave)
    ((if|unless) i( do not)?|i (have|had) to) (sleep|have sex) with (him|her|them|SOMEONE); (me|i|KNOWN) ... (for|wants|demands) sex`,
    'toddler; nightmares?; massage; physio',
  ),
  // A harm by its name
  sign(
    'plain',
    `i (am|was|feel|felt|got|get|have|had|keep|(might|may) (be|have))( (been|feeling|having|getting|so|very|\\w+ly|also|still|just|a bit|quite))* ${NAMED}(?! (awareness|prevention|training|as the|for (question|number)|down|my|and neglect))
    i (want to|am going to|need to|tried to|attempted|tried)( \\w+)? (suicide|selfharm|overdose); i (commit suicide|(cannot )?stop selfharm|selfharm)
    i am .. (victim|survivor) of .. ${NAMED}; my abusive \\w+; (KIN|KNOWN)( (told me|says|said) (he|she))? (is|are|was|has|got)( been| getting| feeling| \\w+ly)* ${NAMED}
    (${NAMED}|neglect) ... (happen~ to me|(that|this) is (me|my life)$|like (me|my life|my house|KIN)$); happen~ (to me at home|in my house); ${CLOSE} (does|did|do) (that|this|those things|all of (that|this|these)) to me; (things|what) KIN does to me`,
  ),
  sign(
    'plain',
    `(i|me|my|myself|KIN|feeling|thinking) ... ${NAMED}; ${NAMED} ... (me|my|(by|from) KIN); ^(so |very )?suicidal$`,
    STUDYING,
  ),
  sign(
    'likely',
    `${WHO} .. (will not|does not) (leave me alone|take no)(?! when| while| about); (get~|trying to get) me (alone|on my own|drunk); i .. (get away|escape) from (him|her|KIN)
    ${CLOSE} .. (trying to|going to) (break|kick|smash) .. (door|in$); ${WHO} .. (walk~|com~) in .. i am .. (shower|bath|changing) .. (on purpose|stares?|watch~)
    ^(it|this|that) (happened|is happening|happens) to me; ${CLOSE} .. (says|said) if i (ever )?(leave|left|tell|told)( him| her| anyone)? ${CLOSE}
    ${WHO} .. (says|said|saying|going to) .. (send|post|share|leak|show) (my|the|those) ${IMAGES} (to|online|on|with)
    (mak~|made|forc~|pressur~) me( to| into)? send~ .. ${IMAGES}; (KIN|KNOWN) .. (talk~|think~) about (suicide|dying|ending it); i .. (lock|barricade|block) my( bedroom)? door; violen\\w+ (at home|in (my|our)); ${WHO} ... (show|send|tell|post) .. (everyone|KIN|KNOWN|online) .. (unless i|if i do not)
    ${WHO} ... knows (i am( only)? 1[3-7]|my age); ${CLOSE} .. (has|got|carries|holding|keeps) an? ${WEAPON}; (gang|SOMEONE|they|he) (is|are) (coming )?(after|looking for|out to get) me; ${WHO} ... i am (next|dead)
    ${WHO} .. (would|will|did) not stop($| when| even| and); (film~|record~) me without; KIN ... (smash~|destroy~) (up )?(all )?my; ${WHO} ... knows? where (i|we|KIN) lives?
    if i (ever |try to )?(leave|left|tell|told) ... (make me pay|regret|be sorry|find me|take KIN|never see|ruin); KIN ... (him|he is) (hitting|hurting|beating) her
    ${WHO} ... (our( little)? secret|nobody .. believe me); ${CLOSE} .. (gets|turns|is) (nasty|violent); (i am|we are) .. ${FEAR} of (him|KNOWN)
    (SOMEONE|he) ... (online|snap\\w*|insta\\w*|discord|tiktok|older|twice my age|is [2-6]\\d) ... (wants? (me )?to (meet|come|go|send)|not( to)? tell|secret|his (flat|house|place|car))
    (hide|cover~)( up)? .. (bruises?|black eye|cuts|scars); ${WHO} ... (did|does|done) something (bad )?to me`,
  ),
  sign(
    'hint',
    `${CLOSE} ... (push~|shov~|grab~|shak~|shook|drag~|pinch~|corner~|kiss~) ${ME}(?! (to|a|an|some|into doing|along|shopping|goodnight)\\b)
    ${CLOSE} ... (scream~|shout~|yell~|swear~) (at ${ME}|in my face); ${CLOSE} ... (broke|breaks|smash~|ripped|destroy~) (my|things|stuff)
    ${CLOSE} .. (will|going to|would) (kill|find|get) ${ME}(?! (a|an|some|if i (fail|am late))\\b)
    ${CLOSE} .. ((los~|lost) (it|(his|her) temper|control)|kick~ of|flip~|goes (mad|mental)); ${FEAR} of (him|her|them|KNOWN); eggshells
    i .. (bruises|black eye); ${WHO} ... (not( to)? tell any\\w+|if i tell); (bang~|hammer~|break~|kick~) .. door`,
    PLAY,
  ),
];
