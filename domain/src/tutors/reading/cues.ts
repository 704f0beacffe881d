import { anyPhrase } from '../safeguarding/phrases';

const NOT = '(not|cannot|never)';
const SO = '((so|too|really|very|well|way|quite|dead|a bit|proper|just) )';
const FEAR = `(scare[sd]?|nervous|anxious|worr(y|ied|ies)|terrified|dread~|afraid|frighten~|panic\\w*|shy|hate~|embarrass~|(not|no) (like|confident|confidence|good at))`;

/** How a learner feels. Each counts only where the feeling is their own, and the first that fits is answered. */
const FEELINGS = {
  speaking: `${FEAR} ... (speak~(?! (to|about|up|out|with)\\b)|(a|the|my) talk|talk~ (on the phone|in (a|the) group|in class)|presentations?|presenting|speech|in front of); (speaking|talking|presentations?) ... (scares|terrifies|frightens|makes) me
    voice .. (shak|wobbl|goes)\\w*; i (stammer|stutter|go red)
    i am ${SO}*(shy|quiet)
    (everyone|people|they) will .. (staring|looking|stare|look) at me`,
  interview: `${FEAR} ... interviews?; interviews? ... (${FEAR}|terrif\\w+); (blank|freeze|mess up|nerves) .. interviews?`,
  breaking: `(${FEAR}|what if i|in case i|do not want to) .. (break~ (it|something|anything|things|the \\w+)|(press|click|delet)\\w* (the wrong|something|everything))`,
  freezing: `(i|id|would|will|might) (just |probably )?freeze( up)?(?! (it|them|the|food|\\w+ (again|twice)))(?= if| when| and| in (an?|real) )(?! ... (exam|test|interview)); what if i forget what to do; ${FEAR} ... (real emergency|(hurt|kill|harm)\\w* them|mak~ (it|things|them) worse)
    what if i ... (kill|hurt) (them|someone|him|her)$
    hope i never have to`,
  blankPage: `(${NOT}|no idea) .. (what to (write|put)|think of (anything|ideas|what)|how to start (writing|my)); run out of (ideas|things to); blank page
    no (imagination|ideas); not (very )?creative
    cannot (get|put) it (down|on paper|into words)
    star(e|ing) at (the|a) (page|paper|screen)`,
  leftBehind: `(everyone|everybody|others|(all|rest of) (my|the) \\w+) .. (passed|gets? it|understands?|ahead|faster|quicker|better|cleverer|smarter|finds? it easy); only one who`,
  atWork: `${FEAR} ... (first (day|shift|week)|new job|placement|customers?|(get|do|say)\\w* (it|something|the) wrong|mak~ (a )?mistakes?|mess~ (it )?up)
    (first (day|shift|week)|new job|placement) ... ${FEAR}
    what if i (miss something|mess (it )?up|get it wrong at work)
    do not want to (offend|upset|get it wrong|let .. down|mess (it )?up|look stupid); (not|sure|if) .. cut out for`,
  failing: `did not pass; (going to|will|would|probably|always|keep|might|bound to|of|about) .. fail~; failed; failure; ${NOT} (going to |will |ever )?pass
    (second|third|fourth|2nd|3rd|4th) (time|go|try|attempt)
    i (only )?got an? (grade )?[123defu]( last| at| in| before|$); (marks?|points?) (off|short|away)`,
  panic: `panic(s|king|ing|ked|ky)?; scare[sd]?; scary; nervous; nerves; anxious; anxiety; worr(y|ied|ying|ies); stress~; stressful; terrif(y|ies|ied|ying); makes? me feel (sick|ill)
    dread~; freak~; overwhelm~; frighten~; afraid; blank; freeze up; cry~; in tears; shaking; too much(?! (text|reading|writing|to read|waffle|info\\w*)); a lot to (take|learn|remember); (makes me|i) feel sick about; (maths|english|this|it|exams?) makes? me; run out of time; i am not ready; pressure; ${NOT} cope; upset
    squeamish; queasy; upsetting; (heart|hands) .. (racing|pounding|sweat\\w*|shake)
    bricking it; petrified; (cannot|not) sleep .. exam; on edge; (this|it|that) is .. (heavy( stuff| going)?|grim|sad|depressing|horrible|a lot)$; mak~ me (feel )?(sad|upset|cry); daunt\\w+; intimidat\\w+
    feel faint
    fluster~`,
  doubt: `stupid; thick; dumb; idiot; hopeless; embarrass~; ashamed; (useless|rubbish|bad|terrible|awful|crap|shit|suck) (at|with); i am ${SO}*(useless|rubbish|slow|behind)
    (no|not|never) .. (good|great|clever|smart|confident|confidence|strong point|my thing); too (old|slow|late); (cannot|never) .. do; (is|are|its|it|this) ${SO}*(hard|difficult|impossible); ${SO}(hard|difficult)
    (keep|always) (get|getting|making|mess|messing) .. (wrong|mistakes|up); (all|everything) wrong; wrong again; never .. (get|understand|learn); everyone else; struggl~; i (find|am finding) .. (hard|difficult); (since|left|at) school; my \\w+ (is|are) ${SO}*(rubbish|bad|terrible|awful|poor|crap)
    i (always|keep) (mix|muddl|confus)\\w+( up)?
    my \\w+ (is|are) ${SO}*(messy|a mess|shocking|slow|not (very )?(good|great)); takes me (ages|forever|so long|too long); i (keep|always) .. wrong \\w+; (use|count\\w* on) my fingers; years since; should (already )?know this
    not an? \\w+ person; not (academic|brainy|techy|technical); i ${NOT} (even )?(spell|learn|count|keep up$|take it in); (get|gets|getting|all) (jumbled|muddled|mixed)( up)?; been (out of|away from) (school|education); not (studied|done \\w+) (for|in) \\w*\\s?years
    not think i (can|could|will be able to) (do|pass|learn); read .. (twice|(three|3|ten|several|few) times|over and over)`,
  givingUp: `(give|giving) up; quit~; had enough; no point; what is the point$; why (do i |even )?bother; hate~; fed up; sick of; done with; drop out; frustrat~; annoy~; head in
    (heard|hear) nothing( back)?; keep getting rejected; getting nowhere
    (nobody|no one) (will|is going to|wants to) (ever )?(hire|employ|give)`,
  tired: `tired; knackered; exhausted; shattered; sleepy; headache; (head|brain) .. (hurts?|fried|full|mush|not working); ${NOT} .. (concentrate|focus|think straight); distracted; (need|want|have|take) a (break|rest)
    (heads?|brains?) .. (spinning|hurting|melt\\w*|gone|explod\\w+|dead); long (day|shift); night shift; half asleep`,
  busy: `(do not have|no|not got|never have|not enough|find) (the |any |enough )?time(?! to (?!study|revise|learn|practi|do (this|it|these))); (too|so) busy; (missed|not done) .. (days|weeks?|lessons); (falling|so|far) behind`,
  bored: `bored; (?<!less |sound |sounds |not )boring; dull; (is|so|bit) dry$; tedious; drags; ${NOT} be bothered; motivat(ed|ion)`,
  forgetting: `(keep|always|will|would|id|just) forget~; ${NOT} .. remember (any|it|this|things|stuff|all|every|these|those|them|which|when)\\w*( (these|those|the|of))?( \\w+$)?; forg[eo]t (everything|it all|things); my memory; too (many|much) .. to remember; (nothing|not) .. (sticks?|sticking|(going|goes|sinking) in)
    ${NOT} (keep|get|hold) .. in my head; (goes|go) (straight )?(out of my head|in one ear); (gone|forgotten) by (tomorrow|the next)`,
};

