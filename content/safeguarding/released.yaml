# Learners' progress holds these ids. `npm run content:check -- --release` writes this file.
concepts:
  - safeguarding-duty
  - safeguarding-child-abuse
  - adult-care-safeguarding
  - safeguarding-exploitation
  - safeguarding-disclosure
  - safeguarding-reporting
  - safeguarding-safe-conduct
lessons:
  - safeguarding-duty-everyone
  - safeguarding-duty-who
  - safeguarding-child-abuse-kinds
  - safeguarding-child-abuse-signs
  - adult-care-safeguarding-signs
  - adult-care-safeguarding-responding
  - adult-care-safeguarding-hidden-harm
  - safeguarding-exploitation-grooming
  - safeguarding-exploitation-hidden
  - safeguarding-disclosure-listen
  - safeguarding-disclosure-record
  - safeguarding-reporting-who-to-tell
  - safeguarding-reporting-sharing
  - safeguarding-safe-conduct-boundaries
  - safeguarding-safe-conduct-colleagues
assessments:
  - safeguarding-recognise-quiz
  - safeguarding-community-centre
  - safeguarding-respond-quiz
  - safeguarding-after-school
  - safeguarding-repair-visit
  - safeguarding-who-to-tell
