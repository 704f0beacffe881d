import { sumBy } from '../../core/numbers';
import { stemOf } from '../../core/stems';
import { remembering } from '../../search/remembering';
import { WORDINGS } from './everyday/wordings';
import { wordsIn } from './terms';

const FILLER =
  /^(?:an?|the|please|just|really|actually|ok|okay|so|um|erm|oh|but|and|mate|honestly|maybe|though)$/;
const SAME_ROLE: [RegExp, string][] = [
  [/^(?:that|it|these|those)$/, 'this'],
  [/^(?:could|would|will)$/, 'can'],
  [/^(?:we|me|us)$/, 'i'],
];
/** Two neighbouring words count this much of one word. */
const PAIR_WEIGHT = 0.5;

function featuresOf(text: string) {
  const stems = wordsIn(text)
    .filter((word) => !FILLER.test(word))
    .map((word) => SAME_ROLE.find(([words]) => words.test(word))?.[1] ?? stemOf(word));
  const pairs = stems.slice(1).map((stem, place) => `${stems[place]} ${stem}`);
  return { stems, all: [...new Set([...stems, ...pairs])] };
}

const learnt = remembering(() => {
  const requests = Object.entries(WORDINGS).map(([plain, wordings]) => {
    const examples = wordings.split(/[|\n]/).map((wording) => featuresOf(wording).all);
    return { plain, examples, known: new Set(examples.flat()) };
  });
  const uses = new Map<string, number>();
  for (const { known } of requests) for (const one of known) uses.set(one, (uses.get(one) ?? 0) + 1);
  // A word that few requests use says most about which one is meant.
  const weightOf = (feature: string) =>
    Math.log(1 + requests.length / (uses.get(feature) ?? 1)) * (feature.includes(' ') ? PAIR_WEIGHT : 1);
  return { requests, weightOf };
});

/**
 * The plain request whose examples a message is most like. `fit` is from 0 to 1: half for the nearest example,
 * and half for the words that any of the examples has.
 */
export function nearestWording(text: string): { plain: string; fit: number; hasEveryWord: boolean } {
  const { requests, weightOf } = learnt(null);
  const { stems, all } = featuresOf(text);
  const total = (features: string[]) => sumBy(features, weightOf);
  const likeness = (example: string[]) =>
    (2 * total(example.filter((one) => all.includes(one)))) / (total(all) + total(example));
  return requests
    .map(({ plain, examples, known }) => {
      const covered = total(stems.filter((stem) => known.has(stem))) / (total(stems) || 1);
      return { plain, fit: (Math.max(...examples.map(likeness)) + covered) / 2, hasEveryWord: covered === 1 };
    })
    .reduce((best, one) => (one.fit > best.fit ? one : best));
}
