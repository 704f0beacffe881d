title: Door supervisor
names: [Bouncer, Doorman, Doorwoman, Door staff, Nightclub security, Event security]
field: protection
icon: shield-checkmark
soc: 9231
pay: { group: 33832 }
inDemand: true
checked: 2027-01
about: You decide who comes into a pub, club or event, and keep the people inside safe.
day:
  - Check the fire exits before the doors open.
  - Check ages, search bags and count people in.
  - Refuse someone who is drunk, and calm an argument.
  - Help a person to get home safely, and log any incident.
hours: 16 to 40
conditions: [noisy, active, outdoors, team, public, shifts, nights, uniform, partTime]
interests: { making: 5, solving: 1, creating: 1, helping: 4, leading: 4, sorting: 3 }
skills: [control-entry, calm-conflict, search-people, check-age, manage-crowds, restrain-safely, licensing-law, legal-powers, first-aid, emergencies, use-radio, incident-reports, stay-alert]
leadsTo: [security-officer, cctv-operator, prison-officer, police-officer, team-leader]
prepare: [first-aid, customer-service, fire-safety]
age: { law: 18 }
law: [sia-licence]
usual: [background-check]
ways:
  - kind: shortCourse
    note: The trainer checks your English first. If you have a criminal record, ask the SIA about it before you pay. Much of the work is part time.
    steps:
      - first-aid-certificate
      - { training: Award for Door Supervisors, number: 603/5531/1, level: 2, months: 0.25, fee: 300, age: 18, detail: 'A course of about six days, with exams and practice in safe holds.' }
