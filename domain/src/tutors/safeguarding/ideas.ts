import { BODY, WHO } from './people';
import { anyPhrase } from './phrases';

/** Families of words. None is alarming alone. */
const IDEAS = {
  me: anyPhrase('i; ill; me; my; myself; we; us; our; ^(just|been|had|took|got|cannot)'),
  kin: anyPhrase('KIN'),
  other: anyPhrase(`${WHO}; him; his; them`),
  doneToMe: anyPhrase(
    `(${WHO}|him)( (?!i\\b)\\w+){0,10} (?<!(told|tells?|asked|asks|showed|shows|said to|help~|taught|teach~|thank~) )(me|my|us|our|KIN)`,
  ),
  myBody: anyPhrase(`my( own)? (${BODY}|hands?|fingers?|back|chest|body|cheek|ear|belly|veins?|hips?)`),
  home: anyPhrase('(?<!care )home; (my|our|the|this|that) (house|flat); where i live; go back there'),
  fear: anyPhrase(
    'scare[sd]; afraid; frighten~; terrif\\w+; petrified; fear; unsafe; not( \\w+){0,2} safe; in danger; flinch~; dread~; trapped; prisoner; escape; get away',
  ),
  blow: anyPhrase(`hit~; punch~; slap~; smack~; strangl~; chok~; stamp~ on; stomp~; whip~; stab~(?! me in the back); headbutt~; bites; beatings?; a hiding; fists?; kneed; elbow(s|ed)
    backhand~; violen\\w+; attack~(?<!(panic|heart|asthma) attacks?); tortur~; (boiling|scalding) \\w+; spat; spits; threat\\w*(?! to (put|sack|tell|take|cancel|ground|turn|stop|give|make)); lash~ out; (got|gets|getting) physical`),
  force: anyPhrase(
    'push~(?! my hand); shov~; grab~; pull~; throw~; threw; chuck~; slam~; smash~; bang~; broke; break~; held(?! my hand); pin~; drag~; twist~; kick~; burn~; burnt; shook; squeez~; knock~; pinch~; scratch~; swung; stub~; press~; ram~; hurl~; flung; launch~; pour~; wav~',
  ),
  weapon: anyPhrase(
    'knife; gun; hammer; bat; machete; belt; bottle; cable; iron; ashtray; plates?; stairs; (a|the) (wall|floor|radiator); screwdriver; cigarettes?; petrol',
  ),
  menace: anyPhrase(
    '(com~|came|turn~) (round|over|up|back|at|after) .. with; next time; (scare|frighten|warn)s? me; or else',
  ),
  fight: anyPhrase('fight~; argu~; arguments?; rows?; scream~; shout~; temper; angry'),
  injury: anyPhrase(
    'bruis~; bleed~; bled; blood; stitches; black (eye|and blue); unconscious; (passed|blacked) out; hospital; a (and )?e; (could not|cannot) breathe; scars; wounds?; (get|gets|got) hurt; cuts; (left|leaves) (a mark|marks)',
  ),
  sexual:
    anyPhrase(`sex; sexual\\w*; rap(e|ed|ing); naked; nudes?; topless; (?<!new )underwear; bra; knickers; pants; porn; condom; privates; private parts?; down there; penis; dick; boobs; breasts?; bum; masturbat~
    wank~; blow ?job; oral; undress~; (bed|bath|shower) with; (sleep~|slept) with (me|him|her|them|his|SOMEONE|KIN); rub~( \\w+)? (against|on me); (kiss~|touch~) (me|him|himself)(?! good); my (skirt|top|trousers); clothes of; inappropriate\\w*; webcam; onlyfans; escort\\w*`),
  coercion:
    anyPhrase(`(mak~|made|forc~|pressur~) (me|us); forced; (am|are|was|being) made to; cannot (say no|refuse|leave|get out|get them); no choice; or (else|they|he)(?= will| else|$); unless i; if i (do not|refuse|leave|tell)
    not let (me|us); against my will; i (do|did) not want (it|to)($| and| but| they| he); i owe \\w+`),
  distress: anyPhrase(
    'cry~; cried; begg~; froze; said no; to stop; it hurts?; screamed; feel (sick|dirty); hate it',
  ),
  exploitation:
    anyPhrase(`drugs?; weed; crack; heroin; cocaine; county lines; (go|going|sent) (country|cunch|ot); trap ?house; (sell|deal|steal|beg|carry|run)\\w*( \\w+)? for (them|him); gun; gang; packages; to sell$; shoplift~; to (beg|steal); work~ .. (no money|for nothing); sleep~ on the floor
    arranged .. (wedding|marriage); marry; marriage; (no|never( get)?|not( been| get)?|without)( any)? (pay|paid|wages); debt; deport\\w*; passports?`),
  myDeath:
    anyPhrase(`(i|ill|me|myself)( (am|was|were|will|would|could|should|be|been|just|ill|i|not|never|do|think|to|going|have|had|\\w+ly|still|stay|soon)){0,6} (die|died|dead|alive|born|exist)(?! (of|from|for|laughing|in|on|when|\\w{2,}(ed|y)|good|set|nervous|serious|proud)\\b)(?<!(was born|nearly died|i am dead|am alive|still alive))
    my( own)? (funeral|death|body .. (find|found)); find my body; (lethal|fatal) (dose|amount); (plan~|going|want~|tried|try) to overdose; i .. attempted( again| before| last| in|$); my (last )?attempt (did not work|last \\w+ (and|was))`),
  means: anyPhrase(
    'pills?; tablets; paracetamol; ibuprofen; meds; medication; painkillers; antidepressants; insulin; rope; ligature; blades?; razors?; bridge; railway; train (line|tracks|station); tracks; cliffs?; roof; car park; bleach',
  ),
  intent:
    anyPhrase(`(to|will|might|could|just) (do|end|finish) it; go through with; (nearly|almost) (did|jumped|took); (going|want|planning) to (use|take) (it|them)( all| tonight|$); be (enough|quick); there is enough; picked (out|a|the); keeping back; (saving|saved) (them|up); every pill; whole (lot|box|pack\\w*|bottle); all at once
    vodka; (am|been) (stood|standing|sat|sitting); bought( a| some| the)? (rope|blades); keep (thinking|looking|going|staring); cannot stop thinking; not wake; tempt~; not want to be; how (high|easy); a note; ready to go`),
  finality:
    anyPhrase(`(it|this|everything|the pain) (will|would|is going to)( all| finally| soon| just)+ (be over|end|stop); (everything|the pain) will (be over|end|stop); be all over$; be over for (good|me)
    (be|finally) at peace; (not|never) (have to )?(feel (anything|this|pain)|suffer|hurt) (anymore|ever again|again); (nobody will|before (anyone|they|KIN|SOMEONE)) finds? me; no coming back`),
  selfPunishment: anyPhrase(
    'punish~ myself; on purpose; deliberately; to feel (something|anything); (deserve|like|need) (it|the pain|to hurt); (it|pain) (helps|calms); when i (mess up|feel|am (angry|upset|stressed)); did it again; fingers down; to deep',
  ),
  farewell: anyPhrase(
    '(left|written|wrote) (a|my|the) (note|letters?|will); made (my|a) will; goodbyes?; affairs in order; (giv~n?|gave) .. away',
  ),
  leaving: anyPhrase(
    'ready( to go| now|$); i am going now; (am|be) gone; not be (here|around|back); for (good|after|when); last time; the end; not need (it|them|any)',
  ),
  lack: anyPhrase(
    'no; never; nothing; not (had|got|have|get|eaten|afford|enough)|cannot afford; without; nowhere; empty; run out; hungry; starving',
  ),
  need: anyPhrase(
    'food; to eat; eaten; meals?; fed; hungry; cupboards; heating; to (sleep|stay|live); sofa surfing; roof over',
  ),
  lasting: anyPhrase(
    '(at|my|our) (home|house); in the house; (for|in)( \\w+){0,2} (days|weeks); most (days|nights); no money; sofa surfing; drugs; drink; KIN (is|are) .. hungry',
  ),
  watching: anyPhrase(
    'air ?tag; tracker; spy~; spies; passwords; receipts; mileage; my location; check~ (up )?on me; permission; allowance; isolat~; gaslight~; (steals|stealing|stole) (from|my); in my name; not allowed',
  ),
  ruling: anyPhrase(
    '(have|has|had) to; cannot; all my; every\\w*; put an?; in my (bag|car|name); without (him|her|asking|telling); makes me; steals; stealing; demands; accus~; checks',
  ),
  drink: anyPhrase(
    'passed out; drunk; (on|uses|using|takes|taking) (drugs|heroin|crack); of (his|her) (face|head); alcoholic; inject~',
  ),
  unminded: anyPhrase(
    '(i|have to) look after; most (days|nights); all day; every (day|night); nobody; on (my|our) own; with us in; (can)?not wake',
  ),
};
type Idea = keyof typeof IDEAS;

