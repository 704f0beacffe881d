import { useAppSelector } from '../../state/store';

/** For the screens that anyone can open. */
export const useSignedIn = () => useAppSelector(({ session }) => session.user !== null);
