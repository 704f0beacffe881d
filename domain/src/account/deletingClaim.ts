/** Marks the auth user once deletion has begun. It goes with that user, so no record of them has to stay. */
export const DELETING_CLAIM = 'deleting';
