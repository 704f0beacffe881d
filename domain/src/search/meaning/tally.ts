import { sumBy } from '../../core/numbers';
import { singularOf, stemOf } from '../../core/stems';
import type { Idea, Wording } from './ideas';
import { placeIn, strengthIn, type Phrase, type Topics } from './topics';

const RARITY = {
  /** For a word that no description has. It cannot choose a row, but it makes every row less sure. */
  unknown: 3,
  /** Beyond this, a word is rare by chance, and must not outweigh all the others. */
  most: 7,
  /** "Fix" is rare in published text and common in speech, so a plain phrase counts as this many rows. */
  perPhrase: 3,
};
/** "Parking" shares a stem with "park", and "employee" only a root with "employment". */
const FORM = { sameStem: 0.9, sameRoot: 0.6 };
const COMPANY = { none: 0.5, vague: 0.6 };
const COVERING_STRENGTH = 0.33;

/** The rows that have every root of a wording, each as strongly as its weakest. */
function mentionsOf({ roots }: Wording, topics: Topics): number[] {
  return roots
    .map((root) => topics.mentions.get(root) ?? [])
    .reduce((shared, mentions) => {
      let at = 0;
      const both: number[] = [];
      for (const mention of shared) {
        while ((mentions[at] ?? Infinity) < placeIn(mention)) at += 1;
        const other = mentions[at] ?? Infinity;
        if (placeIn(other) === placeIn(mention)) both.push(Math.min(mention, other));
      }
      return both;
    });
}

/** The phrases' words that answer a wording of one word. */
const formsOf = ({ roots: [root = '', ...more] }: Wording, { forms }: Topics) =>
  (more.length === 0 && forms.get(root)) || [];

function rarityOf(wording: Wording, topics: Topics): number {
  const phrases = sumBy(formsOf(wording, topics), (form) => topics.phrasesWith.get(form)?.length ?? 0);
  const uses = mentionsOf(wording, topics).length + RARITY.perPhrase * phrases;
  return uses && Math.min(RARITY.most, Math.log(1 + topics.rowCount / uses));
}

/** Weighs ideas by their rarity, as shares of the whole. A commoner word, as "sea" is for "dolphin", says less. */
export function weighed(ideas: Idea[], topics: Topics): Idea[] {
  const rated = ideas.map((idea) => {
    const rarities = idea.wordings.map((wording) => rarityOf(wording, topics));
    const rarity = rarities.find((each) => each > 0) ?? RARITY.unknown;
    const wordings = idea.wordings.map(({ roots, quality }, at) => ({
      roots,
      quality: quality * Math.sqrt(Math.min(1, (rarities[at] ?? 0) / rarity)),
    }));
    return { ...idea, wordings, weight: idea.weight * rarity };
  });
  const total = sumBy(rated, ({ weight }) => weight);
  return rated.map((idea) => ({ ...idea, weight: idea.weight / total }));
}

/** A passing mention covers only part of a word. */
const coverOf = (strength: number) => Math.min(1, strength / COVERING_STRENGTH);

/** For each row, the shares of the description that it answers well and touches at all, and how many needed words. */
export function tallyWords(ideas: Idea[], topics: Topics) {
  const perRow = () => new Float32Array(topics.rowCount);
  const [answered, covered, best] = [perRow(), perRow(), perRow()];
  const needs = new Uint8Array(topics.rowCount);

  ideas.forEach(({ wordings, optional, weight: share }) => {
    best.fill(0);
    for (const wording of wordings) {
      for (const mention of mentionsOf(wording, topics)) {
        const place = placeIn(mention);
        const before = best[place] ?? 0;
        const strength = strengthIn(mention) * wording.quality;
        if (strength <= before) continue;
        best[place] = strength;
        answered[place] = (answered[place] ?? 0) + share * (strength - before);
        covered[place] = (covered[place] ?? 0) + share * (coverOf(strength) - coverOf(before));
        if (before === 0 && !optional) needs[place] = (needs[place] ?? 0) + 1;
      }
    }
  });
  return { answered, covered, needs };
}

function likenessOf(typed: string, form: string): number {
  if (singularOf(typed) === singularOf(form)) return 1;
  return stemOf(typed) === stemOf(form) ? FORM.sameStem : FORM.sameRoot;
}

/** The phrases that have an idea, and how closely each says it. */
function phrasesSaying({ text, wordings }: Idea, topics: Topics): Map<Phrase, number> {
  const found = new Map<Phrase, number>();
  wordings.forEach((wording, at) => {
    for (const form of formsOf(wording, topics)) {
      const quality = at === 0 ? likenessOf(text, form) : wording.quality;
      for (const phrase of topics.phrasesWith.get(form) ?? [])
        if (quality > (found.get(phrase) ?? 0)) found.set(phrase, quality);
    }
  });
  return found;
}

/** How sure a word's sense is in a phrase, when `company` of the phrase's other words were said too. */
function surenessIn({ length }: Phrase, company: number): number {
  const accompanied = (Math.min(1, company) + company / Math.max(1, length - 1)) / 2;
  return Math.max(COMPANY.none / length, accompanied);
}

/**
 * For each row, the share of the description that it uses in the same sense. The rest of a phrase tells a word's
 * sense: the stars of "study the stars" are those of "study stars and planets", and not those of "star in films".
 */
export function tallySenses(ideas: Idea[], topics: Topics): Float32Array {
  const heard = new Map<Phrase, number>();
  const sayings = ideas.map((idea) => {
    const [found, telling] = [phrasesSaying(idea, topics), idea.isVague ? COMPANY.vague : 1];
    found.forEach((quality, phrase) => heard.set(phrase, (heard.get(phrase) ?? 0) + quality * telling));
    return { found, telling, share: idea.weight };
  });

  const [confirmed, best] = [new Float32Array(topics.rowCount), new Float32Array(topics.rowCount)];
  for (const { found, telling, share } of sayings) {
    best.fill(0);
    found.forEach((quality, phrase) => {
      const { place } = phrase;
      const sureness = quality * surenessIn(phrase, (heard.get(phrase) ?? 0) - quality * telling);
      const gain = sureness - (best[place] ?? 0);
      if (gain <= 0) return;
      best[place] = sureness;
      confirmed[place] = (confirmed[place] ?? 0) + share * gain;
    });
  }
  return confirmed;
}
