title: Therapy assistant
names: [Physiotherapy assistant, Physio assistant, Occupational therapy assistant, OT assistant, Rehabilitation assistant, Therapy support worker, Speech and language therapy assistant]
field: health
icon: body
soc: 6131
pay: { from: 25000, to: 31000 }
checked: 2027-01
about: You help patients to practise the exercises and daily tasks that a therapist has set.
day:
  - Walk beside a patient who is learning to use a frame.
  - Lead a small exercise group for people with new hips or knees.
  - Help someone to practise making a drink after a stroke.
  - Tell the therapist how each person is getting on.
hours: 37 to 42
conditions: [active, team, public, lifting, shifts, uniform, partTime]
interests: { making: 4, solving: 3, creating: 2, helping: 7, leading: 2, sorting: 3 }
skills: [rehabilitation, support-independence, move-people, fit-aids, teach-exercise, notice-changes, infection-control, safeguarding, motivate, patience, explain-clearly, keep-records, teamwork]
leadsTo: [physiotherapist, occupational-therapist, speech-and-language-therapist, podiatrist, nursing-associate]
prepare: [adult-care, manual-handling, safeguarding]
law: [dbs-enhanced]
usual: [medical]
ways:
  - kind: workingUp
    note: Experience in a care home or a gym can also count.
    from: { job: healthcare-assistant, months: 9 }
    entry: { english: 2, maths: 2 }
    steps:
      - { application: Apply to a therapy team, months: 2, link: https://www.jobs.nhs.uk }
      - &train { paidTraining: Train with a therapy team, months: 3 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Senior healthcare support worker (therapy), standard: ST0217, level: 3, months: 24 }
  - kind: tLevel
    steps:
      - { tLevel: Health, number: 610/7438/X }
      - *train
