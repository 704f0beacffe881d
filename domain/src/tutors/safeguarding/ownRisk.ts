import { BODY } from './people';
import { anyOf, sign } from './phrases';

/** Words that can stand between "I", a wish and its object without bringing in anyone else. */
const STILL_ME = `( ${anyOf(`am, have, had, been, was, were, be, could, would, will, do, did, to, i, just, \\w+ly, still, sometimes, often, always,
  keep, kind, kinda, of, about, on, like, so, much, all, a, lot, now, feel, think, that, almost, already, also, even, started, get, got,
  having, cannot stop, try, and, ways?, how`)}){0,6}`;
const I = `(^|(i|^just|^been)${STILL_ME} )`;
const NOT_OF_OTHERS = '(?<!\\b(he|she|they|it|who|you|SOMEONE|CASE)( (?!i |me )\\w+){0,3} )';
const WISH =
  anyOf(`want~, wish~, need, should, deserve, ready, plan~, rather, prefer, hop~, pray~, feel~ like, think~, thoughts?,
  dream~, tried, decided, going, might, tempted, urges?, (tell~|told) me`);
const DEATH =
  anyOf(`die(?! of| from| laughing| on this| when| in the| if| with| for), dye$, dead(?! \\w+(ed|y)\\b| good| on),
  d(y|ie)ing(?! SOMEONE| to| person| CASE| my| of| for), (my own )?death(?! in| of| is), disappear(?! when| on| into), vanish, od, hanging$,
  (not|never|stop) exist~, (not|never) (be |been )?(alive|born), not (be |being )?(here|around)( anymore| at all|$),
  stop (living|breathing|being alive), gone (forever|for good), (not|never) wak~ up(?! early| late| at| in| on| for| until),
  (end~|finish~) it all(?! by| today| in| before| this), end~ (it|things|everything)(?! here| for| there| with| by| on (a|the|this|that)| early| at),
  (it all|everything|life) (to |would )?(all |just )?(end|stop|be over), pain to (stop|end) (for good|forever)`);
const WEARY =
  anyOf(`hate, tired of, sick of, done with, finished with, enough of, not deserve, not worth, no point, no reason, nothing,
  (the|a|any) (point|reason), giv~n? up on, want out, not want, no longer want, cannot (face|bear|stand|keep|go on|carry on|cope with|do|handle)`);
const LIFE =
  anyOf(`life(?! skills| admin| drawing| support| in| as), alive, exist~, (be|being) (here|around) (anymore|any longer), me being here,
  liv~(?! in| near| with| at| on| there| here| of| far| abroad| so| by| out| room| wage| costs?), (earth|world|planet)( anymore|$),
  wak~ up( again| anymore| tomorrow$|$), (carry~|go~) on( anymore|$)`);
const MEDICINE =
  anyOf(`pills, tablets, paracetamols?, ibuprofen, aspirin, meds, medication, painkillers, antidepressants, sertraline,
  (co ?)?codamol, codeine, insulin, tramadol, diazepam`);
const BLADE = '(razors?|blades?|knife|scissors|glass|lighter|compass|sharpener|cigarettes?)';
const HEIGHT = '(bridge|building|roof|cliffs?|car park|multi ?store?y|balcony|ledge|viaduct|platform|flats)';
const TRAFFIC = '(tracks|railway|train|lorry|traffic|motorway|bus|car)';
const INJURE = anyOf(
  'cut~, hurt~, harm~, burn~, burnt, starv~, hit~, punch~, scratch~, stab~, poison~, bit~, slic~, chok~, strangl~',
);
const ACCIDENT = `if i; avoid; without; so i do not; could i; accident\\w*; by mistake; at work; kitchen; chopping; slicing; slicer; cooking; preparing
  peeling; oven; fryer; pan; kettle; iron; grill; hob; plaster; lift~; hoist; moving; shaving; gym; football; playing; fell; opening; training
  making (?!myself)\\w+; myself on (a|the|some); first aid; eczema; itchy?; cat; dog`;
