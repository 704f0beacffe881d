import { Failure } from '@stepwell/domain/core/failure';
import { removePathway } from '@stepwell/domain/pathways/callables';
import { pathwayPath } from '@stepwell/domain/pathways/pathway';
import { inAccountTransaction, ownRef } from '../core/documents';
import { endpoint, type CorePorts } from '../core/endpoint';
import { hasWork } from './hasWork';
import { setAside } from './removed';

export function makeRemovePathway({ db }: CorePorts) {
  return endpoint(removePathway, ({ uid }, { pathwayId }) =>
    inAccountTransaction(db, uid, async (transaction) => {
      const stored = await transaction.get(ownRef(db, uid, pathwayPath(pathwayId)));
      if (stored.get('assignment'))
        throw new Failure('forbidden', 'Only your manager can withdraw an assigned pathway.');
      if (await hasWork(db, transaction, uid, pathwayId))
        throw new Failure('conflict', 'You have done work on this pathway. Pause it instead.');
      if (stored.exists) await setAside(db, transaction, uid, stored);
      return {};
    }),
  );
}
