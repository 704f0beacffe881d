import { LEVELS } from '../../catalogue/levels';
import { sumBy } from '../../core/numbers';
import { remembering } from '../remembering';
import { suitsLevel } from '../text/levelPhrases';
import { thinCrowds } from './crowding';
import {
  levelToken,
  MEANING_TOKEN,
  numberToken,
  sectorToken,
  wordToken,
  type IndexPage,
  type Row,
} from './shapes';

/** Of JSON. Neighbouring tokens share a page up to this size, which is quick to read. */
const PAGE_CHARACTERS = 1_500_000;
/** For one common token. It gzips to about a third of this, inside Firestore's 1 MiB for a document. */
const LARGEST_PAGE = 2_400_000;

/** The small values and punctuation of a row or a member, a word's id with its comma, and a text's quotes. */
const CHARACTERS = { row: 48, member: 14, word: 6, text: 3 };

/** Near enough its length as JSON, at a small part of the cost of writing it out. */
function sizeOf({ id, title, mainTitle = '', kind, words, context, family, about }: Row): number {
  let size = CHARACTERS.row + id.length + title.length + mainTitle.length + kind.length;
  if (about) size += sumBy(about, ({ length }) => length + CHARACTERS.text);
  for (const member of family?.members ?? []) {
    size +=
      CHARACTERS.member +
      member.id.length +
      member.officialTitle.length +
      CHARACTERS.word * member.words.length;
  }
  return size + CHARACTERS.word * (words.length + context.length);
}

/** The tokens by which a row is listed, rather than found by a word. */
function listingTokens({ family, level, sector }: Row, isFirstOfResult: boolean): string[] {
  // A job or skill is browsed under its main name, which is its first row.
  const tokens = sector !== null && (family || isFirstOfResult) ? [sectorToken(sector)] : [];
  if (!family) return tokens;
  return tokens.concat(
    family.members.map(({ id }) => numberToken(id.toLowerCase())),
    LEVELS.filter((each) => suitsLevel(level, each)).map(levelToken),
  );
}

/** The tokens of one shelf, and the rows that are filed under them. */
interface Run {
  prefixTokens: [string, ...string[]];
  size: number;
  rows: Row[];
}

interface Token {
  text: string;
  /** Of all the rows that are filed under it. */
  size: number;
  lastRow: Row | null;
  run: Run | null;
}

function makeTokens(words: string[]) {
  const tokens: Token[] = [];
  const tokenFor = remembering((text: string): Token => {
    const token = { text, size: 0, lastRow: null, run: null };
    tokens.push(token);
    return token;
  });
  return { tokens, tokenFor, byWord: words.map((word) => tokenFor(wordToken(word))) };
}

/** Returns every token, and two lists in step: the rows, and the tokens that they are filed under. */
function filingOf(rows: Row[], described: Row[], words: string[]) {
  const { crowded, visitWords } = thinCrowds(rows, words.length);
  const { tokens, tokenFor, byWord } = makeTokens(words);
  const filed: Row[] = [];
  const under: Token[] = [];
  function file(row: Row, size: number, token: Token | undefined): void {
    if (!token || token.lastRow === row) return;
    token.size += size;
    token.lastRow = row;
    filed.push(row);
    under.push(token);
  }

  rows.forEach((row, place) => {
    const size = sizeOf(row);
    visitWords(row, place, (id) => file(row, size, byWord[id]));
    for (const text of listingTokens(row, rows[place - 1]?.result !== row.result))
      file(row, size, tokenFor(text));
  });
  for (const row of described) file(row, sizeOf(row), tokenFor(MEANING_TOKEN));
  return { tokens, filed, under, crowded };
}

function shareOutRuns(tokens: Token[]): Run[] {
  const runs: Run[] = [];
  for (const token of tokens.sort((a, b) => (a.text < b.text ? -1 : 1))) {
    let run = runs.at(-1);
    if (run && run.size + token.size <= PAGE_CHARACTERS) run.prefixTokens.push(token.text);
    else runs.push((run = { prefixTokens: [token.text], size: 0, rows: [] }));
    run.size += token.size;
    token.run = run;
  }
  return runs;
}

function pagesOf({ prefixTokens, size, rows }: Run): IndexPage[] {
  if (size <= PAGE_CHARACTERS) return [{ prefixTokens, rows }];
  const pages: IndexPage[] = [];
  let room = 0;
  // Best first, so that a token with more pages than a search may read loses only its least likely rows.
  for (const row of rows.sort((a, b) => b.standing - a.standing)) {
    if (sizeOf(row) > room) {
      pages.push({ prefixTokens, rows: [] });
      room = LARGEST_PAGE;
    }
    pages.at(-1)?.rows.push(row);
    room -= sizeOf(row);
  }
  return pages;
}

/** Files each row under the start of each of its words, and fills pages with neighbouring tokens. */
export function packPages(rows: Row[], described: Row[], words: string[]) {
  const { tokens, filed, under, crowded } = filingOf(rows, described, words);
  const runs = shareOutRuns(tokens.filter(({ size }) => size > 0));
  filed.forEach((row, at) => {
    const run = under[at]?.run;
    if (run?.rows.at(-1) !== row) run?.rows.push(row);
  });
  const shelved = runs.map((run) => ({ firstToken: run.prefixTokens[0], pages: pagesOf(run) }));
  return {
    crowded,
    pages: shelved.flatMap(({ pages }) => pages),
    shelves: shelved.map(({ firstToken, pages }) => ({ firstToken, pageCount: pages.length })),
  };
}
