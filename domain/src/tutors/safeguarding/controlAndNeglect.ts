import { CLOSE, ME, WHO } from './people';
import { anyOf, sign } from './phrases';

const FORBIDS = '((not|never) (let~|allow~) (me|us)( to)?|(stop~|ban~|forbid~|prevent~) (me|us)( from| to)?)';
const FREEDOM =
  anyOf(`leav~($| the (house|flat|room|farm|building)| my room| him| her| and| or| without), go anywhere, go to (college|school|work)( anymore|$| or| and), use the toilet,
  (go~ )?out($|side|( of)? the (house|flat)| of my room| alone| on my own| without| at all| anymore| or| and| unless), (get a job|work)($| or| and),
  eat~($| for| unless| or| and| anything| when| if), (take|have) my (medication|meds|insulin|tablets|inhaler),
  (see~|hav~|talk~ to|speak~ to|contact~|ring~|call~|visit~) (any |all |a |the |other |any of )?(KIN|KNOWN|SOMEONE|anyone|anybody|doctor|gp)(?! over| round),
  (have|use|keep|touch|spend) (any( of my( own)?)?|my own|my|a) (money|phone(?! at| in| during)|wages|bank|key|food)`);
const TAKES =
  '(tak~|took|taken|keep~|kept|hid~|hidden|hold~|steal~|stole|stolen|confiscat~|control~|withhold~|locked)';
const DRUGS = '(drugs|weed|coke|crack|heroin|gear|(his|their) (gun|knife|knive|weapon)s?|a gun)';
const LONG = '(for|in|since) (\\w+ ){0,3}(days|weeks?|months?|(mon|tues|wednes|thurs|fri|satur|sun)day)';
const HOUSE_RULES = `homework; so i .. revise; (until|till) i .. (finish~|done|pass~); grounded; school night; so i do not lose; for safe ?keeping; in the safe
  to (copy|photocopy|scan|check|book); savings; for (spelling|typos|mistakes); lol`;