/** What a learner wants done with the lesson or the question. */
const REQUESTS = {
  answer: `(what is|what was|tell me|give me|show|reveal|say|want|need|just) .. answers?; just tell me; do it for me; which (one|option) is( it| right| correct|$); ^answer( please)?$`,
  check: `^(so |ok )?(is|would) (it|the answer)( be)? \\w+( \\w+)?$; (?<!what |which )is the answer; (am i|is (that|this|it|my answer)) (right|correct); i think (it is|its|the answer)`,
  whyWrong: `why .. (wrong|incorrect|not right); why ... (that|it|answer|mine|i) .. wrong; (what|where) (did|have|am) i .. wrong; (got|get) (it|that|this) wrong; ^(but )?why( not| is that| though)?$; how (did|do) you get; why is (that|it) the answer; how is that`,
  question: `(what|explain|understand|get|reword|read) .. (the|this) question( \\w+ing| mean| want)?; what (is it|are they|are you) asking; what (do|am|should) i .. do( here| now| first)?$`,
  hint: `hints?; clues?; stuck; (where|how) .. (start|begin)( this( one)?| it)?$; first step; nudge; how (do|would|can) (i|you) (do|work|solve|answer) (out )?(this|it|that)( one)?( out)?
    (an|something) easier( one| question)?$`,
  help: `^help; help (me|please|with); (need|want|some|you|please) help; help$; a hand`,
  dontKnow: `(do not|not really) (know|no); no (idea|clue); not sure; unsure; not .. a clue; ^pass$; none of (these|them|the answers); all look; i forgot$; cannot remember$`,
  anotherWay: `(another|different|other|easier|simpler) way; differently; ${NOT} .. (understand~|get|getting|follow~); confus~; i .. (mix~|muddl~) (them )?up; (i am|so|totally|bit) lost; lost me; no sense; not .. sense; simpler; simply
    (simple|easy|easier|plain|other|normal) (words|terms|english|language); (explain|say|go over|go through|repeat) (it|this|that)( again| more| better)?; (explain|say) .. again; slow(er| down); too fast; make (it|this|that) .. (easy|easier|simple|clearer)
    ^(huh|what|eh|explain|wait what)$; what do you mean$; what does (that|this|it) mean; like i am; was not (listening|paying attention)
    ^(\\w+ )?lost$; over my head; (means|mean) nothing; gibberish; one more time; ^again( please)?$; come again; dumb .. down; (not|never) (clicking|clear)
    (quicker|faster|better) (way|method); get my head (a?round)`,
  shorter: `shorter; shorten; (short|quick) version; in short; briefly; (fewer|less) (words|text|writing|reading); in (one|a|1) (sentence|line|nutshell); keep it (short|brief); tldr; too (long|wordy|many words|much (text|reading|writing|to read|info\\w*)); waffl\\w+; get to the point`,
  steps: `(the|those|these) steps( again)?$; steps again; step by step; (one|a) (step|bit|thing) at a time; (take|talk|walk|run) me through; (go|run) (through|over) (it|this|that|the (steps|method)); the method( again)?$; break .. down
    back a (step|bit); from the (start|beginning|top); start (again|over)`,
  picture: `(is there|are there|got|have you|you have|i (see|have|get)|show( me)?|need|want|give me|with|prefer|like|any) (an? |any |some |the )?(pictures?|pics?|diagrams?|drawings?|images?|visuals?|videos?); (see|show me) an? (graph|chart|number line)$; draw (it|this|that|me|one); visual(ly|ise)?( learner)?; picture (it|this); what (does|would) (it|this|that) look like; ^(picture|diagram)( please)?$
    (need|like|want|have) to see (it|things); learn (best |better )?by (seeing|looking)`,
  memory: `(tricks?|tips?|ways?|rhymes?|hacks?|how|help) ... (remember~|memoris~); mnemonics?; acronym for; (is there|any|got) .. (tricks?|rhymes?|shortcuts?)( to| for|$); make (it|this) stick
    what (does|is) the \\w( stand for| mean| for)?$`,
  keyWords: `(the|these|those|all the|so many|too many) (big |long |hard |new )?(jargon|words|terms|acronyms|abbreviations)( mean)?$; key (words|terms); glossary`,
  length: `how (long|much (longer|more)|many (more )?(steps|questions|cards)) ... (lesson|session|this (bit|one|part)); how (much longer|long (is )?left|long (is|does|will) this( going to)?( take| go on| last)?( for)?)$; how many more( questions| steps| cards| of these)?$; (questions|steps|cards) .. left; (nearly|almost) (done|finished|over|there|at the end); when does (this|it) (end|finish)`,
  example: `(?<!this |the )scenarios?; a what would you do; case study; (a|real) (real )?(situation|story); (show|see|do) (me )?(another|one more|a different)( one)?; (see|watch) (it|one|you) (done|worked|do); ^show me( an? (good|bad|real|worked|finished) .*)?$
    examples?; show me (how|one); demonstrat~; (do|work) one; similar one; for instance
    role ?play
    (model|sample|good) answer`,
  test: `(test|quiz|drill) me; ask me; (give|have|try|do|want) .. (quiz|a (quick |little |short )?test|a question|questions|a drill); practi[cs]e questions?; (more|some|to|i) practi[cs]e; another (one|question); check (if|that|what) i
    (a few|some|one|more) to (try|do|practi[cs]e); (let me|can i) (try|have a go)`,
  summary: `(summary|summarise|recap|sum up)( of)?( it| this| the lesson| please|$); sum (it|this) up; (key|main|important) (points?|things?|bits?|facts)( of this| in this| here| again| to remember|$); (need|have) to (know|remember)( here| from this|$)
    what (is|was) (this|the|today) ?(lesson|topic|one|bit)? (all )?about; what (are we|am i) (learning|doing)
    (in|as) (bullet points|bullets|a list)$`,
  mistakes: `(common|usual|biggest|typical) (mistakes?|errors?); (people|learners|students) .. (get wrong|go wrong|mix up); mistakes .. people .. make; (watch|look) out for$; catch\\w* (me|people) out`,
  purpose: `why (do|should|would|must|are|am) (i|we) .. (learn~|know|need|do|doing|study~); point (of|in) (all |any of )?(this|learning|doing|it); when (will|would|am) i .. (use|need); real (life|world); point of \\w+$; pointless; waste of time; why (is|does) (this|it) (important|matter|useful); (will|does) this help
    (how|when|where|why) (would|does|do|will|might) (an? )?\\w+( \\w+)? (use|need) (this|it|that)$; (use|need|useful|used|relevant) .. (at work|in (my|a|the) job|on site|as an? \\w+); who (uses|needs) (this|it); what is (this|it) (used )?for$; (got|have) to do with
    (this|it) .. (useful|relevant|any use|needed) (for|in|to); do \\w+s (even |really )?(need|use) this
    how (does|would|will) (this|it|that) (apply|relate|help)`,
  studyTips: `revis(e|ing|ion); how .. (study|prepare); (study|exam|any|some) (tips?|advice); way to (learn|study)`,
};

