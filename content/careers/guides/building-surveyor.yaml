title: Building surveyor
names: [Surveyor, Chartered surveyor, Chartered building surveyor, Property surveyor, House surveyor]
field: construction
icon: home
soc: 2454
pay: 46184
inDemand: true
checked: 2027-01
about: You inspect buildings, find what is wrong with them and advise on repairs.
day:
  - Look over an old house, from the loft to the drains.
  - Measure damp and photograph cracks to find their cause.
  - Write a report that tells the owner what to mend first.
  - Draw up a list of works and check a builder’s progress.
hours: 37 to 40
conditions: [varied, alone, desk, outdoors, heights, travel, public]
interests: { making: 5, solving: 5, creating: 2, helping: 2, leading: 4, sorting: 5 }
skills: [building-defects, inspect-sites, building-methods, building-regulations, estimate-costs, manage-contracts, read-drawings, planning-rules, cad, write-reports, give-advice, check-details, client-relationships]
leadsTo: [construction-project-manager, facilities-manager, quantity-surveyor, property-manager, town-planner]
prepare: [site-safety]
usual:
  - { exam: RICS Assessment of Professional Competence (APC), id: apc, cost: employer, detail: 'A record of your work, a case study and an interview. You need it to call yourself a chartered surveyor.', action: Ask your employer to enrol you with RICS, link: https://www.rics.org }
  - driving-licence
ways:
  - kind: university
    steps:
      - { degree: Building surveying degree, detail: Choose one that the Royal Institution of Chartered Surveyors (RICS) accredits. }
      - { paidTraining: Train as a graduate building surveyor, months: 24 }
  - kind: apprenticeship
    steps:
      - { apprenticeship: Chartered surveyor degree, standard: ST0331, level: 6, months: 60, includes: [apc] }
  - kind: graduate
    note: Many courses accept a first degree in any subject.
    steps:
      - { postgraduate: RICS-accredited master’s in building surveying }
      - { paidTraining: Train as a graduate building surveyor, months: 24 }
