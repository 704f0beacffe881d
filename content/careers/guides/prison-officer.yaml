title: Prison officer
names: [Prison guard, Prison warden, Prison custody officer, Custody officer, Corrections officer, Jailer]
field: protection
icon: key
soc: 3314
pay: 41287
inDemand: true
checked: 2027-01
about: You keep a prison safe and help prisoners to prepare for life outside.
day:
  - Unlock the cells and count everyone.
  - Take prisoners to work, classes and visits.
  - Search a cell for drugs or phones.
  - Stop a fight, or talk with someone who may harm themselves.
hours: 37 to 41
conditions: [noisy, routine, active, team, fast, emotional, shifts, nights, uniform]
interests: { making: 5, solving: 2, creating: 1, helping: 5, leading: 5, sorting: 4 }
skills: [supervise-custody, calm-conflict, search-people, restrain-safely, patrol, crisis-support, change-behaviour, emergencies, use-radio, incident-reports, stay-alert, treat-fairly, teamwork]
leadsTo: [probation-officer, police-officer, border-force-officer, team-leader]
prepare: [first-aid, safeguarding, equality]
age: { usual: 18 }
usual: [security-vetting, medical, fitness-test]
ways:
  - kind: direct
    note: You need no qualifications, but there are tests of English and number skills. Your sight and hearing are checked. High security prisons ask for three years in the UK.
    steps:
      - { application: Pass the online tests and assessment, months: 2, link: https://prisonandprobationjobs.gov.uk }
      - { paidTraining: Prison officer foundation training, months: 3, detail: You learn at a training centre and in your prison. You may stay away from home., link: https://prisonandprobationjobs.gov.uk }
