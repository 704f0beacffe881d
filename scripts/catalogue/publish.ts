import { randomUUID } from 'node:crypto';
import {
  bucketNumbers,
  bucketOf,
  editionStore,
  type EditionStore,
} from '@stepwell/backend/catalogue/buckets';
import {
  currentEditionRef,
  editionsRef,
  findCurrentEdition,
  type Edition,
} from '@stepwell/backend/catalogue/edition';
import { RECORD_KINDS, type CatalogueRecords, type RecordKind } from '@stepwell/backend/catalogue/records';
import { writeSearchIndex } from '@stepwell/backend/catalogue/search/indexStore';
import type { CorePorts } from '@stepwell/backend/core/endpoint';
import { Failure } from '@stepwell/domain/core/failure';
import { chunked, groupBy } from '@stepwell/domain/core/lists';
import { ukDateOf } from '@stepwell/domain/core/ukTime';
import { buildSearchIndex } from '@stepwell/domain/search/buildIndex';
import type { Firestore } from 'firebase-admin/firestore';
import { storeCareers } from '../careers/publishCareers';
import { readStudyRules } from '../careers/readStudyRules';
import type { StoredCourse } from '../content/buildCourse';
import { offering, storeCourses } from '../content/publishContent';
import type { Catalogue } from './build';

const BUCKETS_AT_ONCE = 16;

/** Records that the sources no longer list are carried over, unsearchable, for the pathways that still name them. */
async function writeKind(
  kind: RecordKind,
  records: Map<string, unknown>,
  to: EditionStore,
  from: EditionStore | null,
) {
  const fresh = groupBy(records, ([id]) => bucketOf(kind, id));
  for (const buckets of chunked(bucketNumbers(kind), BUCKETS_AT_ONCE)) {
    const earlier = from ? await from.readBuckets(kind, buckets) : [];
    const merged = groupBy([...earlier, ...buckets.flatMap((bucket) => fresh.get(bucket) ?? [])], ([id]) =>
      bucketOf(kind, id),
    );
    await Promise.all([...merged].map(([bucket, entries]) => to.writeBucket(kind, bucket, new Map(entries))));
  }
}

async function switchTo(db: Firestore, edition: Edition, replacedId: string | undefined) {
  await db.runTransaction(async (transaction) => {
    const current = await transaction.get(currentEditionRef(db));
    if (current.get('editionId') !== replacedId) {
      throw new Failure('conflict', 'Another import finished while this one ran. Run it again.');
    }
    transaction.set(current.ref, edition);
  });
}

/** Ids sort by time. The edition just replaced stays, for requests that are still reading it. */
async function removeEditionsBefore(db: Firestore, editionId: string, replacedId: string | undefined) {
  for (const ref of await editionsRef(db).listDocuments()) {
    if (ref.id < editionId && ref.id !== replacedId) await db.recursiveDelete(ref);
  }
}

/** A new edition, written in two steps. Only the end of the last switches to it, so a failure leaves the old one serving. */
export async function beginEdition({ db, now }: CorePorts, onStep?: (step: string) => void) {
  const studyRules = readStudyRules();
  const before = await findCurrentEdition(db);
  const replacedId = before?.editionId;
  const editionId = `${now()}-${randomUUID().slice(0, 8)}`;
  const replaced = replacedId ? editionStore(db, replacedId) : null;

  return {
    async writeRecords(records: CatalogueRecords) {
      for (const [place, kind] of RECORD_KINDS.entries()) {
        onStep?.(`Writing records, part ${place + 1} of ${RECORD_KINDS.length}`);
        await writeKind(kind, records[kind], editionStore(db, editionId), replaced);
      }
    },

    async finish({ entries, courses, careers, ...catalogue }: Omit<Catalogue<StoredCourse>, 'records'>) {
      onStep?.('Writing the search index');
      await writeSearchIndex(db, editionId, buildSearchIndex(entries));
      onStep?.('Writing the career guides');
      const guides = careers && { careersStamp: await storeCareers(db, careers, courses) };

      const overview = { ...catalogue.overview, importedOn: ukDateOf(now()) };
      await switchTo(
        db,
        { v: 1, editionId, overview, studyRules, ...guides, ...offering(courses, before) },
        replacedId,
      );
      onStep?.('The new catalogue is serving. Removing old editions');
      await removeEditionsBefore(db, editionId, replacedId);
    },
  };
}

/** All at once, for a catalogue that is small enough to hold whole. */
export async function publishCatalogue(
  ports: CorePorts,
  catalogue: Catalogue,
  onStep?: (step: string) => void,
) {
  await storeCourses(ports.db, catalogue.courses);
  const edition = await beginEdition(ports, onStep);
  await edition.writeRecords(catalogue.records);
  await edition.finish(catalogue);
}
