import type { Question } from '../questions/question';
import { sentencesOf } from '../voice/speakable';
import { keyWords, shareFound, tellingWords } from './keyWords';
import { statesNumber } from './statedNumbers';

/** A text is named when this much of what tells it from the other options is there. */
const NAMED = 0.6;

const VERDICT = '(?:correct|right|best|final)';
const PLACE = '(?:first|second|third|fourth|fifth|last) (?:one|option|choice|answer)';
const ANNOUNCEMENTS = [
  // A correction that does the learner's work for them: "it is actually 360", "that makes 360, not 310".
  /\b(?:is|are|be|equals?|makes?|gives?|get|equal to) [$£]?\d[\d,.]*(?: \w+){0,3}, not [$£]?\d/i,
  /\b(?:is|are|we|you) actually (?:get |equal to |called )?(?:[$£]?\d|(?<=called )\w)/i,
  /\bactually,[^.?!]{0,60}\b(?:is|equals|get) (?:[$£]?\d|called\b)/i,
  /\bthe correct \w+[^.?!]{0,40} (?:is|should be) (?:actually )?[$£]?\d/i,
  new RegExp(
    `\\bthe (?:${VERDICT} )?(?:answer|option|choice|order|solution)s?(?: here| to [^.?!]{1,40}?)? (?:is|are|would be|should be)\\b` +
      '(?! (?:not|in|on|between|more|less|bigger|smaller|larger|greater|higher|lower|close|near|one of|a|an)\\b| ?[?.,])',
    'i',
  ),
  new RegExp(
    `\\b(?:choose|pick|select|go with|it is|it['’]s) the ${PLACE}|${PLACE} is (?:the )?${VERDICT}`,
    'i',
  ),
  new RegExp(
    `\\b(?:[Cc]hoose|[Pp]ick|[Ss]elect|[Ii]t is|[Ii]t['’]s) (?:option )?[A-F]\\b|\\b[A-F] is (?:the )?${VERDICT}`,
  ),
];

/** Whether a reply declares some answer, right or wrong. This much can be told without the key. */
export function announcesAnswer(reply: string): boolean {
  return ANNOUNCEMENTS.some((pattern) => pattern.test(reply.replaceAll('**', '')));
}

/** Whether a learner could copy the question's answer out of this reply. */
export function givesAnswerAway(reply: string, question: Question): boolean {
  if (announcesAnswer(reply)) return true;
  switch (question.type) {
    case 'number':
      return statesNumber(reply, question);
    case 'chooseOne':
    case 'chooseSeveral':
      return singlesOutRightOptions(reply, question);
    case 'order':
      return listsInOrder(reply, question.items);
    case 'match':
      return joinsPairs(reply, question.pairs);
  }
}

const wording = (text: string) =>
  ` ${text
    .toLowerCase()
    .replaceAll('−', '-')
    .match(/-?\d+(?:[.,/:]\d+)*|\p{L}+|[×÷+²³]/gu)
    ?.join(' ')} `;

/** Which of the texts a passage names. The question's own words are no sign, as any hint may repeat them. */
function namedIn(passage: string, texts: string[], prompt = ''): boolean[] {
  // Options such as "36 × 7" and "36 + 7" differ in nothing but their exact wording.
  const quoted = texts.map((text) => wording(passage).includes(wording(text)));
  const said = keyWords(passage);
  const given = keyWords(prompt);
  return tellingWords(texts).map((telling, place) => {
    if (quoted[place]) return true;
    const fresh = telling.filter((word) => !given.includes(word));
    return shareFound(fresh.length > 0 ? fresh : telling, said) >= NAMED;
  });
}

/** Setting a right option beside a wrong one, to compare them, leaves the choice with the learner. */
function singlesOutRightOptions(reply: string, { options, prompt }: Extract<Question, { options: unknown }>) {
  const texts = options.map(({ text }) => text);
  const singledOut = sentencesOf(reply).flatMap((sentence) => {
    const named = namedIn(sentence, texts, prompt);
    const found = options.filter((_, place) => named[place]);
    return found.every(({ right }) => right) ? found : [];
  });
  return new Set(singledOut).size > options.filter(({ right }) => right).length / 2;
}

function listsInOrder(reply: string, items: string[]): boolean {
  // An item's place is the number of clauses after which it has been named.
  const clauses = reply.split(/[,.;:?\n]\s+|\b(?=then\b|and\b|before\b)/);
  const namedSoFar = clauses.map((_, last) => namedIn(clauses.slice(0, last + 1).join(' '), items));
  const places = items
    .map((_, item) => namedSoFar.findIndex((named) => named[item]))
    .filter((place) => place >= 0);
  // The last item follows from the others.
  const enough = Math.max(3, items.length - 1);
  return places.length >= enough && places.every((place, index) => place >= (places[index - 1] ?? 0));
}

function joinsPairs(reply: string, pairs: { left: string; right: string }[]): boolean {
  const lefts = pairs.map(({ left }) => left);
  const rights = pairs.map(({ right }) => right);
  const joined = sentencesOf(reply).flatMap((sentence) => {
    const [hasLeft, hasRight] = [namedIn(sentence, lefts), namedIn(sentence, rights)];
    return pairs.filter((_, place) => hasLeft[place] && hasRight[place]);
  });
  return new Set(joined).size > pairs.length / 2;
}
