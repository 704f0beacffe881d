title: Personal assistant
names: [PA, Executive assistant, Secretary, EA, Executive secretary, Virtual assistant]
field: business
icon: calendar
soc: 4215
pay: 34954
checked: 2027-01
about: You organise a senior person’s time, messages and travel.
day:
  - Read your manager’s email and mark what only they can answer.
  - Rearrange the diary when a meeting runs late.
  - Book trains and a hotel, and gather the papers for the trip.
  - Take minutes and remind people of what they promised.
hours: 37 to 42
conditions: [desk, varied, team, fast, home]
interests: { making: 1, solving: 1, creating: 2, helping: 4, leading: 4, sorting: 7 }
skills: [manage-diaries, take-minutes, documents, type, organise-events, file-records, phone-calls, write-clearly, confidentiality, prioritise, adapt-to-change, check-details]
leadsTo: [office-manager, project-support-officer, events-manager, human-resources-officer, company-secretary]
prepare: [digital-skills, data-protection]
ways:
  - kind: workingUp
    from: { job: administrator, months: 24 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Business administrator, standard: ST0070, level: 3, months: 18 }
      - { work: Work as a team assistant, months: 12 }
  - kind: tLevel
    steps:
      - { tLevel: Management and Administration, number: 610/0111/5 }
      - { work: Work as a team assistant, months: 18 }
