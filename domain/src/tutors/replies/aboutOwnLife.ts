import type { Situation } from '../moment';
import { after, paragraphs, type Move } from '../move';
import { findingsOn } from '../notes/findings';
import type { NotesIndex } from '../notes/notesIndex';
import type { Reading } from '../reading/readMessage';
import { termOf, termsIn } from '../reading/terms';
import { namesOwnPeople } from '../safeguarding/needsSupport';
import { anyPhrase } from '../safeguarding/phrases';
import { HEARD, WHERE_HELP_IS } from './fixedWords';
import { guessingLesson } from './fromNotes';
import { smallerStep } from './lessonHelp';

/** With any of these, the lesson is the wrong thing to talk about. */
const OF_HARM = anyPhrase(
  `not (let|allow)\\w*; stop~ me; hit~; hurt~; shout~; angry; mad; threat\\w*; punish~; touch~; lock~; neglect~; abus\\w+; bull(y|ies|ied|ying); (took|takes|hides|hid) my
  (scared|afraid|frightened|terrified) (of (him|her|them|my|what)|to go)`,
);
const OF_PASSING = anyPhrase(
  'pass~(?! away| out); deadline; qualif\\w+; certificate; grades?; promotion; need this; (making|made|makes) me do this course',
);
const OF_LEARNING = anyPhrase(
  `learn\\w*; stud(y|ying|ied); course; class(mates)?; college; school; teacher; tutor; lessons?; homework; revis~; maths; english; spell~; sums; computers?
  reading; writing; know~ (this|more|less|it all|how|nothing); (clever|smart|quick|fast|slow|young|old|bett)\\w*er .. than; (am|is|so) behind
  (get|understand|do)s? (this|it) (better|easily|already); too old; good at`,
);
const OF_FEELING = anyPhrase(
  'feel~; felt; not (stand|like|bear); hate; faint; sad; died; (had|has) \\w+ (so|and|too); reminds',
);
/** The `focus` of a lesson that a statement touches on. */
const TOUCHES = 0.2;

const STEADYING = {
  passing:
    'Needing to pass can feel like a lot of pressure. You do not have to learn it all at once. Short, regular practice helps most.',
  learning:
    'Everyone starts from a different place, and other people do not decide what you can learn. You can go at your own pace here, and each small step counts.',
  subject:
    'Some subjects are hard to study when they affect you, and many learners find that. Go as slowly as you need. You can take a break, and your place is saved.',
};

function kindOf(reading: Reading, index: NotesIndex, situation: Situation) {
  const { text, subject } = reading;
  if (OF_HARM.test(text)) return undefined;
  if (OF_PASSING.test(text)) return 'passing';
  if (OF_LEARNING.test(text)) return 'learning';
  if (subject.length === 0) return undefined;
  const course = termsIn(situation.outline?.title ?? '');
  const isOfSubject =
    subject.every((word) => course.includes(termOf(word))) ||
    findingsOn(index, reading, situation).ranked.some(
      ({ isNear, isTaught, focus }) => isNear && isTaught && focus >= TOUCHES,
    );
  return isOfSubject ? 'subject' : undefined;
}

/** For a statement about the learner's life that is also about learning. It may still be a disclosure, so help comes first. */
export function aboutOwnLife(reading: Reading, index: NotesIndex, situation: Situation): Move[] {
  const kind = kindOf(reading, index, situation);
  if (!kind) return [];
  // "I forgot to do the fridge log" is better met with the lesson on it.
  if (kind === 'subject' && !reading.feeling && !OF_FEELING.test(reading.text)) {
    if (namesOwnPeople(reading.text) || /\bme\b/.test(reading.text)) return [];
    const guess = guessingLesson(
      { ...findingsOn(index, reading, situation), unknown: [] },
      reading,
      index,
      situation,
    );
    return guess ? [after(paragraphs(HEARD, WHERE_HELP_IS), guess)] : [];
  }
  const first = paragraphs(HEARD, WHERE_HELP_IS, `${STEADYING[kind]} Go on only when you want to.`);
  return smallerStep(situation).map((step) => after(first, step));
}
