import { z } from 'zod';
import { bulleted, countOf } from '../../core/wording';
import { singlesOut } from '../../tutors/statedTexts';
import { sentencesOf } from '../../voice/speakable';
import { withoutLeadIn } from '../../voice/leadIn';
import { spokenChoices } from '../../voice/spokenAnswer';
import { shownAs, written } from '../fields';
import { questionKind } from '../kind';
import { asTyped, splitAtBrackets, withLettersJoined } from './bracketed';
import { judgeFinds, luckOfFinding, withPicksSaid } from './finding';

const MOST = { word: 40, sentence: 14 };
const MOST_PICKS = 6;
const ORDINALS = ['first', 'second', 'third', 'fourth'];

const schema = written('tap', {
  /** What to tap is in [square brackets]. If those are whole sentences, sentences are tapped. Otherwise words are. */
  text: z.string().min(1).max(1500),
  /** How many of them are enough, if not all. */
  pick: z.number().int().min(1).optional(),
});
const shownSchema = shownAs('tap', {
  pieces: z.array(z.string()),
  by: z.enum(['word', 'sentence']),
  count: z.number().int(),
});
type Ask = z.infer<typeof schema>;

const unbracketed = (text: string) => text.replace(/[[\]]/g, '');
const bare = (word: string) => asTyped(word).replace(/^[^\p{L}\d£]+|[^\p{L}\d%]+$/gu, '');

function read({ text, pick }: Ask) {
  const { inside } = splitAtBrackets(text);
  const sentences = sentencesOf(unbracketed(text));
  const by = inside.every((target) => sentences.includes(target)) ? ('sentence' as const) : ('word' as const);
  const words = text
    .replace(/\[[^\]]*\]/g, (target) => target.replace(/\s+/g, '] ['))
    .trim()
    .split(/\s+/);
  const pieces = by === 'sentence' ? sentences : words.map(unbracketed);
  const isKey = pieces.map((piece, place) =>
    by === 'sentence' ? inside.includes(piece) : !!words[place]?.includes('['),
  );
  const placesWhere = (wanted: boolean) => isKey.flatMap((is, place) => (is === wanted ? String(place) : []));
  const key = placesWhere(true);
  const textsAt = (places: string[]) =>
    places.map((place) => pieces[Number(place)] ?? '').map((piece) => (by === 'word' ? bare(piece) : piece));
  return { by, pieces, key, others: placesWhere(false), count: pick ?? key.length, textsAt };
}

/** A word that is there twice needs "first" or "second". One that no recogniser would write is named by its neighbour. */
function wordSaid(said: string, pieces: string[]): number[] {
  const placesOf = (word: string) =>
    pieces.flatMap((piece, place) =>
      bare(piece).toLowerCase() === bare(withLettersJoined(word)) ? place : [],
    );
  const [, way, ordinal, word = ''] =
    /^(?:(?:the )?word (after|before) )?(?:(?:the )?(first|second|third|fourth) )?(.+)$/.exec(said) ?? [];
  const places = placesOf(word).filter((_, turn) => !ordinal || ORDINALS[turn] === ordinal);
  return places
    .map((place) => place + Number(way === 'after') - Number(way === 'before'))
    .filter((place) => place in pieces);
}

/** The response is the place of each word or sentence that was tapped. */
export const tap = questionKind(schema, shownSchema, {
  strength: 'words',
  rivalsInText(question) {
    const { by, pieces, key } = read(question);
    return { by, options: pieces.map((text, place) => ({ text, right: key.includes(String(place)) })) };
  },
  show(question) {
    const { pieces, by, count } = read(question);
    return { pieces, by, count };
  },
  direction: ({ by, count }) => `Choose ${countOf(count, by)}.`,
  missing: ({ by, count, pieces }, response) =>
    pieces.filter((_, place) => response.includes(String(place))).length === count
      ? null
      : `Choose ${countOf(count, by)}.`,
  judge(question, response) {
    const { key, count } = read(question);
    return judgeFinds(key, response, count);
  },
  answer(question) {
    const { key, textsAt } = read(question);
    return key.length > 1 ? bulleted(textsAt(key)) : textsAt(key).join('');
  },
  spoken: ({ by, pieces }) =>
    by === 'word' ? [pieces.join(' ')] : pieces.flatMap((piece, place) => [`Sentence ${place + 1}:`, piece]),
  askAloud({ by }, soFar) {
    if (soFar.length > 0) return `Which other ${by}?`;
    return by === 'word'
      ? 'Say the word, or say "the word after" and its neighbour. If it is there twice, say "first" or "second" before it.'
      : 'Say "sentence" and its number.';
  },
  hear({ by, pieces, count }, said, soFar) {
    const places =
      by === 'word'
        ? wordSaid(withoutLeadIn(said), pieces)
        : spokenChoices(said.replace(/\bsentences?\b/gi, 'number'), pieces).map((piece) =>
            pieces.indexOf(piece),
          );
    if (by === 'word' && places.length > 1) return { response: soFar, done: false };
    return withPicksSaid(soFar, places.map(String), count);
  },
  leaks(question, reply) {
    const { by, key, others, textsAt } = read(question);
    if (by === 'sentence') return singlesOut(reply, textsAt(key), textsAt(others), question.prompt);
    // Any hint may use a small word such as "was", so one counts only where it is picked out.
    const named = (reply.match(/(?<=["“‘*]|\s')[\p{L}'’]+|[\p{L}'’]{6,}/gu) ?? []).map((word) =>
      bare(word).toLowerCase(),
    );
    return textsAt(key).filter((word) => named.includes(word.toLowerCase())).length > key.length / 2;
  },
  faults(question) {
    const { by, pieces, key, others, count } = read(question);
    return [
      (key.length === 0 || others.length === 0) && 'Some of the text, but not all, goes in square brackets.',
      count > Math.min(key.length, MOST_PICKS) && 'There is too much to pick.',
      pieces.length > MOST[by] && `There are more than ${countOf(MOST[by], by)} to choose from.`,
    ];
  },
  luck(question) {
    const { count, key, pieces } = read(question);
    return luckOfFinding(count, key.length, pieces.length);
  },
  rightResponse(question) {
    const { key, count } = read(question);
    return key.slice(0, count);
  },
  wrongResponse(question) {
    const { key, others, count } = read(question);
    return [...others.slice(0, 1), ...key].slice(0, count);
  },
});
