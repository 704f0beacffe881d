# Learners' progress holds these ids. `npm run content:check -- --release` writes this file.
concepts:
  - equality-inclusion
  - team-leading-equality
  - equality-harassment
  - equality-speaking-up
  - equality-prevention
lessons:
  - equality-inclusion-four-words
  - equality-inclusion-assumptions
  - team-leading-equality-characteristics
  - team-leading-equality-discrimination
  - team-leading-equality-adjustments
  - equality-harassment-what-it-is
  - equality-harassment-sexual
  - equality-speaking-up-bystander
  - equality-speaking-up-report
  - equality-prevention-duty
  - equality-prevention-respond
assessments:
  - equality-fairness-quiz
  - equality-new-starter
  - equality-respect-quiz
  - equality-late-shift
  - equality-know-your-routes
