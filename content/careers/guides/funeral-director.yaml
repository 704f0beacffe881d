title: Funeral director
names: [Undertaker, Mortician, Funeral arranger, Funeral conductor]
field: care
icon: flower
soc: 6138
pay: { group: 30894 }
checked: 2027-01
about: You arrange funerals and take care of people who have died.
day:
  - Bring someone who has died from their home or a hospital.
  - Sit with a family to plan the funeral and explain the cost.
  - Book the crematorium and check the legal forms.
  - Lead the cars and the coffin bearers on the day.
hours: 38 to 43
conditions: [quiet, varied, team, public, lifting, emotional, shifts, nights, travel, uniform]
interests: { making: 4, solving: 1, creating: 2, helping: 6, leading: 6, sorting: 5 }
skills: [support-bereaved, care-for-dead, organise-events, work-with-families, process-forms, quote-jobs, lift-safely, drive-safely, infection-control, listen, check-details, stay-calm]
leadsTo: [counsellor, operations-manager, events-manager]
prepare: [customer-service, manual-handling]
age: { usual: 18 }
usual: [driving-licence]
ways:
  - kind: workingUp
    note: You need no licence to be a funeral director in England. Some firms ask for a DBS check. You take turns to be on call at night.
    entry: { english: 1, maths: 1 }
    steps:
      - driving-licence
      - { work: 'Work as a funeral assistant, driver or bearer', months: 18 }
      - { paidTraining: Train as a funeral director, months: 12, detail: Many firms pay for a qualification from a trade association., link: https://www.nafd.org.uk }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Funeral team member, standard: ST0594, level: 2, months: 12 }
      - driving-licence
      - { apprenticeship: Funeral director, standard: ST0584, level: 3, months: 12 }
