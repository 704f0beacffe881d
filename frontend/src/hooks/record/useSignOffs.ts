import { SIGN_OFFS, signOffsSchema } from '@stepwell/domain/teams/observation';
import type { ListQuery } from '../../services/services';
import { useOwnCollection } from '../app/useOwnData';
import { useRefreshOnReturn } from '../app/useRefreshOnReturn';

const EACH_TEAM: ListQuery = { limit: 100 };

/** What each team that has observed the learner has signed off. */
export function useSignOffs() {
  useRefreshOnReturn(SIGN_OFFS);
  return useOwnCollection(SIGN_OFFS, EACH_TEAM, signOffsSchema);
}
