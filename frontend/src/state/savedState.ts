import { renamed, upgraded, type Upgrade } from '@stepwell/domain/core/upgrades';
import type { PersistedState } from 'redux-persist';
import { DEFAULT_SETTINGS, displayIn } from './settings';

const UPGRADES: Upgrade[] = [
  ({ session = {}, ...state }) => ({
    ...state,
    session: {
      ...renamed('comforts', 'adjustments')(session),
      // Version 1 had one provider.
      user: session.user ? { ...session.user, providers: session.user.hasPassword ? [] : ['Google'] } : null,
      // Version 1 kept these on the device alone. They join the profile of whoever is signed in.
      displayChoices: session.user ? displayIn(state.settings ?? {}, DEFAULT_SETTINGS) : {},
    },
  }),
];

export const SAVED_STATE_VERSION = UPGRADES.length + 1;

/** The settings and sign-in that this device saved. If they cannot be read, the app starts from its defaults. */
export async function upgradeSavedState(saved: PersistedState): Promise<PersistedState> {
  if (!saved) return undefined;
  const { v: version, ...slices } = upgraded({ ...saved, v: saved._persist?.version }, UPGRADES) ?? {};
  if (version !== SAVED_STATE_VERSION) return undefined;
  return { ...slices, _persist: { ...saved._persist, version } };
}
