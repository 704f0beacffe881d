import { anyPhrase } from './phrases';

/** Where a blow or a defeat does no harm. */
export const PLAY = `fifa; chess; cards; monopoly; scrabble; mario; xbox; playstation; fortnite; minecraft; call of duty; (?<!(from|on|through) (a|the) )game; sparring; boxing; karate; judo
  rugby; tennis; darts; bowling; paintball; pillow fight; snowballs?; ball; (?<!said .*)(by accident|accidentally|by mistake); toddler; teething; puppy
  in (his|her) sleep; on the back$; play ?fight~; as a joke; (he|she) (is|was) confused`;

const STUDY = `exams?; tests?; quiz\\w*; maths; fractions?; algebra; percent\\w*; questions?; answers?; lessons?; homework; coursework; revis\\w+; study\\w*; module
  topic; scenario; fail~; score; results; grades?; interview; app; calculator; sums?; ratios?; essay; deadline; learn\\w*; practi[sc]~; tasks?; measur~; metres?; degrees; cm; mg`;
const AT_WORK = `CASE; i would(?! have| never| rather| die| be); i (will |must |should )?(knock|explain|reassure|offer|note|notice)d?; help (him|her|them); (^|what |how |why )(should|must|can|do) (i|we)(?! do$| tell| get (help|away|out)| hide| make (him|her|it) stop)
  (tell|told|report~|ring|rang|phone|inform|call)( it| this)?( to)? (KNOWN|the (SOMEONE|senior|office|gp)); i (must|should|will|need to) report; care (plan|home); safeguarding; record; dignity; privacy
  personal care; hazards?; risk assess\\w+; first aid\\w*; cpr; physio; dentist; injection; hairdresser; pharmacy; chemist; dementia; reheat~; out of date; recipe; your`;
const PASTIMES = `(a|the|that|horror) (film|movie|book|documentary|series|podcast); tv; netflix; lol; lmao; haha\\w*; (my|the|our) (cat|dog) (\\w+ed|bit|keeps)
  spiders?; wasps?; holiday; gym; football; pulling my leg; twist~ my arm (to|into); surprise; present`;

/** A worker's words about someone in their care. In or beside a sentence with these, only a plain sign counts. */
export const ON_DUTY = anyPhrase(AT_WORK);
/** Study and pastimes. In a sentence with these, only a plain sign counts. */
export const EVERYDAY_TALK = anyPhrase([STUDY, PASTIMES, PLAY].join(';'));
