# Checks on a person. A route puts them before the first paid work, or before a course if they are `forPlacements`.

dbs-basic:
  title: Basic DBS check
  kind: check
  months: 0.5
  cost: own
  fee: 20
  detail: A criminal record check that shows unspent convictions. You can ask for it yourself.
  action: Get your proof of identity and address ready
  link: https://www.gov.uk/request-copy-criminal-record

dbs-standard:
  title: Standard DBS check
  kind: check
  months: 0.5
  cost: employer
  detail: A criminal record check that your employer asks for. A record does not always stop you.
  action: Get your proof of identity and address ready
  link: https://www.gov.uk/dbs-check-applicant-criminal-record

dbs-enhanced:
  title: Enhanced DBS check
  kind: check
  months: 1
  cost: employer
  forPlacements: true
  detail: A criminal record check for work with children or adults at risk. Your employer or course arranges it, and may charge you. A record does not always stop you.
  action: Get your proof of identity and address ready
  link: https://www.gov.uk/dbs-check-applicant-criminal-record

background-check:
  title: Background checks
  kind: check
  months: 0.5
  cost: employer
  detail: The employer checks your identity, your work history and any criminal record.
  action: List your jobs and addresses for the last five years
  link: https://www.gov.uk/employers-checks-job-applicants

security-vetting:
  title: Security vetting
  kind: check
  months: 2
  cost: employer
  detail: A detailed check of your record, money and background. You usually need some years of living in the UK.
  action: List your jobs and addresses for the last five years
  link: https://www.gov.uk/government/organisations/united-kingdom-security-vetting

medical:
  title: Medical check
  kind: check
  months: 0.25
  cost: employer
  forPlacements: true
  detail: A check that you can do the work safely. It can include sight, hearing, drug and alcohol tests.
  action: Read the health rules, and ask about any adjustments that you need
  link: https://www.gov.uk/employers-checks-job-applicants

fitness-test:
  title: Fitness test
  kind: check
  months: 0.25
  cost: employer
  forPlacements: true
  detail: A test of strength and stamina. The employer publishes what you must reach.
  action: Find the standard and start training for it
  link: https://www.nhs.uk/live-well/exercise
