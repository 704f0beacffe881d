import { Failure } from '@stepwell/domain/core/failure';
import { SEARCH_TABS, type SearchTab } from '@stepwell/domain/search/contract';
import {
  vocabularySchema,
  type Row,
  type SearchIndex,
  type Vocabulary,
} from '@stepwell/domain/search/index/shapes';
import type { ReadPages } from '@stepwell/domain/search/index/shelves';
import { remembering } from '@stepwell/domain/search/remembering';
import type { Firestore } from 'firebase-admin/firestore';
import { makeListPacker, packed, unpacked } from '../../core/packed';
import { editionsRef, readCurrentEdition, type Edition } from '../edition';
import { storedRow, storedRowsSchema } from './storedRows';

const vocabularyRef = (db: Firestore, editionId: string) =>
  editionsRef(db).doc(editionId).collection('searchWords').doc('all');

const pagesRef = (db: Firestore, editionId: string, tab: SearchTab) =>
  editionsRef(db).doc(editionId).collection(`searchTabs/${tab}/searchPages`);

/** An import has removed this edition since the pointer was read. */
const editionGone = () => new Failure('unavailable', 'The catalogue is being updated. Please search again.');

export async function writeSearchIndex(db: Firestore, editionId: string, index: SearchIndex): Promise<void> {
  const pack = makeListPacker();
  for (const tab of SEARCH_TABS) {
    // A row is on a page for each of its words, and is turned into JSON only once.
    const jsonOf = remembering((row: Row) => JSON.stringify(storedRow(row)));
    for (const [place, { prefixTokens, rows }] of index.pages[tab].entries()) {
      // A query returns documents in order of id, which keeps a token's best rows first.
      const page = pagesRef(db, editionId, tab).doc(String(place).padStart(5, '0'));
      await page.set({ prefixTokens, ...pack(rows, jsonOf) });
    }
  }
  await vocabularyRef(db, editionId).set(await packed(index.vocabulary));
}

/** Each call reads one document, or as many pages as it is asked for. */
export interface StoredIndex {
  readEdition(): Promise<Edition>;
  readVocabulary(editionId: string): Promise<Vocabulary>;
  pageReader(editionId: string): ReadPages;
}

export function storedIndex(db: Firestore): StoredIndex {
  return {
    readEdition: () => readCurrentEdition(db),

    async readVocabulary(editionId) {
      const snapshot = await vocabularyRef(db, editionId).get();
      if (!snapshot.exists) throw editionGone();
      return vocabularySchema.parse(unpacked(snapshot));
    },

    pageReader: (editionId) => async (tab, token, count) => {
      const query = pagesRef(db, editionId, tab).where('prefixTokens', 'array-contains', token);
      const { docs } = await query.limit(count).get();
      if (docs.length < count) throw editionGone();
      return docs.flatMap((page) => storedRowsSchema.parse(unpacked(page)));
    },
  };
}
