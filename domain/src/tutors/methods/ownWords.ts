import { blocksOf } from '../../courses/lesson';
import { withDigits } from '../../voice/numberWords';
import { sentencesOf } from '../../voice/speakable';
import { shareFound } from '../keyWords';
import { spellerFor } from '../reading/spelling';
import { isLight, isSmall, termOf, termsIn, termsLike, wordsIn } from '../reading/terms';
import { plainOf, pointsOf, type Material } from './material';
import { beliefsOf } from './wrongIdeas';

/** `fits` is given only where every word that matters is borne out. Code cannot tell more than that. */
type Verdict =
  | { is: 'fits' | 'clashes'; fact: string }
  | { is: 'unproven'; fact: string; words: string[] }
  | { is: 'unrelated' };

const OPPOSITES =
  `top bottom|add subtract|multiply divide|before after|hot cold|warm cold|more less|above below|up down|left right|first last
  increase decrease|high low|highest lowest|large small|larger smaller|bigger smaller|largest smallest|fast slow|always never|dry moist|same different
  safe unsafe|debit credit|positive negative|public private|open closed|in out|on off|over under|strong weak|long short|old new|good bad|all some|all most`
    .split(/\s*[|\n]\s*/)
    .map((pair) => pair.split(' '));
const NEGATIVE = /^(?:not|no|never|cannot|without|nobody|nothing|avoid)$/;
/** What comes on each side of these cannot be swapped. */
const ONE_WAY = ['by', 'from', 'than', 'before', 'after', 'then', 'into'];
const FEWEST_SHARED = 2;
const HOLDS_BELIEF = 0.66;

const clausesOf = (text: string) => text.split(/[.,;!?](?!\d)|\bbut\b/).map(wordsIn);

/** Each term of a text, and whether a "not" stands before it in its clause. */
function signedTermsOf(text: string) {
  return clausesOf(withDigits(text)).flatMap((words) => {
    const deniedAt = (place: number) =>
      words.slice(0, place).filter((word) => NEGATIVE.test(word)).length % 2 === 1;
    return words.flatMap((word, place) =>
      isSmall(word) || NEGATIVE.test(word) ? [] : { word, term: termOf(word), isDenied: deniedAt(place) },
    );
  });
}

const isSame = (term: string, other: string) => term === other || termsLike(term).includes(other);

function contradicts(claim: string, fact: string): boolean {
  const [said, taught] = [signedTermsOf(claim), signedTermsOf(fact)];
  const isTurned = said.some(({ term, isDenied }) => {
    const same = taught.filter((each) => each.term === term);
    return same.length > 0 && same.every((each) => each.isDenied !== isDenied);
  });
  const [saidWords = [], taughtWords = []] = [claim, fact].map((text) =>
    wordsIn(withDigits(text)).map(termOf),
  );
  const onlyIn = (word: string, these: string[], those: string[]) =>
    these.includes(termOf(word)) && !those.includes(termOf(word));
  const isOpposite = OPPOSITES.some((pair) =>
    pair.some(
      (word, side) =>
        onlyIn(word, saidWords, taughtWords) && onlyIn(pair[1 - side] ?? '', taughtWords, saidWords),
    ),
  );
  const isNumber = (word: string) => /^\d/.test(word);
  const hasOtherNumber =
    taughtWords.some(isNumber) && saidWords.some((word) => isNumber(word) && !taughtWords.includes(word));
  const isBackwards = ONE_WAY.filter(
    (word) => saidWords.includes(termOf(word)) && taughtWords.includes(termOf(word)),
  ).some((word) => {
    const follows = (words: string[], term: string) => words.lastIndexOf(term) > words.indexOf(termOf(word));
    return (
      said.filter(
        ({ term }) => taughtWords.includes(term) && follows(saidWords, term) !== follows(taughtWords, term),
      ).length > 1
    );
  });
  return isTurned || isOpposite || hasOtherNumber || isBackwards;
}

function statementsOf({ lesson, mixUps }: Material): string[] {
  return [
    ...pointsOf(lesson).flatMap(sentencesOf),
    ...plainOf(lesson).flatMap(sentencesOf),
    ...blocksOf(lesson, 'explanation').flatMap(({ text }) =>
      sentencesOf(text).map((line) => line.replace(/^(?:[->]|\d\.) /, '')),
    ),
    ...(lesson.glossary ?? []).map(({ word, meaning }) => `${word}: ${meaning}`),
    ...mixUps.flatMap(({ repair }) => sentencesOf(repair)),
  ];
}

function judgeClaim(claim: string, statements: string[], material: Material): Verdict {
  const said = signedTermsOf(claim);
  const unmatchedBy = (text: string) => {
    const terms = termsIn(withDigits(text));
    return said.filter(({ term }) => !terms.some((other) => isSame(term, other)));
  };
  const [nearest] = statements
    .map((fact) => ({ fact, left: unmatchedBy(fact), size: termsIn(fact).length }))
    .sort((a, b) => a.left.length - b.left.length || a.size - b.size);
  const clashes = !!nearest && contradicts(claim, nearest.fact);
  const isBorneOut = nearest?.left.length === 0 && !clashes;
  const belief = beliefsOf(material).find(
    ({ claim: wrong }) =>
      shareFound(
        termsIn(wrong),
        said.flatMap(({ term }) => [term, ...termsLike(term)]),
      ) >= HOLDS_BELIEF && !contradicts(claim, wrong),
  );
  if (belief && (!isBorneOut || unmatchedBy(belief.claim).length === 0))
    return { is: 'clashes', fact: belief.truth };
  if (!nearest || said.length - nearest.left.length < FEWEST_SHARED) return { is: 'unrelated' };

  const { fact, left } = nearest;
  if (clashes) return { is: 'clashes', fact };
  const keyTerms = (material.lesson.glossary ?? []).flatMap(({ word }) => termsIn(word));
  const words = left.filter(({ term }) => !isLight(term) || keyTerms.includes(term)).map(({ word }) => word);
  return words.length > 0 ? { is: 'unproven', fact, words } : { is: 'fits', fact };
}

const WORST_FIRST: Verdict['is'][] = ['clashes', 'unproven', 'unrelated', 'fits'];

/** Holds a learner's own explanation against the lesson, a sentence at a time. The worst sentence decides. */
export function judgeOwnWords(message: string, material: Material): Verdict {
  const statements = statementsOf(material);
  // A word from an example or a picture is spelt correctly, though no statement has it.
  const onCards = JSON.stringify(material.lesson.blocks).replaceAll('\\n', ' ');
  const verdicts = sentencesOf(spellerFor([...statements, onCards].flatMap(wordsIn))(message))
    .filter((sentence) => termsIn(sentence).length > 0)
    .map((claim) => judgeClaim(claim, statements, material));
  return (
    verdicts.sort((a, b) => WORST_FIRST.indexOf(a.is) - WORST_FIRST.indexOf(b.is))[0] ?? { is: 'unrelated' }
  );
}
