title: Mental health support worker
names: [Mental health worker, Recovery worker, Mental health care assistant, Psychiatric support worker, Peer support worker]
field: care
icon: chatbubbles
soc: 6135
pay: { group: 27468 }
inDemand: true
checked: 2027-01
about: You give daily support to people with mental health problems, on a ward or where they live.
day:
  - Sit and talk with someone who is having a hard day.
  - Go with a person to the shops or an appointment.
  - Keep close watch on someone who may harm themselves.
  - Run a cooking or art group, then write up your notes.
hours: 35 to 40
conditions: [varied, active, team, public, emotional, shifts, nights, partTime]
interests: { making: 2, solving: 3, creating: 2, helping: 7, leading: 2, sorting: 3 }
skills: [mental-health-support, support-independence, crisis-support, person-centred, notice-changes, lead-activities, support-medicines, safeguarding, calm-conflict, listen, build-trust, stay-calm, keep-records]
leadsTo: [mental-health-nurse, nursing-associate, senior-care-worker, social-worker, counsellor, occupational-therapist]
prepare: [adult-care, safeguarding]
age: { usual: 18 }
law: [dbs-enhanced]
ways:
  - kind: direct
    note: Employers value any experience of supporting people, including your own recovery.
    steps:
      - { paidTraining: Induction and the Care Certificate, months: 3, detail: You also learn how to calm a crisis safely., link: https://www.skillsforcare.org.uk }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Healthcare support worker, standard: ST0216, level: 2, months: 8 }
