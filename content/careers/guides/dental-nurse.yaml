title: Dental nurse
names: [Dental assistant, Dentist’s assistant, Trainee dental nurse, Dental surgery assistant, Orthodontic nurse]
field: health
icon: happy
soc: 6133
pay: 25742
inDemand: true
checked: 2027-01
about: You work beside a dentist and look after patients during treatment.
day:
  - Set out the instruments for each appointment.
  - Hold the suction tube and mix filling materials.
  - Chart each tooth as the dentist calls it out.
  - Clean the chair and sterilise instruments between patients.
hours: 37 to 40
conditions: [routine, noisy, active, team, public, fast, uniform, partTime]
interests: { making: 5, solving: 3, creating: 1, helping: 6, leading: 2, sorting: 5 }
skills: [assist-procedures, dental-care, sterilise, infection-control, medical-terms, promote-health, control-stock, reassure, keep-records, follow-procedures, confidentiality, teamwork]
leadsTo: [dental-hygienist, dental-technician, gp-practice-manager, nurse, dentist]
prepare: [first-aid, safeguarding]
law: [gdc, dbs-enhanced]
usual:
  - { check: Health check and hepatitis B vaccination, detail: You start the vaccinations before you work with patients. }
ways:
  - kind: apprenticeship
    steps:
      - { apprenticeship: Dental nurse, standard: ST1431, level: 3, months: 18 }
  - kind: direct
    name: Start as a trainee
    note: You must start a course that the GDC approves within your first year. Some practices ask you to pay for it.
    entry: { english: 2, maths: 1 }
    steps:
      - { paidTraining: Work as a trainee and gain a dental nursing diploma, level: 3, months: 18, cost: own, link: https://www.gdc-uk.org }
