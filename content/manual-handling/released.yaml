# Learners' progress holds these ids. `npm run content:check -- --release` writes this file.
concepts:
  - manual-handling-injuries
  - manual-handling-handling-law
  - manual-handling-assess-a-lift
  - manual-handling-lifting
  - manual-handling-aids
lessons:
  - manual-handling-injuries-back
  - manual-handling-injuries-signs
  - manual-handling-handling-law-employer
  - manual-handling-handling-law-worker
  - manual-handling-assess-a-lift-tile
  - manual-handling-assess-a-lift-weights
  - manual-handling-lifting-technique
  - manual-handling-lifting-carrying
  - manual-handling-aids-choose
  - manual-handling-aids-pushing
assessments:
  - manual-handling-before-quiz
  - manual-handling-monday-delivery
  - manual-handling-tile-check
  - manual-handling-moving-quiz
  - manual-handling-office-move