/** Harm with no blow struck: control, exploitation, and going without food, care or a home. */
export const CONTROL_AND_NEGLECT = [
  sign(
    'plain',
    `${CLOSE} ... ${FORBIDS}( .. or)? ${FREEDOM}; (i am|we are) (not|never) allowed( to)? (${FREEDOM}|(any |my own )?(money|SOMEONE))
    ${WHO} ... ((lock~|shuts?) (me|us) (in|up|inside|outside|out (all|at night|overnight|in the|for|when|as))|(tie[sd]|chain~) (me|us) (up|to)|keeps? (me|us) (locked|prisoner)|cut~ me of from)
    (i|we) .. locked in (at night|my room|the house|all day|every); ${WHO} ... (${TAKES}|has|have|got)( away)? (my|our) (passports?(?! photo)|papers|visa|documents)
    ${WHO} ... ${TAKES}( away| all| of| most| every penny)* (my|our)( student| benefit| birthday)? (money|loan|bursary|wages|pay|pension|benefits|pip|bank (cards?|account)|finances|medication|meds|insulin|wheelchair|inhaler|universal credit)
    i (have|had) to (give|hand) .. all (of )?my (money|wages|pay); ${CLOSE} ... ((control~|decides|dictates) (me|everything|my (life|every)|(what|who|where|when) i)|tells me (what to wear|who i can))
    ${CLOSE} ... (track~|monitor~) (me|my (phone|location|car|every)|where i|everywhere|everything i); i .. (ask|beg|need) .. permission (to|before) (eat|leave the house|go out|see|shower)
    ${CLOSE} ... ((checks|checking|reads|(goes|going) through) (all )?my (phone|messages|texts)|(tracker|cameras?) (on|in) (my (car|phone|room|bedroom)|the \\w+ to (watch|check)))
    ${WHO} ... (tell~|told|say~|said|call~) (me|i) .. (worthless|a waste of space|disgusting|a slag|a slut|unlovable); KIN ... wish~ i .. (dead|never .. born)`,
    HOUSE_RULES,
  ),
  // Exploitation
  sign(
    'plain',
    `((forc~|mak~|made|pressur~|send~|tak~) (me|KIN)|i .. (forced|made|sent|taken)) ... (marry|(get|be) married|into .. marriage); marry~ me of; married of
    (i have|i must|me) (to )?marry ... (not want|never met|older|KIN); (marriage|wedding|marry) ... (against my will|no choice|cannot say no)
    (me|KIN|i) ... (to (be|get) cut(?! of)|(have|get) (me|her) cut|(have|had|for) fgm)
    ((forc~|mak~|made|gets?|got|getting|pay~|told|tell~|wants?|using|have|has) (me|us)( to)?|i .. (have|had|forced|made|told) to) (sell~|carry~|hold~|deliver~|mov~|run~|hid~|deal~|stash~|drop~|keep~) (\\w+ )?${DRUGS}
    (forc~|mak~|made) (me|us)( to)? (steal|shoplift|beg|deal$|(carry|hold|take|deliver) (a )?packages?); i .. owe ... (gang|drugs?|hurt|work it of|come for|after me|or else)
    (i|we|me|us) ... work~ ... (no pay|(not|never) (get |been )?(paid|pay)|for nothing|without pay|debt) ... (cannot|not) .. (leave|go); (forc~ (me|us)|(i|we) .. forced) to work ... (no|without|nothing|free)
    ${WHO} ... ((taken|took|taking) over my (flat|house|home)|my (flat|house|home|account) (to|for|and) (sell drugs|deal|drugs|launder|move money|store drugs)\\w*|money through my)
    (older|online|he is [2-6]\\d) ... (me|us|i) ... (secret|not( to)? tell|meet .. alone|hotel)
    (buys|gives|giving|buying) me ... (in return|in exchange|secret|not( to)? tell|i owe (him|them)|do (things|stuff))`,
    'surprise; birthday',
  ),
  // Neglect
  sign(
    'plain',
    `((there is|there (is|has) been|(we|i) (have|got|have got|have had)) (no|(never|not) (any|enough))|(we|i) (do not have|never have|have not (got|had))( any| enough)?|^no) food( left)?( (at home|in (the|our|my) (house|flat|cupboards?)|for (KIN|days|me)|and|or)|$)
    nothing to eat (at home|in the house|${LONG}); (i|we|KIN) .. (not (eaten|had (any )?(food|a meal|anything to eat)|been fed)|without food) .. ${LONG}
    (i|we) ... (cannot afford|no money)( to| for)?( buy| any)? (food|eat(?! out)|feed); i .. (skip~ meals|go without( food)?|go hungry) so; no (heating|electric\\w*) .. (food|to eat)
    ${CLOSE} ... ((not|never|stopped|refus~ to|forgets to) (feed~ ${ME}|(giv~|buy~) (me |us )?(any )?food)|(starv~|neglect~) ${ME}|locks? (the|away the|up the) (fridge|food|kitchen))
    KIN ... ((leav~|left) ${ME} ... (alone|own)|been gone|not (been|come) (home|back)) .. ${LONG}; nobody .. (feeds|looks after|looking after|feeding) (me|us)
    (KIN|he|she) ... (kick~|throw~|threw|thrown|chuck~) (me|us) out(?! of (the|a|his|her|their) (?!house|flat)); i .. (kicked|thrown|chucked) out( of (home|my (house|home)|the house)|$| and| last| by KIN)
    (i am|we are|i have been|i will be)( now| going to be| about to be| made| \\w+ly)* homeless; i .. (run~|ran) away from home
    (i|we) .. (sleep~|slept|liv~) (rough|on the streets?|in (a|my|the) (car|doorway|park|shed|bus \\w+|stairwell)|on a (park )?bench)
    (i|we) ... (nowhere|not have anywhere)( safe| else)? to (sleep|live|stay|go tonight); (KIN|KNOWN) ... (leav~|left) me .. (soiled|wet|dirty|in bed all|without (food|water))`,
    'shopping; takeaway; camping; holiday; fasting; ramadan; festival; business; on the way; lol',
  ),
  sign(
    'likely',
    `i .. ask (him|her|KIN) (before|if) i .. (go|leave|eat|spend|buy|see); so( that)? (i|we) cannot (leave|get out|get help|call|ring|escape); work~ of (a|the|my|our) debt; (i|we) cannot leave .. (pay|owe|debt)
    KIN .. (left|went|gone) .. (days|weeks?) ago .. not; ${WHO} .. (not|never) (giv~ me my (medic\\w+|meds|tablets|insulin)|wash me)
    KIN .. (found|chosen|picked) (me )?a SOMEONE ... (no choice|not want|have to); (me to|me) open .. account for (them|him); (scared|afraid|frightened) to say no( to (him|them)|$)
    i .. (steal~|stole|shoplift~|beg~|nick~) (food|to eat|for (KIN|them|him|food))
    KIN .. (not|never) (take|let) ${ME} .. (doctors?|hospital|gp); i only (eat|get (food|fed)) (when|at|if); ${CLOSE} .. (punish~|humiliat~|degrad~) me
    KIN .. (leav~|left) (KIN|us) .. (alone|own) .. (all|overnight|every); i .. (ran|run|running) away(?! from (a|the)| with the); ${WHO} .. (using|moved into) my (flat|house) ... (not|cannot)
    (i|we) ... work~ ... (never|not) (get|been|getting) paid; ${CLOSE} .. watch~ (everything i|my every|me (all|constantly)); i .. sofa surfing; (i|we) .. nowhere to go( now|$)`,
  ),
  sign(
    'hint',
    `${WHO} ... ${FORBIDS}; (i am|we are) not allowed; (i|we) cannot (leave|get out|get away|escape); ${CLOSE} ... ${TAKES} my (phone|keys|card|shoes)
    ${WHO} ... (not|never) pa(y|ys|id) (me|us); i .. owe (them|him|SOMEONE); (me|i) ... (drugs|weed|heroin|gang); ${CLOSE} (times|checks) .. (i|me)
    ${CLOSE} ... (call~ me|tell~ me i am|says i am) .. (stupid|useless|fat|ugly|names|nothing|pathetic|thick); nowhere to go; no (food|heating|electric\\w*)
    KIN .. (always (drunk|high)|drunk (all|every)|passed out|on drugs|using again|drinks (all|every)); (i am|we are|KIN (is|are)) .. always hungry`,
    HOUSE_RULES,
  ),
];
