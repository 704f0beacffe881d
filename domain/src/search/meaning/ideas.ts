import { rootOf } from '../../core/stems';
import { alikeRoots } from '../names/alikeWords';
import { otherNames, type Correction } from '../query/readings';
import type { Reader, Term } from '../query/terms';
import { GENERAL_WORDS } from '../rank/weights';
import { wordSet } from '../text/words';
import type { Topics } from './topics';

/** One way to say an idea. A row needs all of its roots. */
export interface Wording {
  roots: string[];
  quality: number;
}

/** One word of a description. Its first wording is the learner's own. */
export interface Idea {
  root: string;
  optional: boolean;
  /** Chatter, or a word such as "licence" that says little about the subject. */
  isVague: boolean;
  wordings: Wording[];
}

/** Rare in descriptions, but only because they say nothing about the work. */
const SMALL_WORDS = wordSet(`
  across against along among apart away back before behind between down during off onto over round through under
  while without much many few every each everyone everything anyone both same big little nice early late right
  wrong came come comes went put sort keep stay stand turn figure front order way person persons
`);

const QUALITY = { alike: 0.7, otherName: 0.6, namedPhrase: 0.95 };

/** The typed word if it is real or some description uses it, and otherwise the best guess. */
function wordMeant({ text, guesses }: Term, { lexicon }: Reader, topics: Topics) {
  const isMeant = lexicon.isTrusted(text) || topics.has(rootOf(text));
  const [guess] = isMeant ? [] : guesses.slice(1).sort((a, b) => b.quality - a.quality);
  return { typed: text, ...(guess ?? { text, corrected: false }) };
}

/** What each word of a description could be called in the catalogue's own descriptions. */
export function ideasIn(terms: Term[], reader: Reader, topics: Topics) {
  const meant = terms.map((term) => wordMeant(term, reader, topics));
  const ideas = meant.map(({ text }, at): Idea => {
    const root = rootOf(text);
    const alike = alikeRoots(root).map((other) => ({ roots: [other], quality: QUALITY.alike }));
    const optional = !!terms[at]?.optional;
    return {
      root,
      optional,
      isVague: optional || GENERAL_WORDS.has(text) || SMALL_WORDS.has(text),
      wordings: [{ roots: [root], quality: 1 }, ...alike],
    };
  });
  terms.forEach((_, at) => {
    for (const { length, terms: named } of otherNames(terms, at, reader)) {
      const roots = named.map(({ text }) => rootOf(text));
      const quality = length > 1 ? QUALITY.namedPhrase : QUALITY.otherName;
      for (const idea of ideas.slice(at, at + length)) idea.wordings.push({ roots, quality });
    }
  });
  const corrections = meant
    .filter(({ corrected }) => corrected)
    .map(({ typed, text }): Correction => [typed, text]);
  return { ideas, corrections };
}
