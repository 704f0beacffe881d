import type { Misconception } from '../../questions/misconception';
import { sentencesOf } from '../../voice/speakable';
import { asSentence, factsOf, type Material } from './material';

/** Something false that a learner could believe, and the course's own words that put it right. */
export interface WrongIdea {
  claim: string;
  truth: string;
}

const AN_ACTION = /^(?:(?:not|always|only|never) )?\w+(?<!th)ing\b/i;
const MAIN_VERB = /\b(?:is|are|means|makes|looks|removes|passes|shows|proves|will|can|does)\b/;
const LATER_CLAUSE = /,|\b(?:that|when|what|which|who|if|where|because|as|how|than|before|after|until)\b/;

/** A misconception is named as a belief, "Cold kills bacteria", or as a slip, "Dividing by the new amount". */
function beliefIn({ name }: Misconception): string | undefined {
  const thought = /^(?:Thinking|Believing|Assuming) that (.+)/.exec(name)?.[1];
  const isSlip = AN_ACTION.test(name) && !MAIN_VERB.test(name.split(LATER_CLAUSE)[0] ?? '');
  return thought ?? (isSlip || /^(?:Thinking|Believing|Assuming)/.test(name) ? undefined : name);
}

export const beliefsOf = ({ mixUps }: Material): WrongIdea[] =>
  mixUps.flatMap((mixUp) => {
    const belief = beliefIn(mixUp);
    return belief ? { claim: asSentence(belief), truth: mixUp.repair } : [];
  });

export const slipsOf = ({ mixUps }: Material) => mixUps.filter((mixUp) => !beliefIn(mixUp));

const SUBJECT = String.raw`^((?:\S+ ){1,5}?)`;
const DENIALS: [RegExp, string][] = [
  [/^(?:Do not|Never) /, 'It is fine to '],
  [/^Always /, 'There is no need to '],
  [new RegExp(`${SUBJECT}(is|are|can) ?not `), '$1$2 '],
  [new RegExp(`${SUBJECT}(is|are) `), '$1$2 not '],
  [new RegExp(`${SUBJECT}can `), '$1cannot '],
  [new RegExp(`${SUBJECT}must (?!not|never)`), '$1need not '],
];
/** With one of these, the opposite of a true sentence may be true too. */
const HEDGED =
  /[,:;"“?]|\b(?:if|when|what|that|who|why|how|which|where|some|most|many|may|often|usually|always|never|no|only|still|also|but|or|and|because|unless)\b/i;

function denialOf(truth: string): WrongIdea[] {
  const [words, opposite = ''] = DENIALS.find(([pattern]) => pattern.test(truth)) ?? [];
  const isPlain = sentencesOf(truth).length === 1 && !HEDGED.test(truth.replace(/^(?:Always|Never) /, ''));
  return words && isPlain ? [{ claim: truth.replace(words, opposite), truth }] : [];
}

/** The lesson's own misconceptions come first. Then its points turned round. */
export const wrongIdeasOf = (material: Material): WrongIdea[] => [
  ...beliefsOf(material),
  ...factsOf(material.lesson).flatMap(denialOf),
];
