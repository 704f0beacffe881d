title: Nanny
names: [Live-in nanny, Au pair, Babysitter, Home childcarer, Mother’s help]
field: education
icon: happy
soc: 6116
pay: 38447
payNote: Pay is highest in London. Many nannies earn less than this.
checked: 2027-01
about: You look after one family’s children in their own home.
day:
  - Get the children dressed and take them to school.
  - Take a toddler swimming or to the library.
  - Cook the children’s tea and wash their clothes.
  - Do bath time, then tell the parents about the day.
hours: 35 to 55
conditions: [routine, alone, active, messy, travel, shifts, partTime]
interests: { making: 3, solving: 1, creating: 4, helping: 7, leading: 2, sorting: 3 }
skills: [care-for-children, supervise-children, lead-play, child-development, manage-behaviour, work-with-families, first-aid, safeguarding, cook, work-alone, confidentiality, patience]
leadsTo: [childminder, early-years-educator, teaching-assistant, maternity-support-worker]
prepare: [working-with-children, first-aid, safeguarding]
age: { usual: 18 }
usual: [dbs-enhanced, paediatric-first-aid]
ways:
  - kind: college
    note: The law requires no qualification, and joining Ofsted’s register is your choice. Many families want a driver.
    steps:
      - { course: Early Years Educator diploma, number: 610/3956/1, level: 3, months: 18, detail: It includes placements with young children. }
  - kind: workingUp
    note: Agencies usually ask for about two years of childcare work, with references.
    from: { job: nursery-practitioner, months: 24 }
  - kind: tLevel
    steps:
      - { tLevel: Education and Early Years, number: 610/5748/4 }
