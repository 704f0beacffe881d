import type { Lexicon, Word } from '../index/lexicon';
import { singularOf, stemOf } from '../../core/stems';
import { remembering } from '../remembering';
import type { QueryWord } from './sentences';
import type { Speller } from './speller';

/** A word that the learner may have meant. */
export interface Guess {
  text: string;
  /** 1 for the word as typed. */
  quality: number;
  corrected: boolean;
}

/** A word in titles that answers a term. */
export interface Match {
  word: Word;
  quality: number;
  guess: Guess;
}

/** One word of the query. */
export interface Term extends QueryWord {
  guesses: Guess[];
  /** Best first. */
  matches: Match[];
  /** How many typed words it stands for: a half each, when "nursery" is read as "early years". */
  standsFor: number;
  /** The second half of a joined word. It counts only straight after the first. */
  follows?: boolean;
}

/** `usual` corrects only words that look wrong. `doubting` also tries "customer" for "costumer". */
type Leeway = 'exact' | 'usual' | 'doubting';

export interface Reader {
  lexicon: Lexicon;
  suggest: Speller;
  leeway: Leeway;
}

const QUALITY = {
  plural: 0.98,
  sameStem: 0.9,
  sameRoot: 0.82,
  /** "devision" shares a root with "devise" only by accident. */
  unheardOf: 0.88,
  finished: 0.92,
  abbreviated: 0.78,
  /** "nurse" is a word already, so "nursery" is an unlikely end to it. */
  lengthened: 0.6,
  corrected: 0.9,
  perDoubt: 0.2,
  overruled: 0.85,
  perRarity: 0.025,
};
const MOST_COMPLETIONS = 12;
const FAR_COMMONER = 4;
/** The most doubt with which a real word is taken for another. */
export const ONE_SLIP = 0.9;

const formsOf = (text: string) => ({ text, singular: singularOf(text), stem: stemOf(text) });
/** Only for the catalogue's words, so that what learners type cannot fill the memory. */
const knownFormsOf = remembering(formsOf);
type Forms = ReturnType<typeof formsOf>;

function formQuality(meant: Forms, found: Forms): number {
  if (meant.text === found.text) return 1;
  if (meant.singular === found.singular) return QUALITY.plural;
  return meant.stem === found.stem ? QUALITY.sameStem : QUALITY.sameRoot;
}

function termFrom(word: QueryWord, guesses: Guess[], { lexicon, leeway }: Reader): Term {
  const least = leeway === 'exact' ? QUALITY.plural : 0;
  const all: Match[] = [];
  for (const guess of guesses) {
    const meant = formsOf(guess.text);
    for (const relative of lexicon.relativesOf(guess.text)) {
      const form = formQuality(meant, knownFormsOf(relative.text));
      if (form >= least) all.push({ word: relative, quality: guess.quality * form, guess });
    }
  }
  all.sort((a, b) => b.quality - a.quality);
  const seen = new Set<Word>();
  const matches = all.filter((match) => seen.size < seen.add(match.word).size);
  return { ...word, guesses, matches, standsFor: 1 };
}

const asTyped = (text: string): Guess => ({ text, quality: 1, corrected: false });

/** A word that is known to be whole and well spelt. */
export function plainTerm(text: string, reader: Reader): Term {
  return termFrom({ text, optional: false }, [asTyped(text)], reader);
}

function completions(text: string, isLast: boolean, lexicon: Lexicon): Guess[] {
  const longer = lexicon.startingWith(text).sort((a, b) => b.count - a.count);
  const commonest = longer[0]?.count ?? 1;
  const isWhole = lexicon.isTrusted(text) && (!isLast || lexicon.relativesOf(text).length > 0);
  const unfinished = isLast ? QUALITY.finished : QUALITY.abbreviated;
  const best = isWhole ? QUALITY.lengthened : unfinished;
  return longer.slice(0, MOST_COMPLETIONS).map((word) => ({
    text: word.text,
    quality: best - QUALITY.perRarity * Math.log(commonest / word.count),
    corrected: false,
  }));
}

function corrections(text: string, { lexicon, suggest, leeway }: Reader): Guess[] {
  const trusted = lexicon.isTrusted(text);
  // A rare word that some title has is only suspect beside a far commoner one.
  const leastCount = leeway === 'doubting' ? 0 : FAR_COMMONER * (lexicon.find(text)?.count ?? 0);
  return suggest(text)
    .filter(({ word, doubt }) => word.count >= leastCount && (!trusted || doubt <= ONE_SLIP))
    .map(({ word, doubt }) => ({
      text: word.text,
      quality:
        (trusted ? QUALITY.overruled : 1) * (QUALITY.corrected - QUALITY.perDoubt * Math.max(0, doubt)),
      corrected: true,
    }));
}

/** A word as the learner typed it, which may be unfinished or misspelt. */
function typedTerm(word: QueryWord, isLast: boolean, reader: Reader): Term {
  const { text, optional } = word;
  const { lexicon, leeway } = reader;
  if (optional) return termFrom(word, [asTyped(text)], reader);
  const doubted = leeway === 'doubting' || (leeway === 'usual' && !lexicon.isTrusted(text));
  const guesses = [
    { ...asTyped(text), quality: lexicon.find(text) ? 1 : QUALITY.unheardOf },
    ...(isLast || (text.length > 2 && (doubted || !lexicon.find(text)?.count))
      ? completions(text, isLast, lexicon)
      : []),
    ...(doubted ? corrections(text, reader) : []),
  ];
  return termFrom(word, guesses, reader);
}

export const typedTerms = (words: QueryWord[], reader: Reader) =>
  words.map((word, at) => typedTerm(word, at === words.length - 1, reader));

/** Pieces of one misspelt word, such as "hair dresing". */
export function joinedTerm(pieces: string[], reader: Reader): Term {
  const whole = pieces.join('');
  // A much shorter word has dropped a piece, not joined it.
  const guesses = corrections(whole, reader).filter(({ text }) => text.length >= whole.length - 1);
  return termFrom({ text: pieces.join(' '), optional: false }, guesses, reader);
}
