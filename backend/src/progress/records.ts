import type { Firestore } from 'firebase-admin/firestore';
import { userRef } from '../core/documents';

export function progressRefs(db: Firestore, uid: string) {
  const user = userRef(db, uid);
  return {
    summary: user.collection('progress').doc('summary'),
    concepts: user.collection('concepts'),
    pathways: user.collection('pathwayProgress'),
    sessionLogs: user.collection('sessionLogs'),
  };
}
