import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Display } from '@stepwell/domain/profile/display';
import type { SignedInUser } from '../services/services';
import type { ScreenAdjustments } from '../theme/useTheme';
import { displayIn, settingsChanged } from './settings';

/** All of this is forgotten at sign-out. */
interface Session {
  /** Kept, because Firebase can take a long time to confirm a sign-in on a poor connection. */
  user: SignedInUser | null;
  /** Set once someone has confirmed their age, until the server has opened their account. */
  newcomer: { displayName: string } | null;
  /** What the theme shows. Once someone is signed in, it follows their teaching plan. */
  adjustments: ScreenAdjustments;
  /** Chosen on the Welcome screen. They move to the profile at sign-in. */
  welcomeChoices: Partial<ScreenAdjustments>;
  /** Chosen on this device, and not yet in the profile. */
  displayChoices: Display;
  /** The pathway that the Pathway and Assessments tabs show. */
  chosenPathwayId: string | null;
  /** For a learner with a route, what the Pathway tab shows. It starts on the route. */
  pathwayView?: 'route' | 'modules';
}

const initialState: Session = {
  user: null,
  newcomer: null,
  adjustments: {
    readableText: false,
    creamPage: false,
    audioFirst: false,
    explicitInstructions: false,
    oneThingOnScreen: false,
  },
  welcomeChoices: {},
  displayChoices: {},
  chosenPathwayId: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userChanged(state, { payload: user }: PayloadAction<SignedInUser | null>) {
      if (JSON.stringify(state.user) === JSON.stringify(user)) return state;
      const hasLeft = state.user && state.user.uid !== user?.uid;
      return { ...(hasLeft ? initialState : state), user };
    },
    sessionChanged: (state, { payload }: PayloadAction<Partial<Omit<Session, 'user'>>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(settingsChanged, (state, { payload }) => {
      Object.assign(state.displayChoices, displayIn(payload));
    }),
});

export const { userChanged, sessionChanged } = sessionSlice.actions;
