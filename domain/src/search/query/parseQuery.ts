import type { Level } from '../../catalogue/levels';
import { PREFIX_LENGTH } from '../index/shapes';
import { takeLevel } from '../text/levelPhrases';
import { fold } from '../text/words';
import type { Correction } from './readings';
import { likedWords, namesSomething, spokenWords, wordsThatMatter, type QueryWord } from './sentences';
import { rejoined } from './spacing';
import { ONE_SLIP, type Reader } from './terms';

export interface ParsedQuery {
  /** A qualification number or the start of one, without its slashes. */
  number: string | null;
  level: Level | null;
  words: QueryWord[];
  /** All the words of the request, for reading it as a description. */
  said: string[];
  /** Chatter that was misspelt. */
  corrections: Correction[];
}

/** More than any title needs to be told apart. It bounds the work that one request can cause. */
const MOST_WORDS = 14;

function numberIn(folded: string): string | null {
  const typed = /\b\d{3}[/ -]?\d{4}[/ -]?[\dx]\b|\bq\d{7}\b|^\d{3}\/[\d/]+$|^\d{5,7}$/.exec(
    folded.replace(/ ?\/ ?/g, '/'),
  );
  const number = typed?.[0].replace(/[/ -]/g, '') ?? '';
  return number.length >= PREFIX_LENGTH ? number : null;
}

/** "wnat" and "corse" must be known as chatter before the sentence can be read. */
function misspeltChatter(words: string[], { lexicon, suggest, leeway }: Reader): Correction[] {
  if (leeway === 'exact' || words.length < 2) return [];
  return words.flatMap((text, at): Correction[] => {
    const isPiece = [`${words[at - 1] ?? ''}${text}`, `${text}${words[at + 1] ?? ''}`].some(
      lexicon.isTrusted,
    );
    if (isPiece || lexicon.isTrusted(text) || lexicon.startingWith(text).length > 0) return [];
    const [meant] = suggest(text);
    return meant && meant.doubt <= ONE_SLIP && !namesSomething(meant.word.text)
      ? [[text, meant.word.text]]
      : [];
  });
}

export function parseQuery(query: string, reader: Reader): ParsedQuery {
  const folded = fold(query);
  const { level, rest } = takeLevel(folded);
  const typed = spokenWords(rest);
  const corrections = misspeltChatter(typed, reader);
  const said = corrections.length > 0 ? spokenWords(withCorrections(rest, corrections)) : typed;
  const onlyLevel = level !== null && !said.some((word) => word === 'it' || namesSomething(word));
  const words = onlyLevel ? [] : wordsThatMatter(rejoined(said, reader.lexicon)).slice(0, MOST_WORDS);
  return { number: numberIn(folded), level, words, said: [...said, ...likedWords(rest)], corrections };
}

/** Only letters and spaces are ever corrected, so the typed words are safe in a pattern. */
export function withCorrections(folded: string, corrections: Correction[]): string {
  return corrections.reduce(
    (text, [typed, meant]) => text.replace(new RegExp(`\\b${typed}\\b`, 'g'), meant),
    folded,
  );
}
