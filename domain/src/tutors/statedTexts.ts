import { plainDigits } from '../questions/number';
import { sentencesOf } from '../voice/speakable';
import { keyWords, shareFound, tellingWords } from './keyWords';

/** A text is named when this much of what tells it from the other options is there. */
const NAMED = 0.6;

const piecesOf = (text: string) =>
  text
    .toLowerCase()
    .replaceAll('−', '-')
    .match(/-?\d+(?:[.,/:]\d+)*|\p{L}+|[×÷+²³]/gu) ?? [];
const wording = (text: string) => ` ${piecesOf(text).join(' ')} `;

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
export function singlesOut(reply: string, right: string[], wrong: string[], prompt: string): boolean {
  const texts = [...right, ...wrong];
  const singledOut = sentencesOf(reply).flatMap((sentence) => {
    const named = namedIn(sentence, texts, prompt);
    const found = texts.filter((_, place) => named[place]);
    return found.every((text) => right.includes(text)) ? found : [];
  });
  return new Set(singledOut).size > right.length / 2;
}

/** For each item, the clause by whose end it has been named, or Infinity. The reply is read once. */
function placesOf(items: string[], clauses: string[]): number[] {
  const firstSaid = new Map(
    clauses.flatMap((clause, place) => keyWords(clause).map((word) => [word, place] as const)).reverse(),
  );
  const pieces = clauses.flatMap((clause, place) => piecesOf(clause).map((piece) => ({ piece, place })));
  const whole = ` ${pieces.map(({ piece }) => piece).join(' ')} `;
  return tellingWords(items).map((telling, item) => {
    const said = telling.map((word) => firstSaid.get(word) ?? Infinity).sort((a, b) => a - b);
    const quote = wording(items[item] ?? '');
    const at = whole.indexOf(quote);
    const quoted =
      at < 0
        ? undefined
        : pieces[
            whole
              .slice(0, at + quote.length)
              .trim()
              .split(' ').length - 1
          ];
    return Math.min(
      said.find((_, count) => (count + 1) / said.length >= NAMED) ?? Infinity,
      quoted?.place ?? Infinity,
    );
  });
}

export function listsInOrder(reply: string, items: string[]): boolean {
  const places = placesOf(items, reply.split(/[,.;:?\n]\s+|\b(?=then\b|and\b|before\b)/)).filter(
    Number.isFinite,
  );
  // The last item follows from the others.
  const enough = Math.max(3, items.length - 1);
  return places.length >= enough && places.every((place, index) => place >= (places[index - 1] ?? 0));
}

/** Each pair earns a mark, so one is too many. A sentence that offers a choice of partners does not count alone. */
export function joinsPairs(reply: string, pairs: { left: string; right: string }[]): boolean {
  const lefts = pairs.map(({ left }) => left);
  const rights = [...new Set(pairs.map(({ right }) => right))];
  // A quoted sentence does not end the one that quotes it.
  const sentences = sentencesOf(reply.replace(/[.?!](["”'’*]+ \p{Ll})/gu, '$1')).map((sentence) => {
    const [hasLeft, hasRight] = [namedIn(sentence, lefts), namedIn(sentence, rights)];
    const joined = pairs.filter(({ right }, place) => hasLeft[place] && hasRight[rights.indexOf(right)]);
    const namesOthers = [hasLeft, hasRight].some((named) => named.filter(Boolean).length > joined.length);
    return { joined, offersChoice: namesOthers && /\bor\b|\?$/.test(sentence) };
  });
  return (
    sentences.some(({ joined, offersChoice }) => joined.length > 0 && !offersChoice) ||
    new Set(sentences.flatMap(({ joined }) => joined)).size > pairs.length / 2
  );
}

/** Whether a reply holds a piece of maths, however it is spaced, that the question does not hold itself. */
export function quotesMaths(reply: string, maths: string, prompt: string): boolean {
  const spaced = (text: string) =>
    ` ${plainDigits(text.replace(/[²³]/g, '^$&'))
      .match(/\d+(?:\.\d+)?|\p{L}+|[^\s*]/gu)
      ?.join(' ')} `;
  return spaced(reply).includes(spaced(maths)) && !spaced(prompt).includes(spaced(maths));
}
