# Learners' progress holds these ids. `npm run content:check -- --release` writes this file.
concepts:
  - data-protection-personal-data
  - data-protection-principles
  - data-protection-rights
  - data-protection-handling
  - data-protection-passwords
  - data-protection-phishing
  - data-protection-breaches
lessons:
  - data-protection-personal-data-what
  - data-protection-personal-data-who
  - data-protection-principles-seven
  - data-protection-principles-basis
  - data-protection-rights-access
  - data-protection-rights-others
  - data-protection-handling-workplace
  - data-protection-handling-sharing
  - data-protection-passwords-strong
  - data-protection-passwords-second-step
  - data-protection-phishing-spot
  - data-protection-phishing-act
  - data-protection-breaches-recognise
  - data-protection-breaches-notify
assessments:
  - data-protection-law-quiz
  - data-protection-front-desk
  - data-protection-security-quiz
  - data-protection-friday-afternoon
  - data-protection-security-check
