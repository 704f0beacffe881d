# Learners' progress holds these ids. `npm run content:check -- --release` writes this file.
concepts:
  - fire-safety-how-fire-works
  - fire-safety-prevention
  - fire-safety-evacuation
  - fire-safety-extinguishers
  - fire-safety-fire-duties
lessons:
  - fire-safety-how-fire-works-triangle
  - fire-safety-how-fire-works-spread
  - fire-safety-prevention-causes
  - fire-safety-prevention-routes
  - fire-safety-evacuation-alarm
  - fire-safety-evacuation-difficult
  - fire-safety-extinguishers-types
  - fire-safety-extinguishers-using
  - fire-safety-fire-duties-law
  - fire-safety-fire-duties-wardens
assessments:
  - fire-safety-prevent-quiz
  - fire-safety-closing-time
  - fire-safety-respond-quiz
  - fire-safety-smoke-upstairs
  - fire-safety-escape-walk