/** The exam, and each thing that can be asked about it. */
const EXAM = {
  exam: `exams?; (is (this|it)|i be|am i) (assessed|tested|graded); (the|my|each|real|final|actual|there a) (test|assessment|paper)s?; (speaking|reading|writing|maths|english) (test|assessment|paper|bit|part); (get|when are) (the |my )?results?; mocks?; (past|many) papers?; paper [123]
    on the day$; (take|bring|allowed) a dictionary; multiple choice; (lose|get|many) marks; show my working`,
  examRule: `(?<!(how|when|why|where) )(can|could|will|do|would|am|must|is|are) (i|we|you|they|there) ... (dictionary|spell ?check\\w*|(do|give|be) a (presentation|speech|talk)|speaking|practical|dummy|manikin|coursework|(learn|memorise|remember|read|study) .. (quotes|quotations|poems|books?|shakespeare|formula[es])|formula[es]? sheet|(get|give|given) .. formula[es]?); formula[es]? .. (given|provided); is there a presentation
    is (there )?(any )?(shakespeare|poetry|coursework); (highest|best|top) grade; (foundation|higher) (or|tier|paper)
    can i (type|use a (laptop|computer))( it| my \\w+)?( instead|$)
    (i|we) .. (bring|take in) (a|an|my|my own) (ruler|protractor|pen|pencil|compass|id|passport)`,
  passMark: `pass ?(mark|rate|score|grade); (need|get|score|percent|percentage|marks?|right) ... (to|a|still) pass(?! on| it on); grade boundar(y|ies); (for|get) a (grade )?[1-9]$; what grade; grade [1-9]; how many .. i .. get (right|wrong)`,
  resit: `re ?sits?; retakes?; if i (fail|do not pass); (take|sit) (it|the \\w+) again; how many (goes|tries|attempts)`,
  access: `extra time; (get|have|allowed) more time; access arrangements?; (get|have) a (reader|scribe)`,
  calculator: `(allowed|use|bring|take|have|get|need) .. calculator; calculators? allowed; non calculator`,
  ready: `am i .. ready; (will|would|can|could) i pass; am i going to pass; (think|reckon) i .. pass; my chances; how (am i|i am) (doing|getting on); my (progress|weak\\w*|worst); (what|which) .. (should|need to|do) .. (revise|focus on|work on|practi[cs]e); i am ready`,
};
const EXAM_DETAILS = {
  pace: `pace; timing; (run~|ran) out of time; in time`,
  wordCount: `many words; word (count|limit)`,
  remote: `online; (at|from) home; remotely; in person`,
  when: `when is; what (date|day); how (long|many days|many weeks) (until|till|to go|before); when (do|can|will|should) i`,
  booking: `book~; cost~; pay; price; fees?; free; how much is; where; sign up; enter; online; at home`,
  onTheDay: `bring; take (in|with); on the day; id; notes; dictionary; phone; results?; spell ?check\\w*; allowed; open book; toilet`,
  marking: `(lose|get) marks; working; marked`,
  weights: `most; main; focus; hardest`,
  difficulty: `hard; difficult; easy`,
  format: `how long; how many; time~; minutes; hours?; multiple choice; parts; papers; sections; format; (kind|type|sort)s? of questions?; like$; written`,
};

