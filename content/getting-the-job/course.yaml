title: Getting the Job
description: Find vacancies and apprenticeships, apply well and get ready for interviews. Learn your rights, ask for what you need and finish with your own CV.
level: 1
sector: 14
names: [employability, employability skills, getting a job, job hunting, cv, cv writing, interview skills, job applications]
serves:
  - qualifications: [Employability( Skills)?]
    covers: part
    lacks: It teaches finding, getting and starting a job. Each awarding body sets its own units, and a centre must assess your work.
  - qualifications: [Employability( Skills)?]
    level: 2
    covers: part
    lacks: It teaches finding, getting and starting a job. Level 2 has more units, and a centre must assess your work.
sources:
  - { title: 'Careers advice on CVs, cover letters, application forms and interviews', publisher: National Careers Service }
  - { title: Become an apprentice, publisher: GOV.UK }
  - { title: National Minimum Wage and National Living Wage rates, publisher: GOV.UK }
  - { title: Holiday entitlement, publisher: GOV.UK }
  - { title: Rest breaks at work, publisher: GOV.UK }
  - { title: Access to Work, publisher: GOV.UK }
  - { title: Reasonable adjustments at work, publisher: Acas }
  - { title: Employment Rights Act 2025, publisher: Acas }
  - { title: Equality Act 2010, publisher: legislation.gov.uk }
checkedOn: 2027-01-09
modules:
  - id: finding
    title: Finding work
    concepts: [strengths, vacancies, apprenticeships]
    assessments: [job-hunt, find-three]
  - id: applying
    title: Applying
    requires: [finding]
    concepts: [cv, applications]
    assessments: [cover-email, example-bank]
  - id: interviews
    title: Interviews
    requires: [finding]
    concepts: [adjustments, interview-prep, interview-answers]
    assessments: [interview-day, star-aloud, rehearse]
  - id: starting
    title: Ready for work
    requires: [applying]
    concepts: [rights, starting-work]
    assessments: [first-month, my-cv]
