import { formatVersion } from '@stepwell/domain/core/fields';
import { renamed, versioned } from '@stepwell/domain/core/versioned';
import { displaySchema } from '@stepwell/domain/profile/display';
import { changedFields } from '@stepwell/domain/sync/choices';
import type { PersistedState } from 'redux-persist';
import { z } from 'zod';
import { DEFAULT_SETTINGS } from './settings';

export const SAVED_STATE_VERSION = 2;

/** Version 1 kept these on the device alone. They now join the profile of whoever is signed in. */
const displayChosenIn = (settings: object) =>
  displaySchema.safeParse(changedFields<object>(DEFAULT_SETTINGS, settings)).data ?? {};

const savedStateSchema = versioned(
  z.looseObject({ v: formatVersion(SAVED_STATE_VERSION) }),
  ({ session = {}, ...state }) => ({
    ...state,
    session: {
      ...renamed('comforts', 'adjustments')(session),
      displayChoices: session.user ? displayChosenIn(state.settings ?? {}) : {},
    },
  }),
);

/** The settings and sign-in that this device saved. If they cannot be read, the app starts from its defaults. */
export async function upgradeSavedState(saved: PersistedState): Promise<PersistedState> {
  const state = saved && savedStateSchema.safeParse({ ...saved, v: saved._persist?.version }).data;
  if (!state) return undefined;
  const { v: version, ...slices } = state;
  return { ...slices, _persist: { ...saved._persist, version } };
}
