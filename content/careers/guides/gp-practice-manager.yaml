title: GP practice manager
names: [Practice manager, GP surgery manager, Surgery manager, Medical practice manager, Health centre manager]
field: health
icon: clipboard
soc: 1231
pay: 42559
inDemand: true
checked: 2027-01
about: You run the business side of a doctors’ surgery.
day:
  - Find cover for a doctor or receptionist who is ill.
  - Claim the surgery’s NHS income and approve the wages.
  - Reply to a patient’s complaint about appointments.
  - Update safety records for the next inspection.
hours: 36 to 42
conditions: [desk, varied, team, public, fast]
interests: { making: 1, solving: 3, creating: 1, helping: 4, leading: 6, sorting: 6 }
skills: [lead-team, manage-budget, plan-rotas, recruit, apply-regulations, handle-complaints, payroll, manage-buildings, protect-data, improve-processes, staff-cases, prioritise, confidentiality]
leadsTo: [health-service-manager, operations-manager, office-manager, human-resources-manager]
prepare: [team-leading, data-protection, bookkeeping]
usual: [dbs-standard]
ways:
  - kind: workingUp
    name: Move up in a surgery
    note: A level 5 diploma in primary care management helps. Some surgeries pay for it, and some ask for an enhanced DBS check.
    entry: { english: 2, maths: 2 }
    steps:
      - { work: Work as a surgery receptionist or administrator, months: 24 }
      - { work: Work as a reception manager or deputy practice manager, months: 30 }
  - kind: workingUp
    name: Move from managing elsewhere
    id: from-management
    note: Surgeries look for experience with staff and budgets. You will need to learn how the NHS pays GPs.
    entry: { english: 2, maths: 2 }
    from: { job: team-leader, months: 24 }
    steps:
      - { work: 'Manage an office, branch or service', months: 24 }
      - apply-for-jobs
      - dbs-standard
