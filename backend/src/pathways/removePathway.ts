import { Failure } from '@stepwell/domain/core/failure';
import { removePathway } from '@stepwell/domain/pathways/callables';
import { pathwayPath } from '@stepwell/domain/pathways/pathway';
import { inAccountTransaction, ownRef } from '../core/documents';
import { endpoint, type CorePorts } from '../core/endpoint';
import { hasWork } from './hasWork';

export function makeRemovePathway({ db }: CorePorts) {
  return endpoint(removePathway, ({ uid }, { pathwayId }) =>
    inAccountTransaction(db, uid, async (transaction) => {
      const ref = ownRef(db, uid, pathwayPath(pathwayId));
      if ((await transaction.get(ref)).get('assignment'))
        throw new Failure('forbidden', 'Only your manager can withdraw an assigned pathway.');
      if (await hasWork(db, transaction, uid, pathwayId))
        throw new Failure('conflict', 'You have done work on this pathway. Pause it instead.');
      transaction.delete(ref);
      return {};
    }),
  );
}
