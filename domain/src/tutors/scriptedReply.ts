import { numbered, shortened } from '../core/wording';
import { blocksOf } from '../courses/lesson';
import { MAX_MESSAGE_LENGTH } from '../progress/sessionLog';
import { confides } from './aboutLesson';
import { givesAnswerAway } from './answerGuard';
import { gapTests, replyToGapTest } from './gapTests';
import { TALK_TO_SOMEONE } from './helplines';
import { keyWords, shareFound } from './keyWords';
import { METHODS } from './methods';
import { guardedQuestion, type Moment } from './moment';
import { requestIn, type Request } from './requests';
import { isPersonal } from './safeguarding/needsSupport';

/** A line of the lesson is offered when it holds at least this share of the message's key words. */
const RELEVANT = { question: 1 / 3, aboutSelf: 2 / 3 };
const WHERE_HELP_IS = `If something is worrying you, press ${TALK_TO_SOMEONE}. A person will listen.`;
const HEARD = `Thank you for telling me. I can only help with this lesson, but how you are matters too.\n\n${WHERE_HELP_IS}`;
const CHOICES = 'You can ask for another way, an example or a test.';

/** What a tutor says in place of a reply that would give the answer. */
export function heldBackReply({ characterId }: Pick<Moment, 'characterId'>): string {
  return `I will leave this answer for you to find. Ask for a hint if you need one.\n\n${METHODS[characterId].nudge}`;
}

/** The tutor's reply with no model: the lesson's own words, and never a fact from anywhere else. */
export function scriptedReply(moment: Moment): string {
  const guarded = guardedQuestion(moment);
  const replies = possibleReplies(moment)
    .filter((reply) => !guarded || guarded.hints.includes(reply) || !givesAnswerAway(reply, guarded))
    .map((reply) => shortened(reply, MAX_MESSAGE_LENGTH));
  const said = moment.messages.map(({ text }) => text);
  const [leastRecent] = replies.sort((a, b) => said.lastIndexOf(a) - said.lastIndexOf(b));
  return leastRecent ?? heldBackReply(moment);
}

function possibleReplies(moment: Moment): string[] {
  const message = moment.messages.at(-1)?.text ?? '';
  const request = requestIn(message);
  if (confides(message) && isPersonal(message)) return [HEARD];
  const test = gapTests(moment.lesson).find(({ ask }) => ask === moment.messages.at(-2)?.text);
  if (test && (!request || request === 'answer')) return [replyToGapTest(test, message)];

  const replies = request ? REPLIES[request](moment) : linesAbout(message, moment);
  if (replies.length > 0) return replies;
  if (confides(message)) return [HEARD];
  return [`I am sorry, I can only answer from this lesson. ${CHOICES}\n\n${WHERE_HELP_IS}`];
}

const handingOver = ({ characterId }: Moment, passages: string[]) =>
  passages.map((passage) => `${passage}\n\n${METHODS[characterId].handOver}`);

const REPLIES: Record<Request, (moment: Moment) => string[]> = {
  hint(moment) {
    const { asked, lesson } = moment;
    if (asked?.open) return [asked.question.hints[asked.hintsShown] ?? asked.question.hints[2]];
    return handingOver(
      moment,
      blocksOf(lesson, 'recap').flatMap(({ points }) => points),
    );
  },
  anotherWay(moment) {
    const steps = moment.asked?.question.scaffold?.steps;
    return handingOver(moment, [
      ...(steps ? [numbered(steps)] : []),
      ...blocksOf(moment.lesson, 'explanation').flatMap(({ anotherWay, plain }) => [
        anotherWay,
        numbered(plain),
      ]),
    ]);
  },
  example: (moment) =>
    handingOver(
      moment,
      blocksOf(moment.lesson, 'example').map(
        ({ situation, steps, result }) => `${situation}\n\n${numbered(steps)}\n\n${result}`,
      ),
    ),
  test({ asked, lesson }) {
    if (asked?.open) return ['You have a question open now. Try that one first.'];
    const recall =
      'Look away from the lesson. Say its main point in your own words. Then look back to check.';
    return [...gapTests(lesson).map(({ ask }) => ask), recall];
  },
  answer(moment) {
    if (guardedQuestion(moment)) return [heldBackReply(moment)];
    return [moment.asked?.question.explanation ?? `There is no question open now. ${CHOICES}`];
  },
  thanks: () => ['Good. Carry on when you are ready.'],
  greeting: () => [`Hello. Ask me about this lesson. ${CHOICES}`],
};

/** The one or two lines of the lesson that share most with the message. */
function linesAbout(message: string, moment: Moment): string[] {
  const { asked, lesson } = moment;
  const explanation = asked && !asked.open ? [asked.question.explanation] : [];
  const wanted = keyWords(message);
  const scored = [
    ...explanation,
    ...blocksOf(lesson, 'explanation').flatMap(({ plain }) => plain),
    ...blocksOf(lesson, 'diagram').map(({ caption }) => caption),
    ...blocksOf(lesson, 'recap').flatMap(({ points }) => points),
  ].map((line) => ({ line, share: shareFound(wanted, keyWords(line)) }));

  const best = Math.max(
    RELEVANT[confides(message) ? 'aboutSelf' : 'question'],
    ...scored.map(({ share }) => share),
  );
  const lines = new Set(scored.filter(({ share }) => share === best).map(({ line }) => line));
  if (lines.size === 0) return /\bwhy\b/i.test(message) ? explanation : [];
  return handingOver(moment, [`The lesson says this. ${[...lines].slice(0, 2).join(' ')}`]);
}
