import { Failure } from '@stepwell/domain/core/failure';
import { removePathway } from '@stepwell/domain/pathways/callables';
import { pathwayPath } from '@stepwell/domain/pathways/pathway';
import { inAccountTransaction, ownRef } from '../core/documents';
import { endpoint, type CorePorts } from '../core/endpoint';
import { progressRefs } from '../progress/records';

export function makeRemovePathway({ db }: CorePorts) {
  return endpoint(removePathway, ({ uid }, { pathwayId }) =>
    inAccountTransaction(db, uid, async (transaction) => {
      const ref = ownRef(db, uid, pathwayPath(pathwayId));
      const [pathway, progress] = await transaction.getAll(
        ref,
        progressRefs(db, uid).pathways.doc(pathwayId),
      );
      if (pathway?.get('assignment'))
        throw new Failure('forbidden', 'Only your manager can withdraw an assigned pathway.');
      if (progress?.exists)
        throw new Failure('conflict', 'You have done work on this pathway. Pause it instead.');
      transaction.delete(ref);
      return {};
    }),
  );
}
