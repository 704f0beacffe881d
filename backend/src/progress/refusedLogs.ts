import { isFailure } from '@stepwell/domain/core/failure';
import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { inAccountTransaction, parsed } from '../core/documents';
import type { CorePorts } from '../core/endpoint';
import { countLog } from './countLog';
import { progressRefs } from './records';

/** Read by itself, because the rest of a refused log may be unreadable. Only the server writes it. */
const refusalSchema = z.object({ refusal: z.string().optional() });

/** A log that cannot be counted is kept whole, with the reason, and holds up no other. */
export async function countOrRefuse(
  ports: CorePorts,
  uid: string,
  log: QueryDocumentSnapshot,
): Promise<void> {
  try {
    await countLog(ports, uid, log);
  } catch (error) {
    if (!isFailure(error, 'conflict', 'notFound')) throw error;
    await inAccountTransaction(ports.db, uid, async (transaction) => {
      if ((await transaction.get(log.ref)).get('pendingSync'))
        transaction.update(log.ref, { pendingSync: false, refusal: error.message });
    });
  }
}

/** Puts a refused log back among those waiting, since its course or the server may have been mended. */
export function requeueIfRefused({ db }: CorePorts, uid: string, logId: string): Promise<void> {
  return inAccountTransaction(db, uid, async (transaction) => {
    const log = await transaction.get(progressRefs(db, uid).sessionLogs.doc(logId));
    if (parsed(refusalSchema, log)?.refusal)
      transaction.update(log.ref, { pendingSync: true, refusal: FieldValue.delete() });
  });
}

export async function refusalOf({ db }: CorePorts, uid: string, logId: string): Promise<string | undefined> {
  return parsed(refusalSchema, await progressRefs(db, uid).sessionLogs.doc(logId).get())?.refusal;
}