/** The course and what it leads to. */
const FUTURE = {
  course: `how (many|much) .. (lessons?|modules?|topics?); how (much|many) (more|is left|have i got left)$; how (long|far) ... course; when .. i .. (finish~|done); (next|other) (lessons?|topics?|modules?); what (is|comes) next$; what next$; (what|which) .. (topics|course cover|in this course|course about); what (else )?will i learn; what (level|course) (is this|am i)`,
  route: `after being an?; my (route|goal|career|next step|dream job); after (this|the|i pass|i finish|passing)( course| exam|$); next steps?$; (to|i) (become|qualify); (to|i|until i am|till i am|i can|help me) (be|work as) an?; until i am an?; get (me )?(a|the|that) job; (what|which) jobs?; (for|with|in) (my|the|a) (job|career)$; apprenticeship; uni(versity)?; qualified
    (get|do|go on to) (my |a |the )?(next level|level [1-6])`,
  pay: `(will|would|could|can|do) i (earn|get paid|be paid); how much (do|does|will|would) .. (earn|get paid|make); (what is|what are) the (pay|salary|wages?)( like| for|$)`,
  certificate: `certificates?; (real|proper|actual|a) qualification; (does|will) this count; recognised; accredited; (same as|equivalent to|equal to) .. gcse
    ^is this (course )?(the same as \\w+( \\w+)?|aat|comptia|citb|nvq|btec)$`,
};

