import { useCallback } from 'react';
import { settingsChanged, type Settings } from '../../state/settings';
import { useAppDispatch, useAppSelector } from '../../state/store';

export function useSettings() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const change = useCallback(
    (changes: Partial<Settings>) => void dispatch(settingsChanged(changes)),
    [dispatch],
  );
  return [settings, change] as const;
}
