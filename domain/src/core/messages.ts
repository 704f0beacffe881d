/** Wording that the product fixes, or that both the app and the server use. */
export const MESSAGES = {
  noMatches: 'No matches; try a broader term',
  tutorOffline: 'Offline: tutor replies resume when connected',
  tutorRefused: "The tutor couldn't answer that; try rephrasing.",
  offline: 'Stepwell cannot reach the internet. Check your connection, then try again.',
  timeout: 'That took too long. Check your connection, then try again.',
  signInAgain: 'Stepwell could not confirm who you are. Please sign in again.',
  ourFault: 'Something went wrong on our side. Nothing is lost. Please try again.',
  unreadable: 'Stepwell cannot read a record that this needs. Your work is kept. Try again after an update.',
  newerRecord: 'A newer version of Stepwell saved this. Update Stepwell to open it.',
} as const;