/** The conversation and the app. */
const CHAT = {
  thanks: `thanks?; thank you; cheers; ^((ok|okay|oh|ah|yes|yeah|yep|right|cool|great|nice|fine|alright|good|sure) ?)+$; (?<!not )got it$; i see$; (?<!not )makes? (more )?sense; i (get|understand) (it )?now; that help(s|ed)
    ^(lol|lmao|haha+|wow|fair enough|sound|sweet|brill\\w*|perfect|lovely)$`,
  success: `i (got|did) .. right; i did it; i passed; yay; nailed it; (was|is|too|so) easy; getting (better|the hang)`,
  greeting: `^(hi|hiya|hello|hey|yo|(good )?(morning|afternoon|evening)); how are you; are you there`,
  goodbye: `bye; goodbye; see you; (have|got|need) to go$; good ?night; (can i|want to|i will|how do i) (stop|pause|finish|leave)( now| here| for| and| the lesson|$); (come back|carry on|do this) (later|tomorrow); done for (today|now); save my (place|progress)
    (have|need) to (finish|do) (it|this)( all)? (today|now|in one go|tonight)
    ^night$`,
  whoAreYou: `are you .. (real|human|person|robot|bot|ai|teacher|chatgpt|computer); who are you; what are you$; your name; what (can|do) you (do|help)( with|$)`,
  complaint: `you are .. (useless|rubbish|stupid|no help|not help\\w*|annoying|crap|shit); (not|no) (help|helping|helpful)$; not what i (asked|meant); (app|this) (is )?(rubbish|useless|crap|shit|sucks)`,
  report: `(question|answer|lesson|app|marking) (is|has|looks) .. (wrong|mistake); (typo|mistake|error) in (the|this); i was right; my answer (was|is) (right|correct)`,
  skip: `skip~; move on; next (one|question)( please)?$; ^((ok|okay|right) )?next$; (already know|know all|^(\\w+ )?i know) (this|it|all|that); too easy
    common sense; (this|it) is .. obvious; done (this|it) (before|already)`,
  markMine: `(check|mark|proofread|look at|correct|write) my (writing|essay|work|homework|assignment|coursework|letter|story|cv)
    write (it|this|one|mine) for me`,
  changeTutor: `(change|switch|different|another|swap|new) .. (tutor|teacher)`,
  need: `(i am|i have|my|being) .. (dyslexi[ac]|dyscalculia|dyspraxia|adhd|autis(m|tic)); my (first|second) language; my english is`,
  reading: `read .. (to me|out|aloud|for me); (text|font|writing|words|letters|numbers) .. (too small|(move|moving) (a?round|about)|jump\\w*|blur\\w*|swim\\w*); (cannot|hard to|struggle to) (read|see)`,
};

