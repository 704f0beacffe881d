import { accountSchema } from '@stepwell/domain/account/account';
import { useOwnDocument } from '../app/useOwnData';

export const ACCOUNT_PATH = '';

export function useAccount() {
  return useOwnDocument(ACCOUNT_PATH, accountSchema);
}
