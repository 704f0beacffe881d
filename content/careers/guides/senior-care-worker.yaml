title: Senior care worker
names: [Senior carer, Lead adult care worker, Senior care assistant, Care team leader]
field: care
icon: heart
soc: 6136
pay: 29381
inDemand: true
checked: 2027-01
about: You care for adults and lead the other care workers on your shift.
day:
  - Share out the work at the start of the shift.
  - Give medicines and record each one.
  - Update a care plan with the person and their family.
  - Show a new care worker how to do a task safely.
hours: 35 to 40
conditions: [active, team, public, lifting, messy, emotional, shifts, nights]
interests: { making: 3, solving: 2, creating: 1, helping: 7, leading: 5, sorting: 4 }
skills: [plan-care, lead-team, support-medicines, person-centred, personal-care, dementia-care, notice-changes, assess-risk, safeguarding, coach, delegate, work-with-families, keep-records]
leadsTo: [care-home-manager, nursing-associate, social-worker, nurse]
prepare: [adult-care, team-leading]
age: { usual: 18 }
law: [dbs-enhanced]
ways:
  - kind: workingUp
    from: { job: adult-care-worker, months: 12 }
    steps:
      - { paidTraining: Gain the level 3 Diploma in Adult Care at work, number: 610/1372/9, level: 3, months: 15 }
  - kind: apprenticeship
    from: { job: adult-care-worker, months: 12 }
    steps:
      - { apprenticeship: Lead adult care worker, standard: ST0006, level: 3, months: 18 }