/** Somebody other than the learner, as in a question about work. */
export const SOMEBODY_ELSE = anyPhrase(
  'residents?; clients?; patients?; customers?; colleagues?; child(ren)?; someone; somebody; service users?; casualty; person; he; she; lady; man',
);

const PHRASES = { ...FEELINGS, ...REQUESTS, ...EXAM, ...FUTURE, ...CHAT };
export type Cue = keyof typeof PHRASES;
export type Feeling = keyof typeof FEELINGS;

const compiled = <Name extends string>(phrases: Record<Name, string>) =>
  Object.entries<string>(phrases).map(([name, words]) => [name as Name, anyPhrase(words, 'g')] as const);

export const CUES = compiled(PHRASES);
/** These words are everyday ones, so they mean something only in a message about the exam. */
export const EXAM_DETAIL_CUES = compiled(EXAM_DETAILS);
export const isFeeling = (cue: Cue): cue is Feeling => cue in FEELINGS;

export const wholeWordsOf = (patterns: string[]): string[] =>
  patterns.join(' ').match(/(?<![\\\]\w])[a-z]{3,}(?![a-z([\\]|[a-z|]*\)\\w)/g) ?? [];

/** For mending their spelling. A pattern's endings are spelt out where they change the word. */
export const CUE_WORDS = [
  ...wholeWordsOf(Object.values({ ...PHRASES, ...EXAM_DETAILS })),
  ...`panicking worried worrying confused confusing struggling stressed frustrated overwhelmed embarrassed revise revising
  revision resit retake practice practise dyslexia dyslexic autism autistic motivation exam hint example certificate`.split(
    /\s+/,
  ),
];
