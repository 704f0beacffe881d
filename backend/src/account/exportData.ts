import { exportData, type ExportPage, type Place } from '@stepwell/domain/account/dataExport';
import { filesFolder } from '@stepwell/domain/assessments/evidence';
import { Failure } from '@stepwell/domain/core/failure';
import { MESSAGES } from '@stepwell/domain/core/messages';
import { DocumentReference, FieldPath } from 'firebase-admin/firestore';
import { userRef } from '../core/documents';
import { endpoint } from '../core/endpoint';
import { partsOrderedBy } from '../courses/writing/job';
import { teamDataOf } from '../teams/personalData';
import { findAuthUser, type AccountPorts } from './ports';

/** A page ends with the document that passes this. It is far below a callable's limit, and quick on a poor line. */
export const PAGE_BYTES = 2_000_000;
const DOCUMENTS_A_READ = 100;

/** Values that Firestore can hold and JSON cannot. A reference would otherwise bring the server's own client. */
function asText(_key: string, value: unknown): unknown {
  if (value instanceof DocumentReference) return value.path;
  return typeof value === 'number' && !Number.isFinite(value) ? String(value) : value;
}

/** Firestore is asked which collections there are, so a new one is never missed. */
async function* recordsAfter(user: DocumentReference, after: Place | null) {
  const names = (await user.listCollections()).map(({ id }) => id).sort();
  for (const collection of names.filter((name) => !after || name >= after.collection)) {
    const inOrder = user.collection(collection).orderBy(FieldPath.documentId()).limit(DOCUMENTS_A_READ);
    let query = collection === after?.collection ? inOrder.startAfter(after.id) : inOrder;
    for (;;) {
      const { docs } = await query.get();
      yield* docs.map((snapshot) => ({
        collection,
        id: snapshot.id,
        json: JSON.stringify(snapshot.data(), asText),
      }));
      if (docs.length < DOCUMENTS_A_READ) break;
      query = inOrder.startAfter(docs.at(-1));
    }
  }
}

async function heldElsewhere(ports: AccountPorts, uid: string): Promise<ExportPage['rest']> {
  const [snapshot, user, teams, files, beingWritten] = await Promise.all([
    userRef(ports.db, uid).get(),
    findAuthUser(ports.auth, uid),
    teamDataOf(ports, uid),
    ports.files.list(filesFolder(uid)),
    partsOrderedBy(ports.db, uid),
  ]);
  const account = snapshot.data();
  if (!account || !user) throw new Failure('signedOut', MESSAGES.signInAgain);
  const { creationTime, lastSignInTime } = user.metadata;
  const signIn = {
    methods: user.providerData.map(({ providerId, email = null, displayName = null, photoURL = null }) => ({
      providerId,
      email,
      displayName,
      photoURL,
    })),
    createdAt: Date.parse(creationTime),
    lastSignInAt: lastSignInTime ? Date.parse(lastSignInTime) : null,
  };
  return { account, signIn, teams, files, beingWritten };
}

export const makeExportData = (ports: AccountPorts) =>
  endpoint(exportData, async ({ uid }, { after }) => {
    const records: ExportPage['records'] = [];
    let bytes = 0;
    for await (const record of recordsAfter(userRef(ports.db, uid), after)) {
      records.push(record);
      bytes += Buffer.byteLength(JSON.stringify(record));
      if (bytes >= PAGE_BYTES) return { records, rest: null };
    }
    return { records, rest: await heldElsewhere(ports, uid) };
  });
