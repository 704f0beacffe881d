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

function tokensOf(row: Row, words: string[], browsable: boolean): Set<string> {
  const tokens = [...row.words, ...row.context].map((id) => wordToken(words[id] ?? ''));
  if (browsable && row.sector !== null) tokens.push(sectorToken(row.sector));
  if (row.family) {
    tokens.push(...row.family.members.map(({ id }) => numberToken(id.toLowerCase())));
    tokens.push(...LEVELS.filter((level) => suitsLevel(row.level, level)).map(levelToken));
  }
  return new Set(tokens);
}

function rowsByToken(rows: Row[], words: string[]): [string, Row[]][] {
  const filed = new Map<string, Row[]>();
  rows.forEach((row, place) => {
    // A job or skill is browsed under its main name, which is its first row.
    const browsable = row.family !== undefined || rows[place - 1]?.result !== row.result;
    for (const token of tokensOf(row, words, browsable)) {
      const under = filed.get(token);
      if (under) under.push(row);
      else filed.set(token, [row]);
    }
  });
  return [...filed].sort(([a], [b]) => (a < b ? -1 : 1));
}

/** Files each row under the start of each of its words, and fills pages with neighbouring tokens. */
export function packPages(rows: Row[], words: string[]): { pages: IndexPage[]; shelves: Shelf[] } {
  const sizes = new Map(rows.map((row) => [row, JSON.stringify(row).length]));
  const sizeOf = (row: Row) => sizes.get(row) ?? 0;

  const runs: { prefixTokens: [string, ...string[]]; rows: Row[][]; size: number }[] = [];
  for (const [token, filed] of rowsByToken(rows, words)) {
    const size = filed.reduce((total, row) => total + sizeOf(row), 0);
    const run = runs.at(-1);
    if (run && run.size + size <= PAGE_CHARACTERS) {
      run.prefixTokens.push(token);
      run.rows.push(filed);
      run.size += size;
    } else runs.push({ prefixTokens: [token], rows: [filed], size });
  }

  const pages: IndexPage[] = [];
  const shelves = runs.map(({ prefixTokens, rows: filed }) => {
    const before = pages.length;
    let room = 0;
    // Best first, so that a token with more pages than a search may read loses only its least likely rows.
    for (const row of [...new Set(filed.flat())].sort((a, b) => b.standing - a.standing)) {
      if (sizeOf(row) > room) {
        pages.push({ prefixTokens, rows: [] });
        room = PAGE_CHARACTERS;
      }
      pages.at(-1)?.rows.push(row);
      room -= sizeOf(row);
    }
    return { firstToken: prefixTokens[0], pageCount: pages.length - before };
  });
  return { pages, shelves };
}
