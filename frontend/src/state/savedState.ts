import { formatVersion } from '@stepwell/domain/core/fields';
import { renamed, versioned } from '@stepwell/domain/core/versioned';
import type { PersistedState } from 'redux-persist';
import { z } from 'zod';

export const SAVED_STATE_VERSION = 2;

const savedStateSchema = versioned(
  z.looseObject({ v: formatVersion(SAVED_STATE_VERSION) }),
  ({ session = {}, ...state }) => ({ ...state, session: renamed('comforts', 'adjustments')(session) }),
);

/** The settings and sign-in that this device saved. If they cannot be read, the app starts from its defaults. */
export async function upgradeSavedState(saved: PersistedState): Promise<PersistedState> {
  const state = saved && savedStateSchema.safeParse({ ...saved, v: saved._persist?.version }).data;
  if (!state) return undefined;
  const { v: version, ...slices } = state;
  return { ...slices, _persist: { ...saved._persist, version } };
}
