import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { makeListPacker } from '../src/core/packed';

it('packs each list as its JSON, whatever the same packer held before', () => {
  const lists = fc.array(fc.array(fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 })));
  fc.assert(
    fc.property(lists, (all) => {
      const pack = makeListPacker();
      const documents = all.map((list) => pack(list, JSON.stringify));
      expect(documents.map(({ gzip }) => gunzipSync(gzip).toString())).toEqual(
        all.map((list) => JSON.stringify(list)),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});
