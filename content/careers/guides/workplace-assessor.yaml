title: Workplace assessor
names: [NVQ assessor, Assessor, Apprenticeship assessor, Vocational assessor, Skills coach, End-point assessor]
field: education
icon: clipboard
soc: 3574
pay: { from: 22000, to: 35000 }
inDemand: true
checked: 2027-01
about: You judge whether apprentices and other learners can do their jobs to the national standard.
day:
  - Travel to a workplace and watch a learner do a real task.
  - Ask questions to check what they understand.
  - Mark their evidence and say what is still missing.
  - Review progress with the learner and their manager.
hours: 37 to 39
conditions: [varied, alone, public, travel, home, partTime]
interests: { making: 3, solving: 3, creating: 2, helping: 6, leading: 3, sorting: 6 }
skills: [assess-learning, subject-knowledge, give-feedback, coach, support-learners, set-targets, check-quality, weigh-evidence, safeguarding, keep-records, treat-fairly, manage-time]
leadsTo: [further-education-teacher, training-officer, careers-adviser]
prepare: [safeguarding, equality]
usual: [dbs-enhanced, driving-licence]
ways:
  - kind: workingUp
    name: Learn a trade, then assess it
    note: You can assess only work that you are skilled in yourself.
    entry: { english: 2, maths: 2 }
    steps:
      - { course: Level 3 qualification in your trade, level: 3, months: 22, detail: An apprenticeship counts too. }
      - { work: Work in your trade, months: 36 }
      - &cava { training: Certificate in Assessing Vocational Achievement (CAVA), number: 610/4118/X, level: 3, months: 6, fee: 600, detail: You need real learners to assess. Some employers hire you first and pay for it. }
      - dbs-enhanced
  - kind: workingUp
    name: Move from care work
    id: from-care
    note: This leads to assessing care qualifications only.
    from: { job: senior-care-worker, months: 24 }
    entry: { english: 2, maths: 2 }
    steps:
      - *cava