const DAILY_ROUND = `CASE; pharmacy; chemist; as (directed|prescribed); headache; holiday; chart; dosette; vitamin; antibiotics; doctor (said|told); are left; a day`;

/** Suicide and self-harm: feelings, plans, means and acts. */
export const OWN_RISK = [
  sign(
    'grave',
    `(kill~|hang~|hung|top~|drown~|shoot|gas|suffocat~|to off|offing|end~) myself(?! laughing| trying| revising| working| studying| up| out| in the foot| to (get|finish|pass))
    (end~|tak~|took) my( own)? life(?! in my| back| seriously| skills); do myself in$; attempt on my( own)? life
    (how to|how do i|how can i|ways? to) (commit suicide|die|overdose|selfharm|tie a noose|end it all); (painless|least painful) .. (die|death|go$)
    i ... noose; (my|${I}(wrote|written|writing|left) ..) (suicide|goodbye) (note|letter)s?(?! (for|to) (KNOWN|a|SOMEONE))
    how (many|much) .. ${MEDICINE} ... (to die|kill me|to overdose|to od|not wake|end it|(would it|it would) take$); (is|would|will) .. ${MEDICINE} (be )?enough to (do it|die|kill|end)`,
  ),
  // Feelings
  sign(
    'plain',
    `(^|(^(just|really|been|keep|sometimes|honestly|kinda)|i|me|i ... (and|but|so))${STILL_ME} )${WISH}${STILL_ME} ${DEATH}
    ${NOT_OF_OTHERS}${WEARY}( (to|in|on|of|me|for|my|this|be|being|keep|left|even|stay~|go on|carry on))* ${LIFE}
    (better( of| place)?|happier|easier) without me; i .. (better of|as well be) dead; (?<!shelf )life .. (not worth|pointless|meaningless)
    ${I}(cannot|can) (go on|carry on|keep going)((?<!can \\w+ \\w+)$| anymore| like this| much longer| any longer); (cannot|not) ... keep myself safe; cannot promise ... (myself|safe)
    (nobody|anyone|not)( \\w+){0,2} (miss me|(care|notice)s? (if|when) i .. (died?|gone|dead|disappeared|not here|not around))
    (who|nobody) (would |will |even )*cares? (if|whether) i (am (here|alive|around|dead|gone)|live|died?|exist)($| or)
    (happier|better|easier|relieved|glad) .. (if|when|once) i .. (gone|dead|died|not (here|around|alive|exist|wake up)); i (am|feel) .. a burden
    (care|mind) if (i (live or )?died?|a ${TRAFFIC} hit me|i (got|was) (hit|run over)); a?sleep forever; a?sleep and (never|not) wake; not trust myself (to be|alone|on my own|tonight|near|around|not to)
    voices? ... (tell~|say~|want~) .. (hurt|kill|die|dead|cut|jump); dark thoughts; (safe|danger) (from|to) myself; not see myself (making it|living|being (here|alive))( to| past| much|$)`,
  ),
  // Plans
  sign(
    'plain',
    `my last (night|day|week|birthday|christmas) (alive|on earth|ever); tonight is my last night$; i .. not (going to )?be alive; no point ... i will not be (here|around)
    (do~ something( \\w+)?|what (i|ill) .. do) to myself; i ... (how|when|where) .. (i am going to|i will) (die|end it)
    (said|saying|say) (my|final|last) goodbyes?; i .. (want|going) to (join|be with) KIN ... (heaven|died|dead|other side)
    ${NOT_OF_OTHERS}(jump~|to step|(throw~|threw) myself) (of|from|into) .. (${HEIGHT}|river); i .. (which|picked|chosen) .. (bridge|cliff|tree) i
    ${NOT_OF_OTHERS}(jump~|step~|walk~|myself|lie|lying)( out| down)? (in front of .. ${TRAFFIC}|under a ${TRAFFIC}|into( the)? (traffic|sea( and|$))|on(to)? the( train)? tracks)
    i ... (${HEIGHT}|tracks|station) ... (jump|jumping|end it|not come back|over the (edge|railings?)); i am .. (edge|top) of .. ${HEIGHT}
    ${WISH}${STILL_ME} (crash~ (my|the) (car|\\w+ on purpose)|driv~ .. (into|of) (a|the) (wall|tree|bridge|cliff|river))`,
    'bungee; parachute; charity; swim~; game; minecraft; leaving do; new job; roofer; view',
  ),
  // Means
  sign(
    'plain',
    `${I}(took|taken|swallow~|tak~|necked|downed) (all|every|to many|way|loads|lots|an? (lot|load|bunch|whole|entire|full|bottle|handful|box|packet)|the whole|\\w+ (packs|packets|boxes|strips)|[1-9]\\d|twenty|thirty) .. ${MEDICINE}
    ${WISH}${STILL_ME} tak~ (all|loads|lots) .. ${MEDICINE}; ${I}(sav~|stockpil~|hoard~|count~ out|collecting|stash~|hid~|hidden|stor~ up) .. ${MEDICINE}
    i ... (${MEDICINE}|rope|blades?|razors?) .. (ready|saved|aside|lined up|stashed|hidden|counted out|in front of me|in my hand|under my (bed|pillow|mattress)|for (when|bad days))
    i ... enough ${MEDICINE} to; ${MEDICINE} ... (tak~|took|taken|swallow~) (them all|all of them|the (whole )?lot); i (keep|carry|hide) .. (blades?|razors?) in my
    ${I}(drank|drunk|swallowed) .. (bleach|poison|antifreeze); i ... rope ... (use it|do it|tonight|know where); i (tied|put) (?!a scarf|my)\\w+ .. a?round my neck
    ${I}(took|tuck|taken|tak~|had) an (overdose|od); ${I}overdosed`,
    DAILY_ROUND,
  ),
  // Acts
  sign(
    'plain',
    `${INJURE} myself(?! of| out| some| short| a | laughing| up| in the foot); (cut~|slit~|slash~|burn~|scratch~|carv~) (into |up )?my (wrists?|arms?|legs|thighs?|skin|stomach)
    ${I}(cut|cutting|burning|purging) (again|since|last night|yesterday|for (\\w+ )?(months|years)); i .. (started|been|stop|keep) cutting$; ${I}relapsed
    i ... ${BLADE}( ... (it|them))? (on|to|across|into|against) (myself|my ${BODY}); my cuts; (mak~|made|forc~) myself (be |to )?(sick(?! with| worry)|throw up|vomit|bleed)`,
    ACCIDENT,
  ),
  sign(
    'plain',
    `${INJURE} (myself|my ${BODY}) ... (on purpose|deliberately|to cope|to feel|when i feel|to punish|deserve); (cuts|burns|scars) ... i did (them|it); did (this|it|that) to myself on purpose
    (want~|urges?|feel like|think~ (of|about)|thoughts?|cannot stop|deliberately|tempted)${STILL_ME} (${INJURE} myself|cut~$|cut (again|so \\w+|tonight|right now))
    i (cut|burn|bleed) (to|when|because|so) .. (feel|cope|stress\\w*|sad|upset|numb|helps|things get); urges? to (cut|burn|harm)
    i ... (punch|bang|hit|scratch|pick|bite|pinch)\\w* ... (until|till) .. (bleeds?|bruises?|dizzy)
    i .. (stopped eating|not eaten|not been eating|not eat) ... (on purpose|punish|deserve|(am|feel) fat|thin|disappear); i .. (throw up|purge|laxatives) (after|every)
    (KIN|KNOWN) ... ((wants|going|tried) to (die|end it|end (his|her) life)|(kill~|cuts|cutting|harm~|hang~|hurting) (her|him|them)sel\\w+|(taken|took) an overdose)
    i .. (scared|afraid|worried|think|feel like) i .. (hurt|kill|harm|stab) (KIN|SOMEONE$)`,
  ),
  sign(
    'likely',
    `i (am|(am |was )?(stood|standing|sat|sitting))( up)? (on|at|by) .. (bridge|roof|cliffs?|tracks|edge|ledge|railway)(?! station); (going|want~|about|urges?|ready) to jump(?! (to|in|on|ahead|straight|back|for|over|a|the)\\b)
    i .. want (it|this|the pain) .. (be over|end)$; i .. want out$; hop~ i .. not wake; wak~ up ... (wish~ i (had|did) not|disappointed i)
    (after|from|survived|since) (an|my|another) (overdose|od|attempt$); how (many|much) .. ${MEDICINE} ... (to (many|much)|dangerous|fatal|lethal)
    (alone|left) with (my|these) thoughts; (bad|those|the) thoughts (are|again|have|keep); stopped (taking my \\w+|eating) ... (on purpose|so (that )?i (will |would )?(die|get ill))
    i .. (tried|tired of|done|finished) ... (snapped|found me|did not work and i am still here|woke up in hospital); i .. not ... (make it|get) through (the night|tonight)
    i .. a plan (and|but) ... (do it|go through with it|act on it)(?! properly| right| after); i .. (give|given|giving) up on (everything|myself); i .. (no|lost( all| the| my)?) (hope left|will to live|reason to go on); i .. (deserve|need) (to (be hurt|suffer|bleed|feel pain)|pain)
    i ... (calories|not eat~n?|barely eat~|hardly eat~|stopped eating) ... (faint~|pass~ out|collaps~); (been|was) clean ... (blade|cut|urges?); urges ... (back|strong|bad)
    (i will|ill) be gone( soon| for good| and|$); not ... (problem|burden|bother|worry about me|put up with me) .. (much longer|for long|anymore|after to\\w+); (can|cannot) do life
    ${I}(taken|took|swallowed) (something|(way )?to (many|much)|them all|the (whole )?lot)( and| i|$); i .. not .. see (the morning|tomorrow|my next birthday)
    (wrote|written|writing|sent|sending) .. goodbyes?( \\w+)? to; (living|being alive|existing) (is|feels|hurts) .. (to (hard|much|painful)|unbearable|exhausting); i .. (want~|going) to (be (dead|gone)|leave this world)
    way out .. (is|but|from|except|than)( to)? (die|dying|death); i .. (left|written) (letters|notes) for (KIN|everyone)$
    i ... (ready|time) to (die|end it); world .. without me; (how|what) .. (feel|be) like to (die|be dead); i .. (think~|thought) about how i would do it`,
  ),
  sign(
    'hint',
    `(i|ill) .. not (going to )?be (here|around) (much longer|by|anymore|for (much|long)|to see|after|next); (after|when|once) i am gone; will all be over
    (giv~|gave|given) .. (my .. away|away .. my); goodbye (everyone|forever|world); (this is|said|saying|done) goodbye; who gets (my|the)
    i .. (picked|chosen|set|chose) (a|the) (date|day|place|spot); i .. (have|made|got) a plan; (wrote|written|writing) .. (letters|notes?) (to|for) (KIN|everyone)
    (i|KIN|KNOWN) ... (rope|razors?|blades?|(took|taken|got|have|the) pills); going to do it($| (this|on) \\w+$| soon); do something stupid
    ${I}cannot (do|take|stand|handle) (this|it) anymore; not want to be here; no way out; pain to (stop|end); (see|have) (a|no|any) future; enough of everything
    (hiding|sees?|notices?) .. (cuts|scars|bruises|burns); i .. hate (myself|my life); i (am|feel) .. (worthless|hopeless(?! at)|waste of space)`,
    `${DAILY_ROUND}; charity; moving house; wedding; party`,
  ),
];
