import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

const FOLDER = 'test/upgrades';

export const unzipped = (bytes) =>
  JSON.parse(gunzipSync(bytes).toString(), (_, value) =>
    value?.base64 ? Buffer.from(value.base64, 'base64') : value,
  );

/**
 * What each release stored. The files were made by running that release, and are never edited.
 * - `documents`: Firestore documents of every collection, by path.
 * - `device`: one learner's files and settings, after they did every kind of work with no network.
 * - `shapes`: the release's own schemas, from `z.toJSONSchema`, by their names in `SCHEMAS`.
 */
export const RELEASES = readdirSync(FOLDER)
  .filter((name) => /^\d/.test(name))
  .map((version) => {
    const read = (name) => unzipped(readFileSync(`${FOLDER}/${version}/${name}.json.gz`));
    return { version, documents: read('firestore'), device: read('device'), shapes: read('shapes') };
  });
