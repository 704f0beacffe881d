import { useEffect, useLayoutEffect } from 'react';
import { sessionChanged } from '../../state/session';
import { displayFollowed } from '../../state/settings';
import { useAppDispatch, useAppSelector } from '../../state/store';
import { useProfile, useSaveProfile } from '../profile/useProfile';

/** Saves this device's choices of theme, text size and motion in the profile, and follows those made on another. */
export function useSharedDisplay(): void {
  const dispatch = useAppDispatch();
  const saveProfile = useSaveProfile();
  const { display } = useProfile();
  const choices = useAppSelector(({ session }) => session.displayChoices);

  useLayoutEffect(() => {
    dispatch(displayFollowed({ ...display, ...choices }));
  }, [dispatch, display, choices]);

  useEffect(() => {
    if (Object.keys(choices).length === 0) return;
    void saveProfile({ display: choices });
    dispatch(sessionChanged({ displayChoices: {} }));
  }, [dispatch, saveProfile, choices]);
}
