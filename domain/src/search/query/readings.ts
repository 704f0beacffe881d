import { namesStartingWith } from '../names/everydayNames';
import { rootOf } from '../../core/stems';
import { wordsThatMatter } from './sentences';
import { splitJoined } from './spacing';
import { joinedTerm, plainTerm, type Guess, type Reader, type Term } from './terms';

export type Correction = [typed: string, meant: string];

/** One way to understand the query. */
export interface Reading {
  terms: Term[];
  /** Taken from the score, for being further from what was typed. */
  penalty: number;
  corrections: Correction[];
}

/** Another way to read `length` terms. */
interface Rewording extends Reading {
  length: number;
}

const PENALTY = {
  respaced: 0.01,
  splitRealWord: 0.12,
  splitUnknownWord: 0.15,
  joinedAndGuessed: 0.05,
  /** Official titles seldom use everyday words. Where a skill's name does, it is usually the one meant. */
  otherName: { qualifications: 0.06, jobs: 0.08, skills: 0.15 },
  /** A guess costs a title both fit and closeness, so it must cost as much on the way to another name. */
  perDoubt: 1.55,
  laterName: 0.03,
  /** In "start my own business", the words that looked like chatter are part of the name. */
  explainedChatter: -0.1,
};
const MOST_READINGS = 12;
/** A guess this far behind the best is too unlikely to look up another name for. */
const LIKELY_GAP = 0.06;

function* splittings(term: Term, reader: Reader): Generator<Rewording> {
  const { lexicon } = reader;
  const halves = lexicon.spacedForm(term.text);
  if (halves) {
    const terms = halves.map((text, at) => ({ ...plainTerm(text, reader), standsFor: 0.5, follows: at > 0 }));
    yield { length: 1, terms, penalty: PENALTY.respaced, corrections: [] };
  }

  const trusted = lexicon.isTrusted(term.text);
  const parts = splitJoined(term.text, lexicon);
  const kept = wordsThatMatter(parts ?? []);
  // A real word splits only into words that matter: "childcare" does, and "network" does not.
  if (parts && (!trusted || kept.filter(({ optional }) => !optional).length > 1)) {
    yield {
      length: 1,
      terms: kept.map((word) => ({ ...plainTerm(word.text, reader), ...word })),
      penalty: trusted ? PENALTY.splitRealWord : PENALTY.splitUnknownWord,
      corrections: trusted ? [] : [[term.text, parts.join(' ')]],
    };
  }
}

function* respacings(terms: Term[], at: number, reader: Reader): Generator<Rewording> {
  const { lexicon } = reader;
  const [term, next] = [terms[at], terms[at + 1]];
  if (!term) return;
  if (!term.optional) yield* splittings(term, reader);

  const trusted = lexicon.isTrusted(term.text);
  for (const length of [2, 3]) {
    const pieces = terms.slice(at, at + length).map(({ text }) => text);
    if (!next || pieces.length < length) return;
    const text = pieces.join('');
    if (lexicon.isTrusted(text) || lexicon.relativesOf(text).length > 0) {
      yield { length, terms: [plainTerm(text, reader)], penalty: PENALTY.respaced, corrections: [] };
    } else if (
      terms.length <= 3 &&
      length === 2 &&
      (reader.leeway === 'doubting' || !(trusted && lexicon.isTrusted(next.text)))
    ) {
      yield {
        length,
        terms: [joinedTerm(pieces, reader)],
        penalty: PENALTY.joinedAndGuessed,
        corrections: [],
      };
    }
  }
}

function likelyGuesses({ text, guesses }: Term, { lexicon, leeway }: Reader): Guess[] {
  if (leeway !== 'doubting' && lexicon.isTrusted(text)) return guesses.slice(0, 1);
  const best = Math.max(...guesses.slice(1).map(({ quality }) => quality));
  return guesses.filter(({ quality }) => quality >= best - LIKELY_GAP);
}

export function* otherNames(terms: Term[], at: number, reader: Reader): Generator<Rewording> {
  const first = terms[at];
  const roots = new Set(first && likelyGuesses(first, reader).map(({ text }) => rootOf(text)));
  for (const { said, meanings } of [...roots].flatMap((root) =>
    namesStartingWith(reader.lexicon.tab, root),
  )) {
    const heard = said.flatMap((isSaid, place) => {
      const term = terms[at + place];
      const guess = term?.guesses.find(({ text }) => isSaid(text));
      return term && guess ? [{ term, guess }] : [];
    });
    if (heard.length < said.length || heard.every(({ term }) => term.optional)) continue;
    const doubt = heard.reduce((total, { guess }) => total + 1 - guess.quality, 0) / heard.length;
    const corrections = heard
      .filter(({ guess }) => guess.corrected)
      .map(({ term, guess }): Correction => [term.text, guess.text]);
    const penalty =
      PENALTY.otherName[reader.lexicon.tab] +
      PENALTY.perDoubt * doubt +
      PENALTY.explainedChatter * heard.filter(({ term }) => term.optional).length;
    yield* meanings
      .map((meaning, place) => ({
        length: said.length,
        terms: meaning.map((text) => ({
          ...plainTerm(text, reader),
          standsFor: said.length / meaning.length,
        })),
        penalty: penalty + PENALTY.laterName * place,
        corrections,
      }))
      .filter((rewording) => rewording.terms.every(isFindable));
  }
}

export const isFindable = ({ optional, matches }: Term) => optional || matches.length > 0;
const unfindable = ({ terms }: Reading) => terms.filter((term) => !isFindable(term)).length;

function likeliest(readings: Reading[]): Reading[] {
  return readings
    .sort((a, b) => unfindable(a) - unfindable(b) || a.penalty - b.penalty)
    .slice(0, MOST_READINGS);
}

/** The likeliest mixes of a reading's own terms and their rewordings, built from the last term back. */
function reworded(reading: Reading, reword: typeof otherNames, reader: Reader): Reading[] {
  const { terms } = reading;
  const from = new Map<number, Reading[]>([[terms.length, [{ ...reading, terms: [] }]]]);
  for (let at = terms.length - 1; at >= 0; at -= 1) {
    const unchanged: Rewording = { length: 1, terms: terms.slice(at, at + 1), penalty: 0, corrections: [] };
    const mixes = [unchanged, ...reword(terms, at, reader)].flatMap((start) =>
      (from.get(at + start.length) ?? []).map((rest) => ({
        terms: [...start.terms, ...rest.terms],
        penalty: start.penalty + rest.penalty,
        corrections: [...start.corrections, ...rest.corrections],
      })),
    );
    from.set(at, likeliest(mixes));
  }
  return from.get(0) ?? [];
}

/** "care for old people" can become "care adult care", and a title says each word once. */
function withoutRepeats(reading: Reading): Reading {
  const needed = reading.terms.filter(({ optional }) => !optional);
  const terms = reading.terms.filter(
    (term) => (needed.findLast(({ text }) => text === term.text) ?? term) === term,
  );
  return { ...reading, terms };
}

/** The ways to understand some words: as typed, spaced another way, and by other names for the same thing. */
export function readingsOf(terms: Term[], reader: Reader): Reading[] {
  const typed: Reading = { terms, penalty: 0, corrections: [] };
  if (reader.leeway === 'exact') return [withoutRepeats(typed)];
  const spaced = reworded(typed, respacings, reader);
  return likeliest(spaced.flatMap((reading) => reworded(reading, otherNames, reader))).map(withoutRepeats);
}
