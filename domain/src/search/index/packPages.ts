import { LEVELS } from '../../catalogue/levels';
import { suitsLevel } from '../text/levelPhrases';
import {
  levelToken,
  numberToken,
  sectorToken,
  wordToken,
  type IndexPage,
  type Row,
  type Shelf,
} from './shapes';

/** Of JSON. It gzips to under a third of this, well inside Firestore's 1 MiB for a document. */
const PAGE_CHARACTERS = 1_500_000;

/** The field names and punctuation of a row or a member, and one word's id with its comma. */
const CHARACTERS = { row: 145, member: 60, word: 6 };

/** Near enough its length as JSON, at a small part of the cost of writing it out. */
function sizeOf({ id, title, mainTitle = '', kind, words, context, family }: Row): number {
  let size = CHARACTERS.row + id.length + title.length + mainTitle.length + kind.length;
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

/** The pages of one shelf, while they are being filled. */
interface Run {
  prefixTokens: [string, ...string[]];
  size: number;
  pages: Row[][];
  room: number;
}

interface Token {
  /** Of all the rows that are filed under it. */
  size: number;
  run: Run | null;
}

function fileRows(rows: Row[], words: string[]) {
  const tokens = new Map<string, Token>();
  function tokenFor(text: string): Token {
    const token = tokens.get(text) ?? { size: 0, run: null };
    tokens.set(text, token);
    return token;
  }
  const byWord = words.map((word) => tokenFor(wordToken(word)));

  const filed = rows.map((row, place) => {
    const size = sizeOf(row);
    const under = [...row.words, ...row.context]
      .map((id) => byWord[id] ?? tokenFor(''))
      .concat(listingTokens(row, rows[place - 1]?.result !== row.result).map(tokenFor))
      .filter((token, at, all) => all.indexOf(token) === at);
    for (const token of under) token.size += size;
    return { row, size, under, standing: row.standing };
  });
  return { filed, tokens: [...tokens].filter(([, { size }]) => size > 0) };
}

function shareOutRuns(tokens: [string, Token][]): Run[] {
  const runs: Run[] = [];
  for (const [text, token] of tokens.sort(([a], [b]) => (a < b ? -1 : 1))) {
    let run = runs.at(-1);
    if (run && run.size + token.size <= PAGE_CHARACTERS) run.prefixTokens.push(text);
    else runs.push((run = { prefixTokens: [text], size: 0, pages: [], room: 0 }));
    run.size += token.size;
    token.run = run;
  }
  return runs;
}

function addRow(run: Run, row: Row, size: number): void {
  if (run.pages.at(-1)?.at(-1) === row) return;
  if (size > run.room) {
    run.pages.push([]);
    run.room = PAGE_CHARACTERS;
  }
  run.pages.at(-1)?.push(row);
  run.room -= size;
}

/** Files each row under the start of each of its words, and fills pages with neighbouring tokens. */
export function packPages(rows: Row[], words: string[]): { pages: IndexPage[]; shelves: Shelf[] } {
  const { filed, tokens } = fileRows(rows, words);
  const runs = shareOutRuns(tokens);
  // Best first, so that a token with more pages than a search may read loses only its least likely rows.
  for (const { row, size, under } of filed.sort((a, b) => b.standing - a.standing)) {
    for (const { run } of under) if (run) addRow(run, row, size);
  }
  return {
    pages: runs.flatMap(({ prefixTokens, pages }) => pages.map((page) => ({ prefixTokens, rows: page }))),
    shelves: runs.map(({ prefixTokens, pages }) => ({
      firstToken: prefixTokens[0],
      pageCount: pages.length,
    })),
  };
}
