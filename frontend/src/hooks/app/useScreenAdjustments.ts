import { useEffect, useLayoutEffect } from 'react';
import { sessionChanged } from '../../state/session';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { useTeachingPlan } from '../adaptation/useTeachingPlan';
import { useSaveProfile } from '../profile/useProfile';

/** Hands the theme those parts of the teaching plan that change every screen. */
export function useScreenAdjustments(): void {
  const dispatch = useAppDispatch();
  const saveProfile = useSaveProfile();
  const welcomeChoices = useAppSelector(({ session }) => session.welcomeChoices);
  const { readableText, creamPage, audioFirst, explicitInstructions, oneThingOnScreen } = {
    ...useTeachingPlan(),
    ...welcomeChoices,
  };

  useLayoutEffect(() => {
    dispatch(
      sessionChanged({
        adjustments: { readableText, creamPage, audioFirst, explicitInstructions, oneThingOnScreen },
      }),
    );
  }, [dispatch, readableText, creamPage, audioFirst, explicitInstructions, oneThingOnScreen]);

  useEffect(() => {
    if (Object.keys(welcomeChoices).length === 0) return;
    void saveProfile({ adjustments: welcomeChoices });
    dispatch(sessionChanged({ welcomeChoices: {} }));
  }, [dispatch, saveProfile, welcomeChoices]);
}