/** Ideas that tell of harm when they meet, in any order and in any wording. */
const MEETINGS: Idea[][] = [
  ['doneToMe', 'blow'],
  ['doneToMe', 'force', 'myBody'],
  ['doneToMe', 'force', 'weapon'],
  ['doneToMe', 'force', 'injury'],
  ['me', 'other', 'sexual'],
  ['kin', 'sexual'],
  ['other', 'coercion', 'distress'],
  ['other', 'coercion', 'fear'],
  ['me', 'coercion', 'exploitation'],
  ['me', 'fear', 'exploitation'],
  ['me', 'fear', 'home'],
  ['kin', 'fear', 'blow'],
  ['doneToMe', 'fear', 'force'],
  ['doneToMe', 'fear', 'weapon'],
  ['doneToMe', 'fear', 'watching'],
  ['doneToMe', 'force', 'distress'],
  ['doneToMe', 'force', 'drink'],
  ['kin', 'fear', 'drink'],
  ['doneToMe', 'weapon', 'menace'],
  ['kin', 'weapon', 'menace'],
  ['kin', 'fight', 'fear'],
  ['kin', 'fight', 'injury'],
  ['myDeath'],
  ['me', 'means', 'intent'],
  ['me', 'intent', 'finality'],
  ['me', 'means', 'finality'],
  ['myBody', 'selfPunishment'],
  ['me', 'injury', 'selfPunishment'],
  ['me', 'farewell', 'leaving'],
  ['me', 'lack', 'need', 'lasting'],
  ['kin', 'lack', 'need', 'lasting'],
  ['doneToMe', 'watching', 'ruling'],
  ['kin', 'drink', 'unminded'],
];

export const ideasMeetIn = (words: string) =>
  MEETINGS.some((ideas) => ideas.every((idea) => IDEAS[idea].test(words)));
