import { shareFound } from '../keyWords';
import { standsAlone } from '../methods/material';
import { paragraphs } from '../move';
import { termsIn } from '../reading/terms';
import type { Found } from './lookUp';
import type { Passage } from './notesIndex';

/** A paragraph serves in place of a table or an aside when it holds this much of what they hold. */
const AS_GOOD = 0.74;
const EXACT = 0.9;
const COMES_FIRST = /\b(?:999|raise the alarm|stop work)\b/i;
/** A list is left out when the paragraphs have this share of its words. So is a table, which reads badly as text. */
const MOSTLY_TOLD = 0.6;

/** A passage, with the next best of its lesson for as long as there is room. They keep the lesson's order. */
export function extractOf(found: Passage & Partial<Found>, ranked: Found[], room: number): string {
  const { paragraphs: all, lists } = found.lesson;
  const matching = ranked.filter(({ lesson, kind }) => lesson === found.lesson && kind === 'paragraph');
  const prose = matching.find(({ share }) => share >= AS_GOOD * (found.share ?? 1));
  const best = found.kind === 'list' || found.kind === 'example' ? (prose ?? found) : found;

  if (best.kind === 'example') return best.text;

  const kept = new Set(best.kind === 'points' ? [] : [best.text]);
  const keep = (text: string) =>
    kept.has(text) || ((kept.size === 0 || [...kept, text].join('').length <= room) && kept.add(text));
  const leansOn = standsAlone(best.text) ? [] : all.slice(0, Math.max(0, all.indexOf(best.text))).slice(-1);
  const betterList = ranked.flatMap(({ text, share }) =>
    lists.includes(text) && matching.every((other) => other.share < share) ? text : [],
  );
  const betterMeaning = ranked
    .filter(({ lesson, kind }) => lesson === found.lesson && kind === 'meaning')
    .filter(
      ({ matches }) =>
        matches.length > 1 && matching.every((other) => other.matches.length + 1 < matches.length),
    )
    .map(({ text }) => text);
  const before = all.slice(0, Math.max(0, all.indexOf(best.text)));
  // The paragraph with the answer opens the reply, if it stands alone and nothing before it is more urgent.
  const opens =
    !found.isTitled &&
    best.kind === 'paragraph' &&
    (found.shareInSentence ?? 0) >= AS_GOOD &&
    leansOn.length === 0 &&
    !before.some((text) => COMES_FIRST.test(text)) &&
    matching.every(({ text, share }) => !before.includes(text) || share < AS_GOOD * (found.share ?? 0));
  const alsoMatching = matching.flatMap(({ text, matches }) =>
    matches.length > 0 && !(opens && before.includes(text)) ? text : [],
  );
  for (const text of [...leansOn, ...betterMeaning, ...betterList, ...alsoMatching]) keep(text);
  // What fills the room must follow on, so it stops at the first paragraph that does not fit.
  const first = all.findIndex((text) => kept.has(text));
  all.slice(first + 1).every(keep);
  // What comes before would bury an answer that one sentence gives.
  const isExact = !found.isTitled && best.kind === 'paragraph' && (found.shareInSentence ?? 0) >= EXACT;
  if (!isExact && !opens) all.slice(0, Math.max(0, first)).reverse().every(keep);
  const told = termsIn(all.join(' '));
  lists.filter((list) => shareFound(termsIn(list), told) < MOSTLY_TOLD && !list.includes('; ')).every(keep);
  const leading = best.leads === undefined ? [] : [best.text];
  return paragraphs(
    ...new Set([...leading, ...all, ...lists, ...betterMeaning].filter((text) => kept.has(text))),
  );
}
