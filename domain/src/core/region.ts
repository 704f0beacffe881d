/** London, where the functions run unless configured otherwise. */
export const DEFAULT_REGION = 'europe-west2';
