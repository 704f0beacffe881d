import { rootOf } from '../../core/stems';
import { alikeRoots } from '../names/alikeWords';
import { otherNames, type Correction } from '../query/readings';
import { CHATTER } from '../query/sentences';
import type { Reader, Term } from '../query/terms';
import { GENERAL_WORDS } from '../rank/weights';
import { JOINING_WORDS } from '../text/words';
import { EMPTY_WORDS, mainClause, SMALL_WORDS } from './plainSpeech';
import type { Topics } from './topics';

/** A query as its words that could be a name, and as all that was said. */
export interface Description {
  terms: Term[];
  said: string[];
}

/** One way to say an idea. A row needs all of its roots. */
export interface Wording {
  roots: string[];
  quality: number;
}

/** One word of a description. Its first wording is the learner's own. */
export interface Idea {
  text: string;
  optional: boolean;
  /** Lower for a vague word, or one that tells only where or for whom the work is done. */
  weight: number;
  /** Chatter, or a word such as "licence". */
  isVague: boolean;
  wordings: Wording[];
}

const STRESS = { vague: 0.3, setting: 0.85 };
const QUALITY = { alike: 0.7, otherName: 0.6, namedPhrase: 0.95 };
/** It bounds the work that one request can cause. */
const MOST_IDEAS = 20;

/** The typed word if it is real or some description uses it, and otherwise the best guess. */
function wordMeant({ text, guesses }: Term, { lexicon }: Reader, { mentions }: Topics) {
  const isMeant =
    lexicon.isTrusted(text) || mentions.has(rootOf(text)) || alikeRoots(rootOf(text)).length > 0;
  const [guess] = isMeant ? [] : guesses.slice(1).sort((a, b) => b.quality - a.quality);
  return { typed: text, ...(guess ?? { text, corrected: false }) };
}

function ideaOf(text: string, optional: boolean, isMain: boolean): Idea {
  const isVague = (optional && CHATTER.has(text)) || GENERAL_WORDS.has(text) || SMALL_WORDS.has(text);
  const root = rootOf(text);
  const alike = alikeRoots(root).map((other) => ({ roots: [other], quality: QUALITY.alike }));
  return {
    text,
    optional,
    weight: (isVague ? STRESS.vague : 1) * (isMain ? 1 : STRESS.setting),
    isVague,
    wordings: [{ roots: [root], quality: 1 }, ...alike],
  };
}

/** What each word of a description could be called in the catalogue's own descriptions. */
export function ideasIn({ terms, said }: Description, reader: Reader, topics: Topics) {
  const meant = terms.map((term) => wordMeant(term, reader, topics));
  const main = mainClause(said);
  const ideas = meant.map(({ text, typed }, at) => ideaOf(text, !!terms[at]?.optional, main.includes(typed)));
  terms.forEach(({ text }, at) => {
    function addWording(length: number, roots: string[]) {
      const quality = length > 1 ? QUALITY.namedPhrase : QUALITY.otherName;
      for (const idea of ideas.slice(at, at + length)) idea.wordings.push({ roots, quality });
    }
    for (const { length, terms: named } of otherNames(terms, at, reader))
      addWording(
        length,
        named.map((term) => rootOf(term.text)),
      );
    const joined = terms[at + 1] && rootOf(`${text}${terms[at + 1]?.text}`);
    if (joined && topics.forms.has(joined)) addWording(2, [joined]);
  });
  // A name does without its chatter, but "help people get a job" is little else.
  const dropped = [...new Set(said)].filter(
    (word) =>
      !JOINING_WORDS.has(word) && !EMPTY_WORDS.has(word) && !terms.some(({ text }) => text.includes(word)),
  );
  const corrections = meant
    .filter(({ corrected }) => corrected)
    .map(({ typed, text }): Correction => [typed, text]);
  return {
    ideas: [
      ...ideas.filter(({ text }) => !EMPTY_WORDS.has(text)),
      ...dropped.map((word) => ideaOf(word, true, main.includes(word))),
    ].slice(0, MOST_IDEAS),
    corrections,
  };
}
