import type { Exam } from '../../exams/exam';
import { sentencesOf } from '../../voice/speakable';
import { anyPhrase } from '../safeguarding/phrases';

/** One thing that a learner may ask about, and the words that an exam's description uses for it. */
const THINGS = Object.entries({
  'dictionar(y|ies); thesaurus; translator': /dictionary/,
  'spell ?check\\w*; grammarly; autocorrect': /spellcheck/,
  'read ... (to|for) me; read .. (out|aloud); reader; reading pen': /\breader\b|read to you|aloud/,
  'scribe; writes? .. for me; dictat\\w+': /scribe/,
  'presentations?; speech; speak~; spoken; talk~; discussions?; accent':
    /presentation|\btalk\b|speaking|^spoken/i,
  'quotes?; quotations?; poems?; poetry; shakespeare; (set|any|a|read|what|which) books?; novels?; literature':
    /quotations/,
  'formula[es]?; equations? (sheet|given)': /formula/,
  'practical; dummy; manikin; demonstrate; kneel~': /practical|manikin|kneel|floor level/i,
  'laptop; typ(e|ing)(?! of); computer; screen; on paper; by hand; handwrit\\w+':
    /to type|on a (?:screen|computer)/,
  'spelling; spelt; grammar; punctuation': /spelling/i,
  '(my|use|take|bring|have) notes; cue cards?; open book': /notes/,
  'phone; watch': /phone/,
  'id; passport; driving licence': /\bID\b/,
  'pens?; pencils?; ruler; protractor; compass(es)?; equipment; tracing paper; highlighters?':
    /\bpens?\b|tracing|underline/,
  'results?; find out': /results?\b.*\bcome|when it will come/,
  'breaks?; toilet; loo': /breaks/,
  '(own|separate|quiet|small|smaller) room; on my own; coloured paper; overlays?': /\broom\b|coloured/,
  'diagnos\\w+; evidence; proof': /diagnosis|evidence/,
  'foundation; higher; tiers?; highest grade': /\btier\b/,
  'exam boards?; which board; aqa; edexcel; awarding bod(y|ies)': /AQA|exam board|awarding body sets/,
  'certificates?; expir~; renew~': /certificate/,
  'aat; citb; cscs': /AAT|CITB/,
  'costs?; fees?; price; pay': /\b(?:pay|fee|free)\b/,
  coursework: /coursework/,
  'water; drink; snacks?': /\bwater\b/,
}).map(([asked, said]) => ({ asked: anyPhrase(asked), said }));

const MOST_FACTS = 4;
const MOST_BESIDE_A_PART = 2;

/** What an exam's description says of the things that a message names. Undefined if it names none. */
export function examFactsOn(text: string, { parts, onTheDay, access, booking, varies }: Exam) {
  const things = THINGS.filter(({ asked }) => asked.test(text));
  const isWanted = (line: string) => things.some(({ said }) => said.test(line));
  const ofParts = parts.flatMap(({ title, note = '' }) => {
    const wanted = isWanted(title) ? note : sentencesOf(note).filter(isWanted).join(' ');
    return wanted ? `**${title}**: ${wanted}` : [];
  });
  const facts = [
    ...ofParts,
    ...[...onTheDay, ...access, ...booking, varies]
      .filter(isWanted)
      .slice(0, ofParts.length > 0 ? MOST_BESIDE_A_PART : undefined),
  ];
  return things.length > 0 ? facts.slice(0, MOST_FACTS) : undefined;
}
